import type { Payout, PayoutOutcome, Payouts } from '../../../server/gateways/payouts';

export const operatorMoods = ['pays', 'paysButTimesOut', 'staysPending', 'findsNoWallet'] as const;

/** Stands in for MTN. As in production, other operators are settled by hand. */
export class StandInOperator implements Payouts {
  mood: (typeof operatorMoods)[number] = 'pays';
  readonly paid = new Map<string, Payout>();

  serves({ operator }: Pick<Payout, 'operator'>): boolean {
    return operator === 'mtn';
  }

  async advance(payout: Payout): Promise<PayoutOutcome> {
    if (!this.paid.has(payout.id)) {
      if (this.mood === 'staysPending') return { status: 'processing' };
      if (this.mood === 'findsNoWallet') return { status: 'failed', reason: 'payout_no_wallet' };
      this.paid.set(payout.id, payout);
      if (this.mood === 'paysButTimesOut') throw new Error('The operator did not answer');
    }
    return { status: 'paid', reference: `DEV-${payout.id.slice(0, 8)}` };
  }
}
