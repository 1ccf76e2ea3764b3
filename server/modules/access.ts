import { and, eq, sql } from 'drizzle-orm';
import { Failure } from '../../contract/errors';
import type { Context } from '../context';
import { one, prepared } from '../db/rows';
import { unlocks } from '../db/schema/credits';
import { modules } from '../db/schema/modules';

const accessToModule = prepared(db =>
  db
    .select({
      version: modules.version,
      open: sql<boolean>`${modules.creditCost} = 0 or ${unlocks.id} is not null`,
    })
    .from(modules)
    .leftJoin(
      unlocks,
      and(eq(unlocks.id, modules.id), eq(unlocks.userId, sql.placeholder('userId'))),
    )
    .where(eq(modules.id, sql.placeholder('moduleId')))
    .prepare('module_access'),
);

/** The current version of a module whose content this user may have. */
export async function openVersion(ctx: Context, userId: string, moduleId: string): Promise<number> {
  const { version, open } = await accessToModule(ctx.db).execute({ userId, moduleId }).then(one);
  if (!open) throw new Failure('module_locked');
  return version;
}
