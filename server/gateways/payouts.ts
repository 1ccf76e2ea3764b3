import type { Currency } from '../../contract/countries';

export interface Payout {
  /** The withdrawal's id, a version 4 UUID. The operator pays each id once. */
  id: string;
  /** In minor units. */
  amount: number;
  currency: Currency;
  country: string;
  operator: string;
  /** In E.164 form. */
  msisdn: string;
}

export type PayoutOutcome =
  | { status: 'processing' }
  | { status: 'paid'; reference: string }
  | { status: 'failed'; reason: 'payout_no_wallet' | 'payout_cannot_receive' | 'payout_refused' };

export interface Payouts {
  serves(payout: Pick<Payout, 'country' | 'operator'>): boolean;
  /**
   * Sends the payout unless the operator already has it, and says how it stands.
   * It is `failed` only when the money certainly didn't leave. If nothing is known, it throws.
   */
  advance(payout: Payout): Promise<PayoutOutcome>;
}
