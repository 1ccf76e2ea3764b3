import { and, eq, exists, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { message, type MessageSend } from '../../contract/api/chat';
import { uuid } from '../../contract/api/fields';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { firstName } from '../../contract/rules/text';
import { MINUTE } from '../../contract/time';
import { afterCommit, inTransaction, type Context } from '../context';
import { countUse } from '../counters';
import { one } from '../db/rows';
import type { UserRow } from '../db/schema/accounts';
import { members, messages, threads, type MessageRow } from '../db/schema/chat';
import { files, type FileRow } from '../db/schema/files';
import type { StaffRow } from '../db/schema/staff';
import { inspectUpload } from '../files/inspect';
import { keepFiles, storeUpload } from '../files/storage';
import { parseInput } from '../http/errors';
import { newestFirst, pageOf, type Page } from '../http/paging';
import { alertStaff, audienceOf, emitTo } from './audience';
import { isMember, threadOfMember } from './threads';

type Draft = MessageSend & { fileKey?: string };
type Author = Pick<MessageRow, 'senderId' | 'staffId' | 'senderName'>;

/** Numbers a message under its thread's lock, so numbers commit in order. It is announced after. */
function post(ctx: Context, author: Author, mayWrite: SQL, draft: Draft): Promise<MessageRow> {
  return inTransaction(ctx, async tx => {
    const thread = await tx.db
      .select()
      .from(threads)
      .where(and(eq(threads.id, draft.threadId), mayWrite))
      .for('no key update')
      .then(one);
    // The statement above saw the members as they were before it waited for the lock.
    if (author.senderId && thread.kind === 'group')
      await threadOfMember(tx, thread.id, author.senderId);
    const [posted] = await tx.db
      .insert(messages)
      .values({ ...draft, ...author, seq: thread.lastSeq + 1, sentAt: tx.now() })
      .onConflictDoNothing()
      .returning();
    if (!posted) return sentBefore(tx, author, draft);

    const inbox = thread.kind !== 'group' && {
      open: true,
      waitingSince: author.staffId ? null : (thread.waitingSince ?? tx.now()),
    };
    await tx.db
      .update(threads)
      .set({ lastSeq: posted.seq, ...inbox })
      .where(eq(threads.id, thread.id));
    if (draft.fileKey) await keepFiles(tx, [draft.fileKey]);
    const audience = await audienceOf(tx, thread, author.senderId);
    afterCommit(tx, () => emitTo(ctx, audience, 'message:new', message.parse(posted)));
    await alertStaff(tx, thread);
    return posted;
  });
}

async function sentBefore(
  tx: Context,
  author: Author,
  { threadId, id, body }: Draft,
): Promise<MessageRow> {
  const earlier = await tx.db
    .select()
    .from(messages)
    .where(and(eq(messages.threadId, threadId), eq(messages.id, id)))
    .then(one);
  if (earlier.senderId !== author.senderId || earlier.body !== body)
    throw new Failure('request_id_taken');
  return earlier;
}

export async function postAsUser(ctx: Context, user: UserRow, draft: Draft): Promise<MessageRow> {
  if ((await countUse(ctx, `messages:${user.id}`, MINUTE)) > limits.messagesPerMinute)
    throw new Failure('too_many_messages');
  const belongs = exists(ctx.db.select().from(members).where(isMember(draft.threadId, user.id)));
  return post(
    ctx,
    { senderId: user.id, staffId: null, senderName: firstName(user.name) },
    belongs,
    draft,
  );
}

/** Tutors see their own threads alone, and other staff the support threads. */
export function isInInboxOf(member: StaffRow): SQL {
  return member.role === 'tutor'
    ? sql`(${threads.kind} = 'tutoring' and ${threads.staffId} = ${member.id})`
    : eq(threads.kind, 'support');
}

export function postAsStaff(ctx: Context, member: StaffRow, draft: Draft): Promise<MessageRow> {
  return post(
    ctx,
    { senderId: null, staffId: member.id, senderName: firstName(member.name) },
    isInInboxOf(member),
    draft,
  );
}

export async function postPhoto(
  ctx: Context,
  user: UserRow,
  threadId: string,
  { id, file }: { id: string; file: File },
): Promise<MessageRow> {
  if ((await threadOfMember(ctx, threadId, user.id)).kind === 'group')
    throw new Failure('forbidden');
  const photo = await inspectUpload(file);
  if (!photo.mime.startsWith('image/')) throw new Failure('photo_expected');
  const stored = await storeUpload(ctx, { ownerId: user.id }, photo);
  return postAsUser(ctx, user, { threadId, id, body: '', fileKey: stored.id });
}

/** With `after`, the next cursor is the next value for `after`. */
export async function readMessages(
  ctx: Context,
  threadId: string,
  visible: SQL | undefined,
  { cursor, after }: { cursor?: number; after?: number },
): Promise<Page<MessageRow>> {
  const where = and(eq(messages.threadId, threadId), visible);
  const query = ctx.db.select().from(messages).$dynamic();
  if (after !== undefined) {
    const missed = await query
      .where(and(where, sql`${messages.seq} > ${after}::bigint`))
      .orderBy(messages.seq)
      .limit(limits.pageSize + 1);
    return pageOf(missed, limits.pageSize, last => last.seq);
  }
  const { items, nextCursor } = await newestFirst(query, {
    where,
    by: messages.seq,
    numberOf: row => row.seq,
    cursor,
  });
  return { items: items.reverse(), nextCursor };
}

export function photoIn(ctx: Context, threadId: string, fileKey: string): Promise<FileRow> {
  return ctx.db
    .select(getTableColumns(files))
    .from(messages)
    .innerJoin(files, eq(files.id, messages.fileKey))
    .where(
      and(
        eq(messages.threadId, threadId),
        eq(files.id, parseInput(uuid, fileKey)),
        isNull(files.discardAt),
      ),
    )
    .then(one);
}
