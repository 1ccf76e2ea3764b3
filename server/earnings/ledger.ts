import type { Context } from '../context';
import { earningTxns } from '../db/schema/earnings';

export async function moveEarnings(
  ctx: Context,
  movement: Omit<typeof earningTxns.$inferInsert, 'createdAt'>,
): Promise<void> {
  await ctx.db.insert(earningTxns).values({ ...movement, createdAt: ctx.now() });
}
