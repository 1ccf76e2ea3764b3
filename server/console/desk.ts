import type { Handler, Hono, Context as HonoContext } from 'hono';
import { z } from 'zod';
import { byUuid } from '../../contract/api/fields';
import { Failure } from '../../contract/errors';
import type { Language } from '../../contract/schooling';
import { inTransaction, type Context } from '../context';
import { auditEntries, type StaffRole, type StaffRow } from '../db/schema/staff';
import { parseInput } from '../http/errors';
import type { HttpEnv } from '../http/request';

/** Picks the French or the English wording, by the browser's language. */
export type Say = (french: string, english: string) => string;

export interface ConsoleEnv {
  Bindings: HttpEnv['Bindings'];
  Variables: HttpEnv['Variables'] & {
    ctx: Context;
    language: Language;
    say: Say;
    me: StaffRow;
    menu: Desk[];
  };
}
export type Visit = HonoContext<ConsoleEnv>;

/** One entry of the console's menu, and the pages under it. */
export interface Desk {
  path: string;
  title: Parameters<Say>;
  roles: StaffRole[];
  pages: Hono<ConsoleEnv>;
}

export interface Deed {
  userId?: string | null;
  detail?: string;
  /** Where to go next, if not back to the form's page. */
  next?: string;
  /** Shown once beside the form, and stored nowhere. */
  notice?: string;
}

export async function audit(
  ctx: Context,
  staffId: string,
  action: string,
  { userId, detail }: Deed = {},
): Promise<void> {
  await ctx.db
    .insert(auditEntries)
    .values({ staffId, action, userId, detail, createdAt: ctx.now() });
}

/** Handles a form, whose fields include the path's. The change and its audit entry commit together. */
export function action<Fields extends z.ZodRawShape>(
  name: string,
  fields: Fields,
  perform: (tx: Context, form: z.output<z.ZodObject<Fields>>, visit: Visit['var']) => Promise<Deed>,
): Handler<ConsoleEnv> {
  return async visit => {
    const { ctx, me } = visit.var;
    const form = parseInput(z.object(fields), {
      ...(await visit.req.parseBody()),
      ...visit.req.param(),
    });
    const { next, notice } = await inTransaction(ctx, async tx => {
      const deed = await perform(tx, form, visit.var);
      await audit(tx, me.id, name, deed);
      return deed;
    });
    if (notice) return visit.text(notice);
    return visit.redirect(
      next ?? /\/console\/.*/.exec(visit.req.header('referer') ?? '')?.[0] ?? '/console',
      303,
    );
  };
}

export const adminsOnly: Handler<ConsoleEnv> = (visit, next) => {
  if (visit.var.me.role !== 'admin') throw new Failure('forbidden');
  return next();
};

export function idIn(visit: Visit): string {
  return parseInput(byUuid, visit.req.param()).id;
}
