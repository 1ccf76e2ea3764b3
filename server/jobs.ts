import { eq, lte } from 'drizzle-orm';
import { HOUR, MINUTE, SECOND } from '../contract/time';
import { dropOldCodes } from './accounts/codes';
import { refundOverdue } from './ai/generations';
import { fromNow, type Context } from './context';
import { dropExpiredCounters } from './counters';
import { finishPurchases, reclaimRefunds } from './credits/purchases';
import { jobRuns } from './db/schema/service';
import { advancePayouts } from './earnings/payouts';
import { removeDiscardedFiles } from './files/storage';
import { purgeDeleted } from './privacy/purge';

interface Job {
  everyMs: number;
  /** Finds what is due in the tables and does it. It is safe to stop midway or to run twice. */
  run(ctx: Context): Promise<void>;
}

export const jobs: Record<string, Job> = {
  payouts: { everyMs: 10 * SECOND, run: advancePayouts },
  aiRefunds: { everyMs: 10 * SECOND, run: refundOverdue },
  purchases: { everyMs: MINUTE, run: finishPurchases },
  storeRefunds: { everyMs: HOUR, run: reclaimRefunds },
  files: { everyMs: MINUTE, run: removeDiscardedFiles },
  purge: { everyMs: 10 * MINUTE, run: purgeDeleted },
  codes: { everyMs: HOUR, run: dropOldCodes },
  counters: { everyMs: HOUR, run: dropExpiredCounters },
};

/** Of all the server processes, the first to ask gets each turn. */
async function takeTurn(ctx: Context, name: string, job: Job): Promise<void> {
  const dueAt = fromNow(ctx, job.everyMs);
  const [turn] = await ctx.db
    .insert(jobRuns)
    .values({ name, dueAt })
    .onConflictDoUpdate({
      target: jobRuns.name,
      set: { dueAt },
      setWhere: lte(jobRuns.dueAt, ctx.now()),
    })
    .returning();
  if (!turn) return;
  await job.run(ctx);
  await ctx.db.update(jobRuns).set({ succeededAt: ctx.now() }).where(eq(jobRuns.name, name));
}

/** Gives a function that stops the jobs and waits for those under way. */
export function startJobs(ctx: Context): () => Promise<void> {
  const running = new Map<string, Promise<void>>();
  const timer = setInterval(() => {
    for (const [name, job] of Object.entries(jobs)) {
      if (running.has(name)) continue;
      const turn = takeTurn(ctx, name, job)
        .catch((err: unknown) => ctx.log.error({ err, job: name }, 'A job failed'))
        .finally(() => running.delete(name));
      running.set(name, turn);
    }
  }, 3 * SECOND);

  return async () => {
    clearInterval(timer);
    await Promise.all(running.values());
  };
}
