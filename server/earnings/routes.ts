import { and, eq } from 'drizzle-orm';
import type { earningRoutes } from '../../contract/api/earnings';
import { firstName } from '../../contract/rules/text';
import { inTransaction } from '../context';
import { eqIfGiven } from '../db/rows';
import { users } from '../db/schema/accounts';
import { referrals, withdrawals } from '../db/schema/earnings';
import { requireHolder, requireNoPause } from '../family/permissions';
import type { Handlers } from '../http/handlers';
import { newestFirst } from '../http/paging';
import { payoutTerms } from './referrals';
import { requestWithdrawal } from './withdrawals';

export const earningHandlers: Handlers<typeof earningRoutes> = {
  async 'GET /referrals'(ctx, { user, session, query }) {
    requireHolder({ user, session });
    const { items, nextCursor } = await newestFirst(
      ctx.db
        .select({ referral: referrals, name: users.name })
        .from(referrals)
        .leftJoin(users, eq(users.id, referrals.inviteeId))
        .$dynamic(),
      {
        where: eq(referrals.referrerId, user.id),
        by: referrals.id,
        numberOf: row => row.referral.id,
        ...query,
      },
    );
    return {
      code: user.referralCode,
      earnings: user.earnings,
      payout: payoutTerms(ctx, user),
      invitees: items.map(({ referral, name }) => ({ ...referral, name: firstName(name ?? '') })),
      nextCursor,
    };
  },
  'GET /withdrawals': (ctx, { user, query }) =>
    newestFirst(ctx.db.select().from(withdrawals).$dynamic(), {
      where: and(eq(withdrawals.userId, user.id), eqIfGiven(withdrawals.status, query.status)),
      by: withdrawals.number,
      numberOf: row => row.number,
      ...query,
    }),
  async 'POST /withdrawals'(ctx, call) {
    requireHolder(call);
    requireNoPause(ctx, call);
    return inTransaction(ctx, tx => requestWithdrawal(tx, call.user.id, call.body));
  },
};
