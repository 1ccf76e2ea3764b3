import { and, eq, or } from 'drizzle-orm';
import type { WithdrawalRequest } from '../../contract/api/earnings';
import { Failure } from '../../contract/errors';
import { checkWithdrawalAmount } from '../../contract/rules/money';
import { findWallet } from '../../contract/wallets';
import { parseMobile } from '../accounts/contact';
import { lockUser } from '../accounts/users';
import type { Context } from '../context';
import { one } from '../db/rows';
import type { UserRow } from '../db/schema/accounts';
import { isOpenWithdrawal, withdrawals, type WithdrawalRow } from '../db/schema/earnings';
import { moveEarnings } from './ledger';
import { markRewardsPaid, payoutTerms } from './referrals';

function payoutNumber(country: string, { operator, msisdn }: WithdrawalRequest): string {
  const wallet = findWallet(country, operator);
  if (!wallet) throw new Failure('operator_unknown');
  const mobile = parseMobile(msisdn, country);
  if (mobile.country !== country) throw new Failure('payout_number_abroad');
  if (wallet.prefix?.test(mobile.nationalNumber) === false)
    throw new Failure('payout_number_other_network', { wallet: wallet.name });
  return mobile.address;
}

/** The amount leaves the earnings at once, and comes back only on a definite failure. */
export async function requestWithdrawal(
  tx: Context,
  userId: string,
  request: WithdrawalRequest,
): Promise<WithdrawalRow> {
  const user = await lockUser(tx, userId);
  const earlier = await tx.db
    .select()
    .from(withdrawals)
    .where(
      and(
        eq(withdrawals.userId, userId),
        or(eq(withdrawals.requestId, request.requestId), isOpenWithdrawal),
      ),
    );
  const repeated = earlier.find(({ requestId }) => requestId === request.requestId);
  if (repeated) return repeated;
  if (earlier.length > 0) throw new Failure('withdrawal_open');

  return recordWithdrawal(tx, user, request);
}

/** Enters a payout that was made after the backup from which the database was restored. */
export async function recordForgottenPayout(
  tx: Context,
  user: UserRow,
  request: WithdrawalRequest,
): Promise<WithdrawalRow> {
  if (
    await tx.db.$count(
      withdrawals,
      and(eq(withdrawals.userId, user.id), eq(withdrawals.operatorReference, request.requestId)),
    )
  )
    throw new Failure('already_handled');
  const paid = await recordWithdrawal(tx, user, {
    ...request,
    status: 'paid',
    operatorReference: request.requestId,
  });
  await markRewardsPaid(tx, user.id);
  return paid;
}

async function recordWithdrawal(
  tx: Context,
  user: UserRow,
  request: WithdrawalRequest & Partial<WithdrawalRow>,
): Promise<WithdrawalRow> {
  const userId = user.id;
  const terms = payoutTerms(tx, user);
  if (!terms) throw new Failure('withdrawal_country_unsupported');
  const { country, currency } = terms;
  checkWithdrawalAmount(request.amount, currency, user.earnings);
  const withdrawal = await tx.db
    .insert(withdrawals)
    .values({
      ...request,
      msisdn: payoutNumber(country, request),
      userId,
      country,
      currency,
      createdAt: tx.now(),
    })
    .returning()
    .then(one);
  await moveEarnings(tx, {
    userId,
    delta: -request.amount,
    currency,
    reason: 'withdrawal',
    sourceId: withdrawal.id,
  });
  return withdrawal;
}

type Ending =
  { status: 'paid'; operatorReference: string } | { status: 'failed'; failureReason: string };

/**
 * Ends an open withdrawal, if it still stands as the caller saw it. So one sent through an API is
 * ended by the operator's word alone, and a stale page can't refuse what a colleague is paying.
 */
export async function closeWithdrawal(
  tx: Context,
  id: string,
  seen: Pick<WithdrawalRow, 'status' | 'automatic'>,
  ending: Ending,
): Promise<WithdrawalRow> {
  const [closed] = await tx.db
    .update(withdrawals)
    .set(ending)
    .where(
      and(
        eq(withdrawals.id, id),
        isOpenWithdrawal,
        eq(withdrawals.status, seen.status),
        eq(withdrawals.automatic, seen.automatic),
      ),
    )
    .returning();
  if (!closed) throw new Failure('already_handled');
  const { userId, amount, currency } = closed;
  if (ending.status === 'paid') await markRewardsPaid(tx, userId);
  else await moveEarnings(tx, { userId, delta: amount, currency, reason: 'return', sourceId: id });
  return closed;
}
