import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Purchase } from '../../contract/api/credits';
import { creditPacks } from '../../contract/creditPacks';
import { Failure } from '../../contract/errors';
import { lockUser } from '../accounts/users';
import { gatewayFailed, inTransaction, type Context } from '../context';
import { onDuplicate } from '../db/rows';
import { users, type UserRow } from '../db/schema/accounts';
import { purchases } from '../db/schema/credits';
import type { Receipt } from '../gateways/stores';
import { tryEach } from '../tryEach';
import { moveCredits } from './ledger';

function checkReceipt(ctx: Context, user: UserRow, productId: string, receipt: Receipt): void {
  if (receipt.productId !== productId) throw new Failure('receipt_wrong_product');
  if (receipt.buyerId?.toLowerCase() !== user.id) throw new Failure('receipt_wrong_buyer');
  if (receipt.state !== 'bought') throw new Failure(`purchase_${receipt.state}`);
  const isReviewer = ctx.settings.STORE_REVIEWERS.some(
    contact => contact === user.phone || contact === user.email,
  );
  if (receipt.test && !isReviewer) throw new Failure('purchase_is_test');
}

export async function creditPurchase(
  ctx: Context,
  user: UserRow,
  { store, productId, transactionId }: Purchase,
): Promise<{ credits: number; user: UserRow }> {
  const gateway = ctx.gateways.stores[store];
  const packSize = creditPacks.get(productId);
  if (!gateway) throw new Failure('store_unavailable');
  if (!packSize) throw new Failure('receipt_wrong_product');
  const receipt = await gateway
    .lookUp(productId, transactionId)
    .catch(gatewayFailed(ctx, 'store_unavailable'));
  if (!receipt) throw new Failure('receipt_unknown');
  checkReceipt(ctx, user, productId, receipt);

  const credits = packSize * receipt.quantity;
  return inTransaction(ctx, async tx => {
    await tx.db
      .insert(purchases)
      .values({ store, productId, transactionId: receipt.transactionId, userId: user.id, credits })
      .catch(onDuplicate('already_credited'));
    await moveCredits(tx, {
      userId: user.id,
      delta: credits,
      reason: 'purchase',
      storeTransactionId: receipt.transactionId,
    });
    return { credits, user: await lockUser(tx, user.id) };
  });
}

function purchaseIs(store: Purchase['store'], transactionId: string): SQL | undefined {
  return and(eq(purchases.store, store), eq(purchases.transactionId, transactionId));
}

/** Google Play refunds a purchase that isn't acknowledged within three days. */
export async function finishPurchases(ctx: Context): Promise<void> {
  const unfinished = await ctx.db
    .select()
    .from(purchases)
    .where(and(isNull(purchases.finishedAt), isNull(purchases.refundedAt)));
  await tryEach(unfinished, async ({ store, productId, transactionId }) => {
    const gateway = ctx.gateways.stores[store];
    if (!gateway) return;
    await gateway.finish(productId, transactionId);
    await ctx.db
      .update(purchases)
      .set({ finishedAt: ctx.now() })
      .where(purchaseIs(store, transactionId));
  });
}

/** Takes back as much of each refunded purchase as its buyer still has. */
export async function reclaimRefunds(ctx: Context): Promise<void> {
  await tryEach(['google', 'apple'] as const, async store => {
    for (const transactionId of (await ctx.gateways.stores[store]?.recentRefunds()) ?? []) {
      await inTransaction(ctx, async tx => {
        const [refunded] = await tx.db
          .update(purchases)
          .set({ refundedAt: tx.now() })
          .where(and(purchaseIs(store, transactionId), isNull(purchases.refundedAt)))
          .returning();
        if (!refunded) return;
        const { userId, credits } = refunded;
        const [buyer] = await tx.db
          .select()
          .from(users)
          .where(eq(users.id, userId))
          .for('no key update');
        await moveCredits(tx, {
          userId,
          delta: -Math.min(credits, buyer?.creditBalance ?? 0),
          reason: 'store_refund',
          storeTransactionId: transactionId,
        });
      });
    }
  });
}
