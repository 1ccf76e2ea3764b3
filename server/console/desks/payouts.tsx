import { Hono } from 'hono';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { z } from 'zod';
import { line, text, uuid } from '../../../contract/api/fields';
import { Failure } from '../../../contract/errors';
import { formatMoney, parseAmount } from '../../../contract/rules/money';
import { findWallet } from '../../../contract/wallets';
import { lockUser } from '../../accounts/users';
import type { WithdrawalRow } from '../../db/schema/earnings';
import { withdrawalsToReview, type ReviewedWithdrawal } from '../../earnings/farming';
import {
  approveWithdrawal,
  payoutsPaused,
  resumePayouts,
  takeOverPayout,
} from '../../earnings/payouts';
import { payoutTerms } from '../../earnings/referrals';
import { closeWithdrawal, requestWithdrawal } from '../../earnings/withdrawals';
import { action, type ConsoleEnv, type Deed, type Desk, type Say } from '../desk';
import { Badge, localTime, Panel, Table } from '../ui/blocks';
import { Form, Input } from '../ui/forms';
import { show } from '../ui/layout';

const SUSPICIOUS_BURST = 5;

function deedOn({ id, userId, amount, currency }: WithdrawalRow, note: string = ''): Deed {
  return { userId, detail: `${formatMoney(amount, currency, 'fr')} ${note} (${id})` };
}

function Signs({
  sharingNumber,
  burst,
  idleInvitees,
  say,
}: ReviewedWithdrawal & { say: Say }): JSX.Element {
  return (
    <>
      {sharingNumber > 0 && (
        <Badge tone="danger">
          {say('Autres comptes sur ce numéro', 'Other accounts on this number')} · {sharingNumber}
        </Badge>
      )}
      {burst >= SUSPICIOUS_BURST && (
        <Badge tone="danger">
          {say('Filleuls en une heure', 'Invitees in one hour')} · {burst}
        </Badge>
      )}
      {idleInvitees > 0 && (
        <Badge tone="warning">
          {say('Filleuls inactifs', 'Idle invitees')} · {idleInvitees}
        </Badge>
      )}
    </>
  );
}

function Decision({
  withdrawal,
  stuck,
  paused,
  say,
}: ReviewedWithdrawal & {
  paused: boolean;
  say: Say;
}): JSX.Element {
  const path = `/console/payouts/${withdrawal.id}`;
  if (stuck) {
    return (
      <Form
        action={`${path}/take-over`}
        submit={say('Traiter à la main', 'Handle by hand')}
        look="danger"
      >
        <p>
          {say(
            'Aucun verdict depuis un jour. Demandez à l’opérateur ce qu’est devenue la référence',
            'No verdict for a day. Ask the operator what became of the reference',
          )}{' '}
          <code>{withdrawal.id}</code>
        </p>
      </Form>
    );
  }
  if (withdrawal.automatic)
    return (
      <Badge tone="warning">{say('En attente de l’opérateur', 'Waiting for the operator')}</Badge>
    );
  return (
    <>
      {withdrawal.status === 'requested' && !paused ? (
        <Form action={`${path}/approve`} submit={say('Approuver', 'Approve')} />
      ) : (
        <Form action={`${path}/settle`} submit={say('Marquer payé', 'Mark as paid')}>
          <Input label={say('Référence de l’opérateur', 'Operator’s reference')} name="reference" />
        </Form>
      )}
      <Form action={`${path}/refuse`} submit={say('Refuser', 'Refuse')} look="danger">
        <Input
          label={say('Motif, montré à l’utilisateur', 'Reason, shown to the user')}
          name="reason"
        />
      </Form>
    </>
  );
}

