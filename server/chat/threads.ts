import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { ThreadView } from '../../contract/api/chat';
import { sum } from '../../contract/rules/numbers';
import { inTransaction, type Context } from '../context';
import { one } from '../db/rows';
import { members, messages, threads, type ThreadRow } from '../db/schema/chat';

const MOST_UNREAD = 99;
const PREVIEW_LENGTH = 100;

/** Not removed by staff, nor reported by the reader, nor from someone they blocked. */
export function isVisibleTo(userId: string): SQL {
  return sql`(not messages.removed
    and not exists (select from reports where reports.user_id = ${userId} and reports.thread_id = messages.thread_id and subject_id = messages.id)
    and not exists (select from blocks where blocks.user_id = ${userId} and blocked_id = messages.sender_id))`;
}

function unreadBy(userId: string): SQL<number> {
  return sql`(select count(*)::int from (
    select from messages
    where messages.thread_id = thread_members.thread_id and seq > read_seq
      and sender_id is distinct from ${userId} and ${isVisibleTo(userId)}
    limit ${MOST_UNREAD}) as unread)`;
}

export function isMember(threadId: string, userId: string): SQL | undefined {
  return and(eq(members.threadId, threadId), eq(members.userId, userId));
}

/** To anyone else, the thread doesn't exist. */
export function threadOfMember(ctx: Context, threadId: string, userId: string): Promise<ThreadRow> {
  return ctx.db
    .select(getTableColumns(threads))
    .from(threads)
    .innerJoin(members, eq(members.threadId, threads.id))
    .where(isMember(threadId, userId))
    .then(one);
}

/** Creates a thread with its owner in it, unless it already exists. */
export function openThread(
  ctx: Context,
  fields: typeof threads.$inferInsert & { ownerId: string },
): Promise<ThreadRow[]> {
  return inTransaction(ctx, async tx => {
    const created = await tx.db.insert(threads).values(fields).onConflictDoNothing().returning();
    for (const { id } of created)
      await tx.db.insert(members).values({ threadId: id, userId: fields.ownerId });
    return created;
  });
}

export async function threadsOf(ctx: Context, userId: string): Promise<ThreadView[]> {
  const last = ctx.db
    .select({
      body: sql<string>`left(${messages.body}, ${PREVIEW_LENGTH})`.as('body'),
      senderId: messages.senderId,
      sentAt: messages.sentAt,
    })
    .from(messages)
    .where(and(eq(messages.threadId, threads.id), isVisibleTo(userId)))
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('last');
  const rows = await ctx.db
    .select({
      id: threads.id,
      kind: threads.kind,
      title: threads.title,
      unread: unreadBy(userId),
      body: last.body,
      senderId: last.senderId,
      sentAt: last.sentAt,
    })
    .from(members)
    .innerJoin(threads, eq(threads.id, members.threadId))
    .leftJoinLateral(last, sql`true`)
    .where(eq(members.userId, userId))
    .orderBy(desc(last.sentAt));

  if (rows.some(({ kind }) => kind === 'support')) {
    return rows.map(({ body, senderId, sentAt, ...thread }) => ({
      ...thread,
      lastMessage: sentAt && { body, senderId, sentAt },
    }));
  }
  await openThread(ctx, { kind: 'support', ownerId: userId });
  return threadsOf(ctx, userId);
}

export async function unreadCount(ctx: Context, userId: string): Promise<number> {
  const rows = await ctx.db
    .select({ unread: unreadBy(userId) })
    .from(members)
    .where(eq(members.userId, userId));
  return sum(rows.map(row => row.unread));
}

export async function markRead(
  ctx: Context,
  userId: string,
  threadId: string,
  seq: number,
): Promise<void> {
  await ctx.db
    .update(members)
    .set({
      readSeq: sql`greatest(read_seq, least(${seq}, (select last_seq from threads where id = ${threadId})))`,
    })
    .where(isMember(threadId, userId));
}
