import type { Receipt, Store } from '../../../server/gateways/stores';

export const storeMoods = ['bought', 'pending', 'cancelled'] as const;

/** Believes the receipts that the dev billing makes up: `dev:<buyer>:<product>:<anything>`. */
export class StandInStore implements Store {
  mood: (typeof storeMoods)[number] = 'bought';
  readonly refunded: string[] = [];
  readonly finished = new Set<string>();

  async lookUp(_productId: string, transactionId: string): Promise<Receipt | undefined> {
    const [mark, buyerId, productId = ''] = transactionId.split(':');
    if (mark !== 'dev') return undefined;
    return {
      transactionId,
      productId,
      buyerId,
      quantity: 1,
      test: false,
      state: this.refunded.includes(transactionId) ? 'cancelled' : this.mood,
    };
  }

  async finish(_productId: string, transactionId: string): Promise<void> {
    this.finished.add(transactionId);
  }

  async recentRefunds(): Promise<string[]> {
    return this.refunded;
  }
}