function Reconciliation({ say }: { say: Say }): JSX.Element {
  return (
    <Panel
      title={say(
        'Paiements suspendus après une restauration',
        'Payouts are paused after a restore',
      )}
    >
      <p>
        {say(
          'Comparez les relevés des opérateurs à cette page. Marquez payées les demandes déjà réglées, ajoutez les paiements absents, puis reprenez.',
          'Compare the operators’ statements with this page. Mark as paid the requests already settled, add the missing payouts, then resume.',
        )}
      </p>
      <Form
        action="/console/payouts/record"
        submit={say('Ajouter un paiement absent', 'Add a missing payout')}
        look="quiet"
      >
        <Input label={say('Identifiant du compte', 'Account id')} name="userId" />
        <Input label={say('Montant', 'Amount')} name="amount" />
        <Input label={say('Opérateur', 'Operator')} name="operator" placeholder="orange" />
        <Input label={say('Numéro', 'Number')} name="msisdn" />
        <Input label={say('Référence', 'Reference')} name="reference" />
      </Form>
      <Form
        action="/console/payouts/resume"
        submit={say('Reprendre les paiements', 'Resume payouts')}
      />
    </Panel>
  );
}

const pages = new Hono<ConsoleEnv>()
  .get('/', async visit => {
    const { ctx, say, language } = visit.var;
    const paused = await payoutsPaused(ctx);
    return show(
      visit,
      say('Retraits à traiter', 'Open withdrawals'),
      <>
        {paused && <Reconciliation say={say} />}
        <Panel>
          <Table
            rows={await withdrawalsToReview(ctx)}
            empty={say('Aucun retrait en attente.', 'No withdrawal is waiting.')}
            columns={[
              [
                say('Compte', 'Account'),
                ({ name, withdrawal }) => (
                  <>
                    <a href={`/console/users/${withdrawal.userId}`}>
                      {name || say('Compte supprimé', 'Deleted account')}
                    </a>
                    <small>{localTime(withdrawal.createdAt)}</small>
                  </>
                ),
              ],
              [
                say('Paiement', 'Payout'),
                ({ withdrawal: { amount, currency, country, operator, msisdn } }) => (
                  <>
                    <strong>{formatMoney(amount, currency, language)}</strong>
                    <small>{findWallet(country, operator)?.name}</small>
                    {msisdn}
                  </>
                ),
              ],
              [say('Signes de fraude', 'Signs of farming'), row => <Signs {...row} say={say} />],
              [say('Décision', 'Decision'), row => <Decision {...row} paused={paused} say={say} />],
            ]}
          />
        </Panel>
      </>,
    );
  })
  .post(
    '/:id/approve',
    action('payout.approve', { id: uuid }, async (tx, { id }) =>
      deedOn(await approveWithdrawal(tx, id)),
    ),
  )
  .post(
    '/:id/take-over',
    action('payout.take_over', { id: uuid }, async (tx, { id }) =>
      deedOn(await takeOverPayout(tx, id)),
    ),
  )
  .post(
    '/:id/settle',
    action('payout.settle', { id: uuid, reference: line(100) }, async (tx, { id, reference }) =>
      deedOn(
        await closeWithdrawal(tx, id, 'staff', { status: 'paid', operatorReference: reference }),
        reference,
      ),
    ),
  )
  .post(
    '/:id/refuse',
    action('payout.refuse', { id: uuid, reason: line(300) }, async (tx, { id, reason }) =>
      deedOn(
        await closeWithdrawal(tx, id, 'staff', { status: 'failed', failureReason: reason }),
        reason,
      ),
    ),
  )
  .post(
    '/record',
    action(
      'payout.record',
      {
        userId: z.string().trim().pipe(uuid),
        amount: text(40),
        operator: text(40).toLowerCase(),
        msisdn: text(60),
        reference: line(100),
      },
      async (tx, { userId, reference, ...form }) => {
        const terms = payoutTerms(tx, await lockUser(tx, userId));
        if (!terms) throw new Failure('withdrawal_country_unsupported');
        const { id } = await requestWithdrawal(tx, userId, {
          ...form,
          requestId: reference,
          amount: parseAmount(form.amount, terms.currency),
        });
        return deedOn(
          await closeWithdrawal(tx, id, 'staff', { status: 'paid', operatorReference: reference }),
          reference,
        );
      },
    ),
  )
  .post(
    '/resume',
    action('payout.resume', {}, tx => resumePayouts(tx).then(() => ({}))),
  );

export const payoutDesk: Desk = {
  path: '/payouts',
  title: ['Paiements', 'Payouts'],
  roles: ['admin'],
  pages,
};
