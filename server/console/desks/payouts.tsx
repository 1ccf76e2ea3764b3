import { Hono } from 'hono';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { z } from 'zod';
import { withdrawalStatuses } from '../../../contract/api/earnings';
import { line, text, uuid } from '../../../contract/api/fields';
import { Failure } from '../../../contract/errors';
import { formatMoney, parseAmount } from '../../../contract/rules/money';
import { findWallet } from '../../../contract/wallets';
import { lockUser } from '../../accounts/users';
import type { WithdrawalRow } from '../../db/schema/earnings';
import { withdrawalsToReview, type ReviewedWithdrawal } from '../../earnings/farming';
import {
  approveWithdrawal,
  pausePayouts,
  payoutsPaused,
  resumePayouts,
  takeOverPayout,
} from '../../earnings/payouts';
import { payoutTerms } from '../../earnings/referrals';
import { closeWithdrawal, recordForgottenPayout } from '../../earnings/withdrawals';
import { action, type ConsoleEnv, type Deed, type Desk, type Say } from '../desk';
import { Badge, localTime, Panel, Table } from '../ui/blocks';
import { Form, Input } from '../ui/forms';
import { show } from '../ui/layout';

const SUSPICIOUS_BURST = 5;
const asSeen = { id: uuid, status: z.enum(withdrawalStatuses).default('requested') };

function deedOn({ id, userId, amount, currency }: WithdrawalRow, note: string = ''): Deed {
  return { userId, detail: `${formatMoney(amount, currency, 'fr')} ${note} (${id})` };
}

function Signs({
  sharingNumber,
  burst,
  idleInvitees,
  suspendedAt,
  say,
}: ReviewedWithdrawal & { say: Say }): JSX.Element {
  return (
    <>
      {suspendedAt && <Badge tone="danger">{say('Compte suspendu', 'Suspended account')}</Badge>}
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
  approver,
  paused,
  say,
}: ReviewedWithdrawal & {
  paused: boolean;
  say: Say;
}): JSX.Element {
  const path = `/console/payouts/${withdrawal.id}`;
  const seen = <input type="hidden" name="status" value={withdrawal.status} />;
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
      {approver && (
        <p>
          <Badge tone="warning">
            {say('Paiement confié à', 'Being paid by')} {approver}
          </Badge>
        </p>
      )}
      {withdrawal.status === 'requested' && !paused ? (
        <Form action={`${path}/approve`} submit={say('Approuver', 'Approve')} />
      ) : (
        <Form action={`${path}/settle`} submit={say('Marquer payé', 'Mark as paid')}>
          {seen}
          <Input label={say('Référence de l’opérateur', 'Operator’s reference')} name="reference" />
        </Form>
      )}
      <Form action={`${path}/refuse`} submit={say('Refuser', 'Refuse')} look="danger">
        {seen}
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
    <Panel title={say('Paiements suspendus', 'Payouts are paused')}>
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
        {!paused && (
          <Form
            action="/console/payouts/pause"
            submit={say('Suspendre les paiements', 'Pause payouts')}
            look="quiet"
          />
        )}
      </>,
    );
  })
  .post(
    '/:id/approve',
    action('payout.approve', { id: uuid }, async (tx, { id }, { me }) =>
      deedOn(await approveWithdrawal(tx, id, me.id)),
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
    action(
      'payout.settle',
      { ...asSeen, reference: line(100) },
      async (tx, { id, status, reference }) =>
        deedOn(
          await closeWithdrawal(
            tx,
            id,
            { status, automatic: false },
            { status: 'paid', operatorReference: reference },
          ),
          reference,
        ),
    ),
  )
  .post(
    '/:id/refuse',
    action('payout.refuse', { ...asSeen, reason: line(300) }, async (tx, { id, status, reason }) =>
      deedOn(
        await closeWithdrawal(
          tx,
          id,
          { status, automatic: false },
          { status: 'failed', failureReason: reason },
        ),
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
        const user = await lockUser(tx, userId);
        const terms = payoutTerms(tx, user);
        if (!terms) throw new Failure('withdrawal_country_unsupported');
        const paid = await recordForgottenPayout(tx, user, {
          ...form,
          requestId: reference,
          amount: parseAmount(form.amount, terms.currency),
        });
        return deedOn(paid, reference);
      },
    ),
  )
  .post(
    '/pause',
    action('payout.pause', {}, tx => pausePayouts(tx).then(() => ({}))),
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
