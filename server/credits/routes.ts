import { eq } from 'drizzle-orm';
import type { creditRoutes } from '../../contract/api/credits';
import { inTransaction } from '../context';
import { creditTxns } from '../db/schema/credits';
import type { Handlers } from '../http/handlers';
import { newestFirst } from '../http/paging';
import { creditPurchase } from './purchases';
import { unlockModule } from './unlock';

export const creditHandlers: Handlers<typeof creditRoutes> = {
  'POST /modules/:id/unlock': (ctx, { user, params, body }) =>
    inTransaction(ctx, tx => unlockModule(tx, user.id, params.id, body)),
  'GET /credits/stores': async ({ gateways }) => ({
    stores: Object.entries(gateways.stores).flatMap(([name, store]) => (store ? [name] : [])),
  }),
  'POST /credits/verify': (ctx, { user, body }) => creditPurchase(ctx, user, body),
  'GET /credits/history': (ctx, { user, query }) =>
    newestFirst(ctx.db.select().from(creditTxns).$dynamic(), {
      where: eq(creditTxns.userId, user.id),
      by: creditTxns.id,
      numberOf: row => row.id,
      ...query,
    }),
};
