import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DebitRequest } from '../../contract/api/credits';
import { Failure } from '../../contract/errors';
import { DAY, SECOND } from '../../contract/time';
import { lockUser } from '../accounts/users';
import { fromNow, inTransaction, type Context } from '../context';
import { countUse, uncountUse } from '../counters';
import { debit, moveCredits } from '../credits/ledger';
import { one } from '../db/rows';
import { users } from '../db/schema/accounts';
import { generations, type GenerationRow } from '../db/schema/ai';
import { tryEach } from '../tryEach';
import { freeQuestionCounter, freeQuestionsLeft } from './allowance';

const isRunning = sql`${generations.status} = 'running'`;
const LEASE = 45 * SECOND;
const POLL_MS = 250;

export interface Charge {
  generation: GenerationRow;
  /** The request came before, so it gets that first result and pays nothing more. */
  repeated: boolean;
}

async function earlierGeneration(
  tx: Context,
  userId: string,
  requestId: string,
): Promise<Charge | undefined> {
  const [generation] = await tx.db
    .select()
    .from(generations)
    .where(and(eq(generations.userId, userId), eq(generations.requestId, requestId)));
  return generation && { generation, repeated: true };
}

/** Commits the debit, with a deadline by which it is refunded if no result has been stored. */
export function charge(
  ctx: Context,
  userId: string,
  request: DebitRequest,
  reason: 'coach' | 'studio',
  price: number,
): Promise<Charge> {
  return inTransaction(ctx, async tx => {
    const user = await lockUser(tx, userId);
    const earlier = await earlierGeneration(tx, userId, request.requestId);
    if (earlier) return earlier;
    if (!tx.gateways.model) throw new Failure('ai_unavailable');

    const free = reason === 'coach' && (await freeQuestionsLeft(tx, user)) > 0;
    const cost = free ? 0 : price;
    const freeCounter = free ? freeQuestionCounter(tx, user) : undefined;
    await debit(tx, user, request, { cost, reason });
    if (freeCounter) await countUse(tx, freeCounter, DAY);

    await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext('generations'))`);
    const running = await tx.db.$count(
      generations,
      and(isRunning, gt(generations.deadline, tx.now())),
    );
    if (running >= tx.settings.MODEL_CONCURRENCY) throw new Failure('ai_busy');
    const generation = await tx.db
      .insert(generations)
      .values({
        userId,
        requestId: request.requestId,
        status: 'running',
        cost,
        freeCounter,
        deadline: fromNow(tx, LEASE),
      })
      .returning()
      .then(one);
    return { generation, repeated: false };
  });
}

/** For an answer that costs nothing and needs no model. */
export function waiveCharge(ctx: Context, userId: string, requestId: string): Promise<Charge> {
  return inTransaction(ctx, async tx => {
    await lockUser(tx, userId);
    const earlier = await earlierGeneration(tx, userId, requestId);
    if (earlier) return earlier;
    const generation = await tx.db
      .insert(generations)
      .values({ userId, requestId, status: 'running', cost: 0, deadline: fromNow(tx, LEASE) })
      .returning()
      .then(one);
    return { generation, repeated: false };
  });
}

/** Ends a running generation, and says whether this call was the one that did. */
async function endGeneration(
  tx: Context,
  { id, userId, requestId, cost, freeCounter }: GenerationRow,
  status: 'done' | 'failed',
  refund: boolean,
  onlyIf?: SQL,
): Promise<boolean> {
  await tx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  const [ended] = await tx.db
    .update(generations)
    .set({ status })
    .where(and(eq(generations.id, id), isRunning, onlyIf))
    .returning();
  if (ended && refund) {
    await moveCredits(tx, { userId, requestId, delta: cost, reason: 'refund' });
    if (freeCounter) await uncountUse(tx, freeCounter);
  }
  return !!ended;
}

export interface Product {
  /** Gives back the credits, or the free question. */
  free?: boolean;
  store(tx: Context): Promise<unknown>;
}

async function awaitFirstResult(ctx: Context, id: string): Promise<void> {
  for (;;) {
    const generation = await ctx.db
      .select()
      .from(generations)
      .where(eq(generations.id, id))
      .then(one);
    if (generation.status === 'done') return;
    if (generation.status === 'failed') throw new Failure('ai_failed');
    await (generation.deadline <= ctx.now() ? refundOverdue(ctx) : sleep(POLL_MS));
  }
}

/** Resolves once the result is stored. Any other ending refunds the charge, exactly once. */
export async function fulfil(
  ctx: Context,
  { generation, repeated }: Charge,
  produce: () => Promise<Product>,
): Promise<void> {
  if (repeated) return awaitFirstResult(ctx, generation.id);
  // A live process keeps moving the deadline, so a dead one's debit comes back within a minute.
  const renewal = setInterval(() => {
    ctx.db
      .update(generations)
      .set({ deadline: fromNow(ctx, LEASE) })
      .where(eq(generations.id, generation.id))
      .catch((err: unknown) => ctx.log.warn({ err }, 'A deadline was not renewed'));
  }, LEASE / 3);
  try {
    const { free = false, store } = await produce();
    await inTransaction(ctx, async tx => {
      if (!(await endGeneration(tx, generation, 'done', free)))
        throw new Error('The result came after its refund');
      await store(tx);
    });
  } catch (err) {
    ctx.log.error({ err }, 'A generation failed');
    await inTransaction(ctx, tx => endGeneration(tx, generation, 'failed', true));
    // The result may have been stored after all, if only the reply to its commit was lost.
    await awaitFirstResult(ctx, generation.id);
  } finally {
    clearInterval(renewal);
  }
}

export async function refundOverdue(ctx: Context): Promise<void> {
  const isLate = lte(generations.deadline, ctx.now());
  const overdue = await ctx.db.select().from(generations).where(and(isRunning, isLate));
  // A deadline may be renewed while earlier ones in the list are being refunded.
  await tryEach(overdue, generation =>
    inTransaction(ctx, tx => endGeneration(tx, generation, 'failed', true, isLate)),
  );
}
