import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { Hono } from 'hono';
import { z } from 'zod';
import { line, optionalText, text, uuid } from '../../../contract/api/fields';
import { countries } from '../../../contract/countries';
import { Failure } from '../../../contract/errors';
import { formatMoney } from '../../../contract/rules/money';
import { cleanCode } from '../../../contract/rules/text';
import { parseContact, parseEmail } from '../../accounts/contact';
import { attachContact } from '../../accounts/contactChange';
import { suspendUser } from '../../accounts/sessions';
import { lockUser, readUser, updateUser } from '../../accounts/users';
import type { Context } from '../../context';
import { moveCredits } from '../../credits/ledger';
import { onDuplicate } from '../../db/rows';
import { users, type UserRow } from '../../db/schema/accounts';
import { payoutTerms } from '../../earnings/referrals';
import { parseInput } from '../../http/errors';
import { action, adminsOnly, audit, idIn, type ConsoleEnv, type Desk } from '../desk';
import { Badge, Facts, localTime, Panel, Table } from '../ui/blocks';
import { Form, Input } from '../ui/forms';
import { show } from '../ui/layout';
import { learnerFacts } from '../ui/learnerFacts';
import { LARGEST_GRANT, Measures, Movements } from '../ui/userPanels';

/** Exact matches alone, so that the console can't be used to browse children. */
function matchingUsers(ctx: Context, typed: string): Promise<UserRow[]> {
  const addresses = countries.flatMap(({ code }) => {
    try {
      return [parseContact({ identifier: typed, country: code }).address];
    } catch {
      return [];
    }
  });
  const byId = uuid.safeParse(typed).success ? eq(users.id, typed) : undefined;
  const byContact = [users.phone, users.formerPhone, users.email].map(column =>
    inArray(column, addresses),
  );
  return ctx.db
    .select()
    .from(users)
    .where(
      and(
        isNull(users.deletionRequestedAt),
        or(byId, eq(users.referralCode, cleanCode(typed)), ...byContact),
      ),
    );
}

const reasoned = { id: uuid, reason: line(300) };

function measure(
  name: string,
  take: (tx: Context, userId: string) => Promise<unknown>,
): ReturnType<typeof action> {
  return action(name, reasoned, (tx, { id, reason }) =>
    take(tx, id).then(() => ({ userId: id, detail: reason })),
  );
}

const pages = new Hono<ConsoleEnv>()
  .get('/', async visit => {
    const { ctx, say } = visit.var;
    const typed = parseInput(optionalText(254), visit.req.query('q') ?? '');
    const found = typed ? await matchingUsers(ctx, typed) : [];
    for (const { id } of found) await audit(ctx, visit.var.me.id, 'user.search', { userId: id });
    return show(
      visit,
      say('Chercher un compte', 'Find an account'),
      <Panel>
        <Form action="/console/users" method="get" submit={say('Chercher', 'Search')}>
          <Input
            label={say(
              'Numéro, e-mail, code de parrainage ou identifiant',
              'Number, e-mail, referral code or id',
            )}
            name="q"
            value={typed}
          />
        </Form>
        {typed && (
          <Table
            rows={found}
            empty={say('Aucun compte ne correspond.', 'No account matches.')}
            columns={[
              [
                say('Nom', 'Name'),
                user => <a href={`/console/users/${user.id}`}>{user.name || user.id}</a>,
              ],
              ['Contact', user => user.phone ?? user.email],
            ]}
          />
        )}
      </Panel>,
    );
  })
  .get('/:id', async visit => {
    const { ctx, say, language, me } = visit.var;
    const user = await readUser(ctx, idIn(visit));
    const terms = payoutTerms(ctx, user);
    await audit(ctx, me.id, 'user.view', { userId: user.id });
    return show(
      visit,
      user.name || user.id,
      <div class="columns">
        <div class="pile">
          <Measures user={user} visit={visit} />
          <Movements user={user} visit={visit} />
        </div>
        <Panel>
          {user.suspendedAt && <Badge tone="danger">{say('Suspendu', 'Suspended')}</Badge>}
          <Facts
            facts={[
              ...learnerFacts(user, visit.var),
              [say('Téléphone', 'Phone'), user.phone],
              ['E-mail', user.email],
              [say('Crédits', 'Credits'), user.creditBalance],
              [
                say('Gains', 'Earnings'),
                terms && formatMoney(user.earnings, terms.currency, language),
              ],
              [say('Inscription', 'Signed up'), localTime(user.createdAt)],
              [say('Dernière activité', 'Last active'), localTime(user.activeAt)],
              [say('Identifiant', 'Id'), user.id],
            ]}
          />
        </Panel>
      </div>,
    );
  })
  .post(
    '/:id/grant',
    adminsOnly,
    action(
      'credits.grant',
      { ...reasoned, requestId: uuid, credits: z.coerce.number().int().min(1).max(LARGEST_GRANT) },
      async (tx, { id, requestId, credits, reason }) => {
        await lockUser(tx, id);
        await moveCredits(tx, { userId: id, delta: credits, reason: 'grant', requestId }).catch(
          onDuplicate('already_handled'),
        );
        return { userId: id, detail: `+${credits}: ${reason}` };
      },
    ),
  )
  .post(
    '/:id/recover',
    adminsOnly,
    action('user.recover', { ...reasoned, email: text(254) }, async (tx, { id, email, reason }) => {
      const user = await lockUser(tx, id);
      if (!user.formerPhone || user.phone || user.email) throw new Failure('forbidden');
      await attachContact(tx, id, { kind: 'email', address: parseEmail(email) });
      return { userId: id, detail: reason };
    }),
  )
  .post(
    '/:id/wake',
    measure('user.confirm_owner', (tx, id) => updateUser(tx, id, { activeAt: tx.now() })),
  )
  .post('/:id/suspend', measure('user.suspend', suspendUser))
  .post(
    '/:id/reinstate',
    measure('user.reinstate', (tx, id) => updateUser(tx, id, { suspendedAt: null })),
  );

export const userDesk: Desk = {
  path: '/users',
  title: ['Comptes', 'Users'],
  roles: ['admin', 'agent'],
  pages,
};
