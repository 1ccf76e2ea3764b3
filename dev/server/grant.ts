import { z } from 'zod';
import { uuid } from '../../contract/api/fields';
import { readUser } from '../../server/accounts/users';
import type { Context } from '../../server/context';
import { moveCredits } from '../../server/credits/ledger';
import { moveEarnings } from '../../server/earnings/ledger';
import { payoutTerms } from '../../server/earnings/referrals';

const amount = z.coerce.number().int().min(0).max(1e7).default(0);
export const grantRequest = z.object({ userId: uuid, credits: amount, earnings: amount });

export async function grant(
  ctx: Context,
  { userId, credits, earnings }: z.output<typeof grantRequest>,
): Promise<void> {
  const currency = payoutTerms(ctx, await readUser(ctx, userId))?.currency ?? 'XOF';
  await moveCredits(ctx, { userId, delta: credits, reason: 'grant' });
  if (earnings) await moveEarnings(ctx, { userId, delta: earnings, currency, reason: 'referral' });
}
