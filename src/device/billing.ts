export interface StoreProduct {
  productId: string;
  /** The price as the store words it, in the buyer's currency. */
  price: string;
}

export interface StorePurchase {
  productId: string;
  /** Google Play's purchase token, or the App Store's transaction id. */
  transactionId: string;
}

/** The app store's own billing. */
export interface Billing {
  store: 'google' | 'apple';
  products(productIds: string[]): Promise<StoreProduct[]>;
  /** `buyerId` must reach the store as `obfuscatedAccountId` or `appAccountToken`. */
  buy(productId: string, buyerId: string): Promise<StorePurchase | 'pending' | 'cancelled'>;
  /** Purchases that were paid for and not yet finished. */
  unfinished(): Promise<StorePurchase[]>;
  finish(purchase: StorePurchase): Promise<void>;
}
