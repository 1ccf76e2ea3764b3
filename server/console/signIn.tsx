import { and, eq, type SQL } from 'drizzle-orm';
import { Hono } from 'hono';
import { deleteCookie, setCookie } from 'hono/cookie';
import { parse } from 'hono/utils/cookie';
import { z } from 'zod';
import { typedCode } from '../../contract/api/accounts';
import { text } from '../../contract/api/fields';
import { Failure } from '../../contract/errors';
import { HOUR } from '../../contract/time';
import { mailCode, withinCodeLimits } from '../accounts/codeDelivery';
import { issueCode, withCode } from '../accounts/codes';
import { parseEmail } from '../accounts/contact';
import { readToken, signToken } from '../accounts/tokens';
import { fromNow, type Context } from '../context';
import { staff, type StaffRow } from '../db/schema/staff';
import { parseInput } from '../http/errors';
import { callerAddress } from '../http/request';
import { audit, type ConsoleEnv } from './desk';
import { changeStaff } from './members';
import { Panel } from './ui/blocks';
import { Form, Input } from './ui/forms';
import { show } from './ui/layout';

const COOKIE = 'lonsira_staff';
const SHIFT = 12 * HOUR;
const byEmail = z.object({ email: text(254) });

/** The member of staff whose sign-in a `Cookie` header holds. */
export async function staffFromCookies(
  ctx: Context,
  header: string = '',
): Promise<StaffRow | undefined> {
  const claims = await readToken(ctx, 'staff', parse(header)[COOKIE] ?? '');
  return (
    claims &&
    activeStaff(ctx, and(eq(staff.id, claims.staffId), eq(staff.generation, claims.generation)))
  );
}

async function activeStaff(ctx: Context, which: SQL | undefined): Promise<StaffRow | undefined> {
  const [member] = await ctx.db
    .select()
    .from(staff)
    .where(and(which, eq(staff.active, true)));
  return member;
}

export const signInPages = new Hono<ConsoleEnv>()
  .get('/sign-in', visit => {
    const { say } = visit.var;
    const email = visit.req.query('email');
    return show(
      visit,
      say('Console de l’équipe', 'Staff console'),
      <Panel>
        {email ? (
          <>
            <p>
              {say(
                'Si cette adresse fait partie de l’équipe, un code vient d’y être envoyé.',
                'If this address is on the staff, a code has just been sent to it.',
              )}
            </p>
            <Form action="/console/verify" submit={say('Se connecter', 'Sign in')}>
              <input type="hidden" name="email" value={email} />
              <Input
                label="Code"
                name="code"
                inputmode="numeric"
                autocomplete="one-time-code"
                autofocus
              />
            </Form>
            <a href="/console/sign-in">{say('Demander un autre code', 'Ask for another code')}</a>
          </>
        ) : (
          <Form action="/console/sign-in" submit={say('Recevoir un code', 'Send me a code')}>
            <Input label="E-mail" name="email" type="email" autofocus />
          </Form>
        )}
      </Panel>,
      'narrow',
    );
  })
  .post('/sign-in', async visit => {
    const { ctx, language } = visit.var;
    const email = parseEmail(parseInput(byEmail, await visit.req.parseBody()).email);
    await withinCodeLimits(ctx, `staff ${email}`, callerAddress(ctx, visit), () =>
      issueCode(ctx, `staff ${email}`, async code => {
        if (await activeStaff(ctx, eq(staff.email, email)))
          await mailCode(ctx, email, code, language);
      }),
    );
    return visit.redirect(`/console/sign-in?email=${encodeURIComponent(email)}`, 303);
  })
  .post('/verify', async visit => {
    const form = parseInput(byEmail.extend({ code: typedCode }), await visit.req.parseBody());
    const email = parseEmail(form.email);
    const token = await withCode(visit.var.ctx, `staff ${email}`, form.code, async tx => {
      const member = await activeStaff(tx, eq(staff.email, email));
      if (!member) throw new Failure('code_wrong');
      await audit(tx, member.id, 'staff.sign_in');
      return signToken(
        tx,
        'staff',
        { staffId: member.id, generation: member.generation },
        fromNow(tx, SHIFT),
      );
    });
    const secure = !visit.req.header('origin')?.startsWith('http:');
    setCookie(visit, COOKIE, token, { httpOnly: true, sameSite: 'Strict', secure });
    return visit.redirect('/console', 303);
  })
  .post('/sign-out', async visit => {
    const { ctx } = visit.var;
    const member = await staffFromCookies(ctx, visit.req.header('cookie'));
    if (member) await changeStaff(ctx, member.id, {});
    deleteCookie(visit, COOKIE);
    return visit.redirect('/console/sign-in', 303);
  });
