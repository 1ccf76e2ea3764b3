import { v4 as newId } from 'uuid';
import { creditPacks } from '../../contract/creditPacks';
import { formatMoney } from '../../contract/rules/money';
import type { Billing, StorePurchase } from '../../src/device/billing';

const PRICE_OF_A_CREDIT = 50;
const unfinished = new Set<StorePurchase>();

/** Sells at once and charges nothing. The dev server's stand-in store accepts its receipts. */
export const devBilling: Billing = {
  store: 'google',
  products: async productIds =>
    productIds.map(productId => ({
      productId,
      price: formatMoney((creditPacks.get(productId) ?? 0) * PRICE_OF_A_CREDIT, 'XOF', 'fr'),
    })),
  async buy(productId, buyerId) {
    const purchase = { productId, transactionId: `dev:${buyerId}:${productId}:${newId()}` };
    unfinished.add(purchase);
    return purchase;
  },
  unfinished: async () => [...unfinished],
  finish: async purchase => void unfinished.delete(purchase),
};
