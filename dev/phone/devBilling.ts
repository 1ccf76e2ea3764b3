import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as newId } from 'uuid';
import { creditPacks } from '../../contract/creditPacks';
import { formatMoney } from '../../contract/rules/money';
import type { Billing } from '../../src/device/billing';
import type { ServerLink } from '../../src/services/serverLink';

const PRICE_OF_A_CREDIT = 50;
/** The product of each unfinished purchase, by its transaction id. */
const unfinished = createAsyncStorage('dev-billing');

/** Charges nothing. `/dev` sets how a purchase ends, and the stand-in store accepts its receipts. */
export function devBilling({ http }: ServerLink): Billing {
  return {
    store: 'google',
    products: async productIds =>
      productIds.map(productId => ({
        productId,
        price: formatMoney((creditPacks.get(productId) ?? 0) * PRICE_OF_A_CREDIT, 'XOF', 'fr'),
      })),
    async buy(productId, buyerId) {
      const { mood } = (await http.get<{ mood: 'bought' | 'pending' | 'cancelled' }>('/dev/store'))
        .data;
      const purchase = { productId, transactionId: `dev:${buyerId}:${productId}:${newId()}` };
      if (mood !== 'cancelled') await unfinished.setItem(purchase.transactionId, productId);
      return mood === 'bought' ? purchase : mood;
    },
    async unfinished() {
      const products = await unfinished.getMany(await unfinished.getAllKeys());
      return Object.entries(products).map(([transactionId, productId]) => ({
        transactionId,
        productId: String(productId),
      }));
    },
    finish: ({ transactionId }) => unfinished.removeItem(transactionId),
  };
}
