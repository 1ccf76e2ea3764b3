import { makeZip } from 'client-zip';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { user as userSchema } from '../../contract/api/accounts';
import type { Context } from '../context';
import type { UserRow } from '../db/schema/accounts';
import { coachExchanges } from '../db/schema/ai';
import { blocks, messages } from '../db/schema/chat';
import { creditTxns } from '../db/schema/credits';
import { earningTxns, referrals, withdrawals } from '../db/schema/earnings';
import { documents, files } from '../db/schema/files';
import { reports } from '../db/schema/reports';
import { schoolLinks } from '../db/schema/schools';
import { slots } from '../db/schema/tutoring';
import { fileStoreOf } from '../files/storage';
import { linksOf } from '../schools/links';
import { isLinked, isStudent } from '../schools/student';
import { syncedTables } from '../sync/pull';

/** The column by which each table's rows are the user's own. */
const ownRows: Record<string, PgColumn> = {
  ...Object.fromEntries(Object.entries(syncedTables).map(([name, table]) => [name, table.userId])),
  credits: creditTxns.userId,
  earnings: earningTxns.userId,
  withdrawals: withdrawals.userId,
  referrals: referrals.referrerId,
  messages: messages.senderId,
  coach: coachExchanges.userId,
  bookings: slots.bookedBy,
  reports: reports.userId,
  blocks: blocks.userId,
  documents: documents.userId,
};

const bookkeeping = new Set([
  'seq',
  'editTimes',
  'number',
  'requestId',
  'approvedBy',
  'digest',
  'discardAt',
]);

async function* entriesFor(
  ctx: Context,
  user: UserRow,
): AsyncGenerator<{ name: string; input: string | ReadableStream }> {
  const data: Record<string, unknown> = {
    account: userSchema.parse(user),
    schools: await linksOf(ctx, user.id),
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
