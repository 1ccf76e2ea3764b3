import { and, eq } from 'drizzle-orm';
import { aiRoutes } from '../../contract/api/ai';
import { readUser } from '../accounts/users';
import { one } from '../db/rows';
import { coachExchanges } from '../db/schema/ai';
import { streamReply } from '../http/eventStream';
import type { Handlers } from '../http/handlers';
import { newestFirst } from '../http/paging';
import { fileReport } from '../reports';
import { freeQuestionsLeft } from './allowance';
import { acceptQuestion } from './coach';
import { acceptOrder } from './studio';

export const aiHandlers: Handlers<typeof aiRoutes> = {
  'GET /coach/history': (ctx, { user, query }) =>
    newestFirst(ctx.db.select().from(coachExchanges).$dynamic(), {
      where: eq(coachExchanges.userId, user.id),
      by: coachExchanges.number,
      numberOf: row => row.number,
      size: 10,
      ...query,
    }),

  'GET /coach/allowance': async (ctx, { user }) => ({
    freeLeft: await freeQuestionsLeft(ctx, user),
    available: !!ctx.gateways.model,
  }),

  async 'POST /coach/ask'(ctx, { user, body, http }) {
    const answer = await acceptQuestion(ctx, user, body);
    return streamReply(ctx, http, aiRoutes['POST /coach/ask'].reply, async speak => ({
      ...(await answer(speak)),
      freeLeft: await freeQuestionsLeft(ctx, user),
      user: await readUser(ctx, user.id),
    }));
  },

  async 'POST /coach/answers/:id/report'(ctx, { user, params: { id }, body }) {
    await ctx.db
      .select()
      .from(coachExchanges)
      .where(and(eq(coachExchanges.id, id), eq(coachExchanges.userId, user.id)))
      .then(one);
    await fileReport(ctx, { ...body, userId: user.id, kind: 'answer', subjectId: id });
  },

  async 'POST /studio/sets'(ctx, { user, body, http }) {
    const generate = await acceptOrder(ctx, user, body);
    return streamReply(ctx, http, aiRoutes['POST /studio/sets'].reply, async () => ({
      set: await generate(),
      user: await readUser(ctx, user.id),
    }));
  },
};
