import { eq, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { messageReport } from '../../contract/api/chat';
import { afterCommit, type Context } from '../context';
import { one } from '../db/rows';
import { messages, threads, type MessageRow } from '../db/schema/chat';
import { files } from '../db/schema/files';
import type { ReportRow } from '../db/schema/reports';
import { discardFiles } from '../files/storage';
import { fileReport } from '../reports';
import { alertStaff, announceChange, audienceOf, emitTo } from './audience';
import { threadOfMember } from './threads';

const CONTEXT = 3;

function isMessage(threadId: string | null, id: string): SQL {
  return sql`(${messages.threadId} = ${threadId} and ${messages.id} = ${id})`;
}

export async function reportMessage(
  ctx: Context,
  userId: string,
  { threadId, id, reason }: z.output<typeof messageReport>,
): Promise<void> {
  await threadOfMember(ctx, threadId, userId);
  await ctx.db.select().from(messages).where(isMessage(threadId, id)).then(one);
  await fileReport(ctx, { userId, kind: 'message', threadId, subjectId: id, reason });
  await announceChange(ctx, userId);
}

/** The reported message, with the few on each side of it. */
export function messagesAround(
  ctx: Context,
  { threadId, subjectId }: ReportRow,
): Promise<MessageRow[]> {
  const seq = ctx.db
    .select({ seq: messages.seq })
    .from(messages)
    .where(isMessage(threadId, subjectId));
  return ctx.db
    .select()
    .from(messages)
    .where(
      sql`${messages.threadId} = ${threadId} and ${messages.seq} between ${seq} - ${CONTEXT} and ${seq} + ${CONTEXT}`,
    )
    .orderBy(messages.seq);
}

export async function removeMessage(
  tx: Context,
  { threadId, subjectId }: ReportRow,
): Promise<MessageRow> {
  const removed = await tx.db
    .update(messages)
    .set({ removed: true })
    .where(isMessage(threadId, subjectId))
    .returning()
    .then(one);
  if (removed.fileKey) await discardFiles(tx, eq(files.id, removed.fileKey));
  const thread = await tx.db
    .select()
    .from(threads)
    .where(eq(threads.id, removed.threadId))
    .then(one);
  const audience = await audienceOf(tx, thread, null);
  afterCommit(tx, () => emitTo(tx, audience, 'threads:changed'));
  await alertStaff(tx, thread);
  return removed;
}
