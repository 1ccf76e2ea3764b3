import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { Failure } from '../../contract/errors';
import { DAY } from '../../contract/time';
import { fromNow, inTransaction, type Context } from '../context';
import { one } from '../db/rows';
import { users } from '../db/schema/accounts';
import {
  isOpenWithdrawal,
  payoutClearances,
  withdrawals,
  type WithdrawalRow,
} from '../db/schema/earnings';
import { wordingOf } from '../http/errors';
import { tryEach } from '../tryEach';
import { closeWithdrawal } from './withdrawals';

const thisDatabase = sql`database_identity()`;
const BATCH = 50;

/** A restored backup may have forgotten payouts that were made, so it pays nothing by itself. */
export async function payoutsPaused(ctx: Context): Promise<boolean> {
  return (await ctx.db.$count(payoutClearances, eq(payoutClearances.identity, thisDatabase))) === 0;
}

export async function pausePayouts(ctx: Context): Promise<void> {
  await ctx.db.delete(payoutClearances);
}

export async function resumePayouts(ctx: Context): Promise<void> {
  await pausePayouts(ctx);
  await ctx.db.insert(payoutClearances).values({ identity: thisDatabase });
}

/** Hands a request to the payout job, or to the approver where the operator has no API. */
export async function approveWithdrawal(
  tx: Context,
  id: string,
  approvedBy: string,
): Promise<WithdrawalRow> {
  if (await payoutsPaused(tx)) throw new Failure('payouts_paused');
  const withdrawal = await tx.db
    .select()
    .from(withdrawals)
    .where(eq(withdrawals.id, id))
    .for('update')
    .then(one);
  if (withdrawal.status !== 'requested') throw new Failure('already_handled');
  const automatic = tx.gateways.payouts?.serves(withdrawal) ?? false;
  await tx.db
    .update(withdrawals)
    .set({ status: 'processing', automatic, approvedBy, approvedAt: tx.now(), checkedAt: tx.now() })
    .where(eq(withdrawals.id, id));
  return withdrawal;
}

/** The operator has given no verdict for so long that a person must ask them. */
export function isStuck(ctx: Context): SQL<boolean> {
  return sql`(${and(isOpenWithdrawal, eq(withdrawals.automatic, true), lt(withdrawals.approvedAt, fromNow(ctx, -DAY)))})`;
}

export function takeOverPayout(ctx: Context, id: string): Promise<WithdrawalRow> {
  return ctx.db
    .update(withdrawals)
    .set({ automatic: false })
    .where(and(eq(withdrawals.id, id), isStuck(ctx)))
    .returning()
    .then(one);
}

export async function advancePayouts(ctx: Context): Promise<void> {
  const { payouts } = ctx.gateways;
  if (!payouts || (await payoutsPaused(ctx))) return;
  const due = await ctx.db
    .select({ withdrawal: withdrawals, language: users.language })
    .from(withdrawals)
    .leftJoin(users, eq(users.id, withdrawals.userId))
    .where(and(isOpenWithdrawal, eq(withdrawals.automatic, true)))
    .orderBy(withdrawals.checkedAt)
    .limit(BATCH);

  await tryEach(due, async ({ withdrawal, language }) => {
    await ctx.db
      .update(withdrawals)
      .set({ checkedAt: ctx.now() })
      .where(eq(withdrawals.id, withdrawal.id));
    const outcome = await payouts.advance(withdrawal);
    if (outcome.status === 'processing') return;
    const ending =
      outcome.status === 'paid'
        ? { status: outcome.status, operatorReference: outcome.reference }
        : {
            status: outcome.status,
            failureReason: wordingOf(new Failure(outcome.reason), language ?? 'fr'),
          };
    await inTransaction(ctx, tx => closeWithdrawal(tx, withdrawal.id, withdrawal, ending));
  });
}
