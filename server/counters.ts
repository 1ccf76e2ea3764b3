import { eq, lt, sql } from 'drizzle-orm';
import { Failure } from '../contract/errors';
import { limits } from '../contract/limits';
import { HOUR } from '../contract/time';
import { fromNow, type Context } from './context';
import { given, one, prepared } from './db/rows';
import type { UserRow } from './db/schema/accounts';
import { counters } from './db/schema/service';

const oneMoreUse = prepared(db => {
  const expired = sql`${counters.resetsAt} <= ${given('now')}`;
  return db
    .insert(counters)
    .values({ key: given('key'), uses: 1, resetsAt: given('resetsAt') })
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        uses: sql`case when ${expired} then 1 else ${counters.uses} + 1 end`,
        resetsAt: sql`case when ${expired} then excluded.resets_at else ${counters.resetsAt} end`,
      },
    })
    .returning({ uses: counters.uses })
    .prepare('one_more_use');
});

/** Counts one use, across all server processes, and gives the total in the current window. */
export async function countUse(ctx: Context, key: string, windowMs: number): Promise<number> {
  const window = { key, now: ctx.now(), resetsAt: fromNow(ctx, windowMs) };
  const { uses } = await oneMoreUse(ctx.db).execute(window).then(one);
  return uses;
}

export async function uncountUse(ctx: Context, key: string): Promise<void> {
  await ctx.db
    .update(counters)
    .set({ uses: sql`greatest(${counters.uses} - 1, 0)` })
    .where(eq(counters.key, key));
}

/** Runs a look-up by a guessable code. Its failures are limited across the whole family. */
export async function limitGuesses<T>(
  ctx: Context,
  user: UserRow,
  guess: () => Promise<T>,
): Promise<T> {
  const key = `guesses:${user.holderId ?? user.id}`;
  if ((await countUse(ctx, key, HOUR)) > limits.wrongGuessesPerHour)
    throw new Failure('too_many_guesses');
  const found = await guess();
  await uncountUse(ctx, key);
  return found;
}

export async function dropExpiredCounters(ctx: Context): Promise<void> {
  await ctx.db.delete(counters).where(lt(counters.resetsAt, ctx.now()));
}
