import { z } from 'zod';
import { user } from './accounts';
import { byContentId, instant, numberedPages, page, requestId, text } from './fields';
import type { Routes } from './route';

export const creditReasons = [
  'purchase',
  'unlock',
  'coach',
  'studio',
  'refund',
  'store_refund',
  'grant',
  'gift',
] as const;

/** Every debit names the price that the user saw, and an id that makes a repeat harmless. */
export const debitFields = { requestId, expectedCost: z.int().min(0).max(1e6) };

/** Its id is the module's. */
export const unlock = z.object({ id: z.string(), credits: z.int(), createdAt: instant });

const creditTxn = z.object({
  id: z.int(),
  delta: z.int(),
  reason: z.enum(creditReasons),
  moduleTitle: z.string().nullable(),
  createdAt: instant,
});

const purchase = z.object({
  store: z.enum(['google', 'apple']),
  productId: text(100),
  transactionId: text(600),
});

export type DebitRequest = z.output<z.ZodObject<typeof debitFields>>;
export type Purchase = z.output<typeof purchase>;

export const creditRoutes = {
  'POST /modules/:id/unlock': {
    summary: 'Unlock a paid module',
    params: byContentId,
    body: z.object(debitFields),
    reply: z.object({ unlock, user }),
  },
  'GET /credits/history': {
    summary: 'List my credit movements',
    query: numberedPages,
    reply: page(creditTxn),
  },
  'GET /credits/stores': {
    summary: 'List the stores whose purchases can be credited',
    reply: z.object({ stores: z.array(z.string()) }),
  },
  'POST /credits/verify': {
    summary: 'Credit a store purchase',
    beforePin: true,
    body: purchase,
    reply: z.object({ credits: z.int(), user }),
  },
} satisfies Routes;
