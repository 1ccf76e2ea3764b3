import { Hono } from 'hono';
import { z } from 'zod';
import { withdrawalStatuses } from '../../../contract/api/earnings';
import { line, text, uuid } from '../../../contract/api/fields';
import { Failure } from '../../../contract/errors';
import { formatMoney, parseAmount } from '../../../contract/rules/money';
import { findWallet } from '../../../contract/wallets';
import { lockUser } from '../../accounts/users';
import type { WithdrawalRow } from '../../db/schema/earnings';
import { withdrawalsToReview } from '../../earnings/farming';
import {
  approveWithdrawal,
  pausePayouts,
  payoutsPaused,
  resumePayouts,
  takeOverPayout,
} from '../../earnings/payouts';
import { payoutTerms } from '../../earnings/referrals';
import { closeWithdrawal, recordForgottenPayout } from '../../earnings/withdrawals';
import { action, type ConsoleEnv, type Deed, type Desk } from '../desk';
import { localTime, Panel, Table } from '../ui/blocks';
import { Form } from '../ui/forms';
import { show } from '../ui/layout';
import { Decision, FarmingSigns, Reconciliation } from '../ui/payoutPanels';

const asSeen = { id: uuid, status: z.enum(withdrawalStatuses).default('requested') };

function deedOn({ id, userId, amount, currency }: WithdrawalRow, note: string = ''): Deed {
  return { userId, detail: `${formatMoney(amount, currency, 'fr')} ${note} (${id})` };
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
              [
                say('Signes de fraude', 'Signs of farming'),
                row => <FarmingSigns {...row} say={say} />,
              ],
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
