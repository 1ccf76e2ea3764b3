import { desc, eq } from 'drizzle-orm';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatMoney } from '../../../contract/rules/money';
import { isDormant } from '../../accounts/signIn';
import type { UserRow } from '../../db/schema/accounts';
import { creditTxns } from '../../db/schema/credits';
import { withdrawals } from '../../db/schema/earnings';
import type { Visit } from '../desk';
import { localTime, Panel, Table } from './blocks';
import { Form, Input } from './forms';

const RECENT = 20;
export const LARGEST_GRANT = 1000;

export async function Movements({
  user,
  visit,
}: {
  user: UserRow;
  visit: Visit;
}): Promise<Awaited<JSX.Element>> {
  const { ctx, say, language } = visit.var;
  const none = say('Aucun mouvement.', 'Nothing yet.');
  return (
    <>
      <Panel title={say('Derniers mouvements de crédits', 'Latest credit movements')}>
        <Table
          rows={await ctx.db
            .select()
            .from(creditTxns)
            .where(eq(creditTxns.userId, user.id))
            .orderBy(desc(creditTxns.id))
            .limit(RECENT)}
          empty={none}
          columns={[
            ['Date', row => localTime(row.createdAt)],
            [
              say('Motif', 'Reason'),
              row => (
                <>
                  <code>{row.reason}</code> {row.moduleTitle}
                </>
              ),
            ],
            [say('Crédits', 'Credits'), row => row.delta],
          ]}
        />
      </Panel>
      <Panel title={say('Derniers retraits', 'Latest withdrawals')}>
        <Table
          rows={await ctx.db
            .select()
            .from(withdrawals)
            .where(eq(withdrawals.userId, user.id))
            .orderBy(desc(withdrawals.number))
            .limit(RECENT)}
          empty={none}
          columns={[
            ['Date', row => localTime(row.createdAt)],
            [say('Montant', 'Amount'), row => formatMoney(row.amount, row.currency, language)],
            [
              say('État', 'Status'),
              row => (
                <>
                  <code>{row.status}</code> {row.operatorReference ?? row.failureReason}
                </>
              ),
            ],
          ]}
        />
      </Panel>
    </>
  );
}

export function Measures({ user, visit }: { user: UserRow; visit: Visit }): JSX.Element {
  const { ctx, say, me } = visit.var;
  const path = `/console/users/${user.id}`;
  const reason = <Input label={say('Motif', 'Reason')} name="reason" />;
  return (
    <Panel title="Actions">
      {me.role === 'admin' && (
        <Form action={`${path}/grant`} submit={say('Offrir des crédits', 'Grant credits')}>
          <input type="hidden" name="requestId" value={crypto.randomUUID()} />
          <Input
            label={say('Crédits', 'Credits')}
            name="credits"
            type="number"
            min={1}
            max={LARGEST_GRANT}
          />
          {reason}
        </Form>
      )}
      {user.phone && isDormant(ctx, user) && (
        <Form
          action={`${path}/wake`}
          submit={say('Confirmer le propriétaire du numéro', 'Confirm the number’s owner')}
          look="quiet"
        >
          {reason}
        </Form>
      )}
      {me.role === 'admin' && user.formerPhone && !user.phone && !user.email && (
        <Form
          action={`${path}/recover`}
          submit={say('Rendre le compte', 'Give the account back')}
          look="quiet"
        >
          <Input label="E-mail" name="email" type="email" />
          {reason}
        </Form>
      )}
      {user.suspendedAt ? (
        <Form
          action={`${path}/reinstate`}
          submit={say('Lever la suspension', 'Lift the suspension')}
          look="quiet"
        >
          {reason}
        </Form>
      ) : (
        <Form action={`${path}/suspend`} submit={say('Suspendre', 'Suspend')} look="danger">
          {reason}
        </Form>
      )}
    </Panel>
  );
}
