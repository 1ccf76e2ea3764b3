import { eq } from 'drizzle-orm';
import { limits } from '../../contract/limits';
import type { Context } from '../context';
import type { UserRow } from '../db/schema/accounts';
import { counters } from '../db/schema/service';
import { localDay } from '../localDay';

/** Counted by seat in the family, so that a profile removed and added again starts where it was. */
export function freeQuestionCounter(
  ctx: Context,
  { id, holderId, seat, homeCountry }: UserRow,
): string {
  return `coach:${holderId ?? id}:${seat}:${localDay(ctx, homeCountry)}`;
}

export async function freeQuestionsLeft(ctx: Context, user: UserRow): Promise<number> {
  const [counter] = await ctx.db
    .select()
    .from(counters)
    .where(eq(counters.key, freeQuestionCounter(ctx, user)));
  return Math.max(limits.freeQuestionsPerDay - (counter?.uses ?? 0), 0);
}
