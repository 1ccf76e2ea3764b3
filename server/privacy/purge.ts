import { and, eq, isNotNull, isNull, lt, not, notExists, sql } from 'drizzle-orm';
import { DAY } from '../../contract/time';
import { fromNow, inTransaction, type Context } from '../context';
import { users } from '../db/schema/accounts';
import { members, threads } from '../db/schema/chat';
import {
  holdsDeletedNumber,
  isOpenWithdrawal,
  usedContacts,
  withdrawals,
} from '../db/schema/earnings';
import { files } from '../db/schema/files';
import { reports } from '../db/schema/reports';
import { auditEntries } from '../db/schema/staff';
import { fileStoreOf } from '../files/storage';
import { tryEach } from '../tryEach';

const USED_CONTACT_MEMORY = 730 * DAY;
const BATCH = 100;

async function forgetInAudit(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .update(auditEntries)
    .set({ userId: null, detail: '' })
    .where(eq(auditEntries.userId, userId));
}

/** The user's row goes last and takes the rest with it, so an interrupted purge just starts again. */
async function purgeUser(ctx: Context, userId: string): Promise<void> {
  for (const { id } of await ctx.db.select().from(files).where(eq(files.ownerId, userId))) {
    await fileStoreOf(ctx).remove(id);
    await ctx.db.delete(files).where(eq(files.id, id));
  }
  await ctx.db
    .update(usedContacts)
    .set({ userId: null, expiresAt: fromNow(ctx, USED_CONTACT_MEMORY) })
    .where(eq(usedContacts.userId, userId));
  await ctx.db
    .update(withdrawals)
    .set({ ownerDeleted: true })
    .where(eq(withdrawals.userId, userId));
  await forgetInAudit(ctx, userId);
  await ctx.db.delete(users).where(eq(users.id, userId));
}

async function purgeUsers(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletionRequestedAt))
    .limit(BATCH);
  await tryEach(due, ({ id }) => purgeUser(ctx, id));
}

/** An open payout keeps its number until it is settled. */
function forgetSettledPayouts(ctx: Context): Promise<void> {
  return inTransaction(ctx, async tx => {
    const forgotten = await tx.db
      .update(withdrawals)
      .set({ msisdn: '', failureReason: null })
      .where(and(holdsDeletedNumber, sql`not (${isOpenWithdrawal})`))
      .returning();
    for (const { userId } of forgotten) await forgetInAudit(tx, userId);
  });
}

/** An emptied group is kept only while a report on it is waiting. */
function dropEmptiedGroups(ctx: Context): Promise<void> {
  return inTransaction(ctx, async ({ db }) => {
    const waiting = and(eq(reports.threadId, threads.id), not(reports.resolved));
    const spent = and(
      isNull(threads.ownerId),
      notExists(db.select().from(members).where(eq(members.threadId, threads.id))),
      notExists(db.select().from(reports).where(waiting)),
    );
    // Checked again under the lock, since a pupil may be joining their school's group.
    for (const { id } of await db
      .select()
      .from(threads)
      .where(spent)
      .for('update', { skipLocked: true }))
      await db.delete(threads).where(and(eq(threads.id, id), spent));
  });
}

async function dropOldContactHashes(ctx: Context): Promise<void> {
  await ctx.db.delete(usedContacts).where(lt(usedContacts.expiresAt, ctx.now()));
}

export function purgeDeleted(ctx: Context): Promise<void> {
  const steps = [purgeUsers, forgetSettledPayouts, dropEmptiedGroups, dropOldContactHashes];
  return tryEach(steps, step => step(ctx));
}
