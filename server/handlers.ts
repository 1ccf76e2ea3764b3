import { eq, sql } from 'drizzle-orm';
import type { routes } from '../contract/api';
import { accountHandlers } from './accounts/routes';
import { aiHandlers } from './ai/routes';
import { chatHandlers } from './chat/routes';
import { creditHandlers } from './credits/routes';
import { examDates } from './db/schema/learning';
import { earningHandlers } from './earnings/routes';
import { familyHandlers } from './family/routes';
import { fileHandlers } from './files/routes';
import { guidanceHandlers } from './guidance/routes';
import type { Handlers } from './http/handlers';
import { moduleHandlers } from './modules/routes';
import { privacyHandlers } from './privacy/routes';
import { schoolPlatformHandlers } from './schools/platformRoutes';
import { schoolHandlers } from './schools/routes';
import { synchronise } from './sync/synchronise';
import { tutoringHandlers } from './tutoring/routes';

export const handlers: Handlers<typeof routes> = {
  async 'GET /health'(ctx) {
    await ctx.db.execute(sql`select 1`);
    return { status: 'ok' };
  },
  'GET /operator': async ({ settings }) => ({
    name: settings.OPERATOR_NAME,
    address: settings.OPERATOR_ADDRESS,
    email: settings.OPERATOR_EMAIL,
  }),
  'POST /sync': (ctx, call) => synchronise(ctx, call, call.body),
  'GET /exam-dates': async (ctx, { query }) => ({
    items: await ctx.db
      .select()
      .from(examDates)
      .where(eq(examDates.country, query.country))
      .orderBy(examDates.date),
  }),
  ...accountHandlers,
  ...moduleHandlers,
  ...creditHandlers,
  ...earningHandlers,
  ...fileHandlers,
  ...schoolHandlers,
  ...schoolPlatformHandlers,
  ...chatHandlers,
  ...tutoringHandlers,
  ...guidanceHandlers,
  ...aiHandlers,
  ...familyHandlers,
  ...privacyHandlers,
};
