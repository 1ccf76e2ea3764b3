import type { Hono } from 'hono';
import { Failure } from '../../contract/errors';
import type { Context } from '../context';
import { consoleScript } from './assets/script';
import { consoleStyles } from './assets/styles';
import type { ConsoleEnv, Desk } from './desk';
import { auditDesk } from './desks/audit';
import { examDesk } from './desks/exams';
import { inboxDesk } from './desks/inbox';
import { mistakeDesk } from './desks/mistakes';
import { moderationDesk } from './desks/moderation';
import { offerDesk } from './desks/offers';
import { payoutDesk } from './desks/payouts';
import { schoolDesk } from './desks/schools';
import { slotDesk } from './desks/slots';
import { staffDesk } from './desks/staff';
import { userDesk } from './desks/users';
import { signInPages, staffFromCookies } from './signIn';
import { createSite } from './site';

const desks: Desk[] = [
  inboxDesk,
  moderationDesk,
  slotDesk,
  payoutDesk,
  userDesk,
  mistakeDesk,
  offerDesk,
  examDesk,
  schoolDesk,
  staffDesk,
  auditDesk,
];

export function createConsole(ctx: Context): Hono<ConsoleEnv> {
  const site = createSite(ctx)
    .get('/styles.css', visit => visit.body(consoleStyles, 200, { 'content-type': 'text/css' }))
    .get('/script.js', visit =>
      visit.body(consoleScript, 200, { 'content-type': 'text/javascript' }),
    )
    .route('/', signInPages)
    .use(async (visit, next) => {
      const me = await staffFromCookies(ctx, visit.req.header('cookie'));
      if (!me && visit.req.method === 'GET') return visit.redirect('/console/sign-in');
      if (!me) throw new Failure('unauthorized');
      visit.set('me', me);
      visit.set(
        'menu',
        desks.filter(desk => desk.roles.includes(me.role)),
      );
      return next();
    })
    .get('/', visit => visit.redirect(`/console${visit.var.menu[0]?.path}`));

  for (const desk of desks) {
    site.use(`${desk.path}/*`, (visit, next) => {
      if (!visit.var.menu.includes(desk)) throw new Failure('forbidden');
      return next();
    });
    site.route(desk.path, desk.pages);
  }
  return site;
}
