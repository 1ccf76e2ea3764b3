import { z } from 'zod';
import { currencies } from '../countries';
import { instant, numberedPages, page, requestId, text } from './fields';
import type { Routes } from './route';

export const referralStatuses = ['signed_up', 'qualified', 'paid'] as const;
export const withdrawalStatuses = ['requested', 'processing', 'paid', 'failed'] as const;

const invitee = z.object({
  id: z.int(),
  name: z.string(),
  status: z.enum(referralStatuses),
  reward: z.int(),
});

const withdrawal = z.object({
  id: z.string(),
  userId: z.string(),
  amount: z.int(),
  currency: z.enum(currencies),
  operator: z.string(),
  msisdn: z.string(),
  status: z.enum(withdrawalStatuses),
  failureReason: z.string().nullable(),
  createdAt: instant,
});

const withdrawalRequest = z.object({
  requestId,
  amount: z.number().meta({ description: 'In minor units' }),
  operator: text(40).toLowerCase(),
  msisdn: text(60, { empty: 'phone_too_short', tooLong: 'phone_too_long' }),
});

export type Withdrawal = z.output<typeof withdrawal>;
export type WithdrawalRequest = z.output<typeof withdrawalRequest>;

export const earningRoutes = {
  'GET /referrals': {
    summary: 'Read my referral code, earnings and invitees',
    query: numberedPages,
    reply: z.object({
      code: z.string(),
      earnings: z.int(),
      /** Missing outside the countries where Lonsira pays. */
      payout: z
        .object({ country: z.string(), currency: z.enum(currencies), reward: z.int() })
        .optional(),
      invitees: z.array(invitee),
      nextCursor: z.string().optional(),
    }),
  },
  'GET /withdrawals': {
    summary: 'List my withdrawals',
    query: numberedPages.extend({ status: z.enum(withdrawalStatuses).optional() }),
    reply: page(withdrawal),
  },
  'POST /withdrawals': {
    summary: 'Ask for a Mobile Money payout',
    body: withdrawalRequest,
    reply: withdrawal,
  },
} satisfies Routes;
