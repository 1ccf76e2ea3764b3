import { and, eq } from 'drizzle-orm';
import type { DebitRequest } from '../../contract/api/credits';
import { Failure } from '../../contract/errors';
import { lockUser, readUser } from '../accounts/users';
import type { Context } from '../context';
import { one } from '../db/rows';
import type { UserRow } from '../db/schema/accounts';
import { unlocks } from '../db/schema/credits';
import { modules } from '../db/schema/modules';
import { nextSeq } from '../sync/stamp';
import { debit } from './ledger';

interface Unlocked {
  unlock: typeof unlocks.$inferSelect;
  user: UserRow;
}

export async function unlockModule(
  tx: Context,
  userId: string,
  moduleId: string,
  request: DebitRequest,
): Promise<Unlocked> {
  const user = await lockUser(tx, userId);
  const { cost, listing, earlier } = await tx.db
    .select({ cost: modules.creditCost, listing: modules.listing, earlier: unlocks })
    .from(modules)
    .leftJoin(unlocks, and(eq(unlocks.id, modules.id), eq(unlocks.userId, userId)))
    .where(eq(modules.id, moduleId))
    .then(one);
  if (earlier) return { unlock: earlier, user };

  await debit(tx, user, request, { cost, reason: 'unlock', moduleTitle: listing.title });
  if (cost === 0) throw new Failure('already_free');
  const seq = await nextSeq(tx, userId);
  return {
    unlock: await tx.db
      .insert(unlocks)
      .values({ id: moduleId, userId, seq, credits: cost, createdAt: tx.now() })
      .returning()
      .then(one),
    user: await readUser(tx, userId),
  };
}
