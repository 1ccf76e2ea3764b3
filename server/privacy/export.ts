import { makeZip } from 'client-zip';
import { and, eq, getTableColumns, inArray, or } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { user as userSchema } from '../../contract/api/accounts';
import type { Context } from '../context';
import { sessions, type UserRow } from '../db/schema/accounts';
import { coachExchanges } from '../db/schema/ai';
import { blocks, members, messages, threads } from '../db/schema/chat';
import { creditTxns, purchases } from '../db/schema/credits';
import { earningTxns, referrals, withdrawals } from '../db/schema/earnings';
import { documents, files } from '../db/schema/files';
import { reports } from '../db/schema/reports';
import { parentLinks, schoolLinks } from '../db/schema/schools';
import { slots } from '../db/schema/tutoring';
import { fileStoreOf } from '../files/storage';
import { linksOf } from '../schools/links';
import { isLinked, isStudent } from '../schools/student';
import { syncedTables } from '../sync/pull';

/** The column by which each table's rows are the user's own. */
const ownRows: Record<string, PgColumn> = {
  ...Object.fromEntries(Object.entries(syncedTables).map(([name, table]) => [name, table.userId])),
  devices: sessions.userId,
  credits: creditTxns.userId,
  purchases: purchases.userId,
  earnings: earningTxns.userId,
  withdrawals: withdrawals.userId,
  referrals: referrals.referrerId,

  coach: coachExchanges.userId,
  bookings: slots.bookedBy,
  reports: reports.userId,
  blocks: blocks.userId,
  documents: documents.userId,
  children: parentLinks.parentId,
};

const bookkeeping = new Set([
  'seq',
  'editTimes',
  'number',
  'requestId',
  'approvedBy',
  'digest',
  'discardAt',
  'codeHash',
  'generation',
  'openedBy',
  'pinId',
]);

/** The user's own messages, and what staff wrote to them. Other learners' words aren't theirs. */
async function chatsOf(ctx: Context, userId: string): Promise<object> {
  const joined = await ctx.db
    .select({ id: threads.id, kind: threads.kind, title: threads.title })
    .from(threads)
    .innerJoin(members, eq(members.threadId, threads.id))
    .where(eq(members.userId, userId));
  const withStaff = joined.filter(({ kind }) => kind !== 'group').map(({ id }) => id);
  return {
    threads: joined,
    messages: await ctx.db
      .select()
      .from(messages)
      .where(or(eq(messages.senderId, userId), inArray(messages.threadId, withStaff)))
      .orderBy(messages.threadId, messages.seq),
  };
}

async function* entriesFor(
  ctx: Context,
  user: UserRow,
): AsyncGenerator<{ name: string; input: string | ReadableStream }> {
  const data: Record<string, unknown> = {
    account: userSchema.parse(user),
    schools: await linksOf(ctx, user.id),
    ...(await chatsOf(ctx, user.id)),
  };
  for (const [name, column] of Object.entries(ownRows)) {
    data[name] = await ctx.db
      .select()
      .from(column.table as PgTable)
      .where(eq(column, user.id));
  }
  yield {
    name: 'data.json',
    input: JSON.stringify(
      data,
      (key, value: unknown) => (bookkeeping.has(key) ? undefined : value),
      2,
    ),
  };

  const fromSchool = ctx.db
    .select(getTableColumns(files))
    .from(files)
    .innerJoin(schoolLinks, isStudent(files, schoolLinks))
    .where(and(eq(schoolLinks.userId, user.id), isLinked));
  for (const { id, mime, sizeBytes, discardAt } of await ctx.db
    .select()
    .from(files)
    .where(eq(files.ownerId, user.id))
    .unionAll(fromSchool)) {
    if (!discardAt)
      yield {
        name: `files/${id}.${mime.split('/')[1]}`,
        input: await fileStoreOf(ctx).read(id, { start: 0, end: sizeBytes - 1 }),
      };
  }
}

/** A ZIP of the user's records and files, made as it is sent. */
export function exportUser(ctx: Context, user: UserRow): ReadableStream {
  return makeZip(entriesFor(ctx, user));
}
