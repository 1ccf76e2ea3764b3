/** What a store says of a purchase made in our app. */
export interface Receipt {
  /** The store's own spelling of the id, on which replays are detected. */
  transactionId: string;
  productId: string;
  buyerId: string | undefined;
  quantity: number;
  /** A refunded purchase counts as cancelled. */
  state: 'bought' | 'pending' | 'cancelled';
  test: boolean;
}

/** An app store's server API. Each call throws when the store gives no clear answer. */
export interface Store {
  /** Gives nothing for a receipt that the store doesn't know, or that is another app's. */
  lookUp(productId: string, transactionId: string): Promise<Receipt | undefined>;
  /** Tells the store that the purchase was delivered. Doing so twice is harmless. */
  finish(productId: string, transactionId: string): Promise<void>;
  /** The ids of the purchases refunded in the last four weeks. */
  recentRefunds(): Promise<string[]>;
}
