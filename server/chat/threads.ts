import { and, desc, eq, getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { ThreadView } from '../../contract/api/chat';
import { sum } from '../../contract/rules/numbers';
import { inTransaction, type Context } from '../context';
import { given, one, prepared } from '../db/rows';
import { members, messages, threads, type ThreadRow } from '../db/schema/chat';

const MOST_UNREAD = 99;
const PREVIEW_LENGTH = 100;
const reader = given('userId');

/** Not removed by staff, nor reported by the reader, nor from someone they blocked. */
export function isVisibleTo(userId: string | Placeholder): SQL {
  return sql`(not messages.removed
    and not exists (select from reports where reports.user_id = ${userId} and reports.thread_id = messages.thread_id and subject_id = messages.id)
    and not exists (select from blocks where blocks.user_id = ${userId} and blocked_id = messages.sender_id))`;
}

const unread = sql<number>`(select count(*)::int from (
  select from messages
  where messages.thread_id = thread_members.thread_id and seq > read_seq
    and sender_id is distinct from ${reader} and ${isVisibleTo(reader)}
  limit ${MOST_UNREAD}) as unread)`;

export function isMember(
  threadId: string | Placeholder,
  userId: string | Placeholder,
): SQL | undefined {
  return and(eq(members.threadId, threadId), eq(members.userId, userId));
}

const joinedThread = prepared(db => {
  const select = db
    .select(getTableColumns(threads))
    .from(threads)
    .innerJoin(members, eq(members.threadId, threads.id))
    .where(isMember(given('threadId'), reader));
  return {
    read: select.prepare('joined_thread'),
    lock: select.for('no key update', { of: threads }).prepare('locked_thread'),
  };
});

/** To anyone else, the thread doesn't exist. */
export function threadOfMember(ctx: Context, threadId: string, userId: string): Promise<ThreadRow> {
  return joinedThread(ctx.db).read.execute({ threadId, userId }).then(one);
}

export async function lockThreadOfMember(
  tx: Context,
  threadId: string,
  userId: string,
): Promise<ThreadRow> {
  const thread = await joinedThread(tx.db).lock.execute({ threadId, userId }).then(one);
  // That statement saw a group's members as they were before it waited for the lock.
  return thread.kind === 'group' ? threadOfMember(tx, threadId, userId) : thread;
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

const threadList = prepared(db => {
  const last = db
    .select({
      body: sql<string>`left(${messages.body}, ${PREVIEW_LENGTH})`.as('body'),
      senderId: messages.senderId,
      sentAt: messages.sentAt,
    })
    .from(messages)
    .where(and(eq(messages.threadId, threads.id), isVisibleTo(reader)))
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('last');
  return db
    .select({
      id: threads.id,
      kind: threads.kind,
      title: threads.title,
      unread,
      body: last.body,
      senderId: last.senderId,
      sentAt: last.sentAt,
    })
    .from(members)
    .innerJoin(threads, eq(threads.id, members.threadId))
    .leftJoinLateral(last, sql`true`)
    .where(eq(members.userId, reader))
    .orderBy(desc(last.sentAt))
    .prepare('thread_list');
});

export async function threadsOf(ctx: Context, userId: string): Promise<ThreadView[]> {
  const rows = await threadList(ctx.db).execute({ userId });
  if (rows.some(({ kind }) => kind === 'support')) {
    return rows.map(({ body, senderId, sentAt, ...thread }) => ({
      ...thread,
      lastMessage: sentAt && { body, senderId, sentAt },
    }));
  }
  await openThread(ctx, { kind: 'support', ownerId: userId });
  return threadsOf(ctx, userId);
}

const unreadByThread = prepared(db =>
  db.select({ unread }).from(members).where(eq(members.userId, reader)).prepare('unread_by_thread'),
);

export async function unreadCount(ctx: Context, userId: string): Promise<number> {
  const rows = await unreadByThread(ctx.db).execute({ userId });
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
