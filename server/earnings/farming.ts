import { eq, sql } from 'drizzle-orm';
import { limits } from '../../contract/limits';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { isOpenWithdrawal, withdrawals, type WithdrawalRow } from '../db/schema/earnings';
import { staff } from '../db/schema/staff';
import { isStuck } from './payouts';

/** An open withdrawal, with the signs that its referrals may have been farmed. */
export interface ReviewedWithdrawal {
  withdrawal: WithdrawalRow;
  name: string | null;
  stuck: boolean;
  suspendedAt: Date | null;
  approver: string | null;
  /** Other accounts that were paid to this number, or sign in with it. */
  sharingNumber: number;
  /** The most invitees that signed up within one hour. */
  burst: number;
  /** Rewarded invitees who did nothing after their first lesson. */
  idleInvitees: number;
}

export function withdrawalsToReview(ctx: Context): Promise<ReviewedWithdrawal[]> {
  const { userId, msisdn } = withdrawals;
  return ctx.db
    .select({
      withdrawal: withdrawals,
      name: users.name,
      stuck: isStuck(ctx),
      suspendedAt: users.suspendedAt,
      approver: staff.name,
      sharingNumber: sql<number>`(
        select count(*)::int from (
          select other.user_id as id from withdrawals other where other.msisdn = ${msisdn}
          union select owner.id from users owner where owner.phone = ${msisdn}
        ) as sharing where sharing.id <> ${userId})`,
      burst: sql<number>`(
        select coalesce(max(joined), 0)::int from (
          select count(*) over (order by created_at range interval '1 hour' preceding) as joined
          from referrals where referrer_id = ${userId}
        ) as hours)`,
      idleInvitees: sql<number>`(
        select count(*)::int from referrals left join users invitee on invitee.id = invitee_id
        where referrer_id = ${userId} and qualified_at is not null and coalesce(invitee.sync_seq, 0) <= 2)`,
    })
    .from(withdrawals)
    .leftJoin(users, eq(users.id, userId))
    .leftJoin(staff, eq(staff.id, withdrawals.approvedBy))
    .where(isOpenWithdrawal)
    .orderBy(withdrawals.automatic, withdrawals.number)
    .limit(limits.pageSize);
}
