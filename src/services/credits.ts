import { hasCode } from '../../contract/errors';
import type { Billing, StorePurchase } from '../device/billing';
import type { Account } from './account';
import { withRequestId } from './requestId';

export async function unlockModule(
  account: Account,
  id: string,
  expectedCost: number,
): Promise<void> {
  const { unlock, user } = await withRequestId(account, `unlock ${id}`, requestId =>
    account.api.call('POST /modules/:id/unlock', {
      params: { id },
      body: { requestId, expectedCost },
    }),
  ).catch(async (error: unknown) => {
    if (hasCode(error, 'price_changed', 'already_free'))
      await account.refresh('GET /modules', 'GET /modules/:id');
    throw error;
  });
  await account.replica.accept({ unlocks: [unlock], users: [user] });
}

/** The store keeps a purchase until it is finished, so it is finished only once credited. */
export async function redeemPurchase(
  account: Account,
  billing: Billing,
  purchase: StorePurchase,
): Promise<void> {
  try {
    const { user } = await account.api.call('POST /credits/verify', {
      body: { store: billing.store, ...purchase },
    });
    await account.replica.accept({ users: [user] });
  } catch (error) {
    if (!hasCode(error, 'already_credited')) throw error;
    account.sync.soon();
  }
  await billing.finish(purchase);
}

export async function redeemUnfinished(account: Account, billing: Billing): Promise<void> {
  await Promise.all(
    (await billing.unfinished()).map(purchase => redeemPurchase(account, billing, purchase)),
  );
}
