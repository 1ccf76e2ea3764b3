import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { message, type MessageSend } from '../../contract/api/chat';
import { uuid } from '../../contract/api/fields';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { firstName } from '../../contract/rules/text';
import { MINUTE } from '../../contract/time';
import { afterCommit, inTransaction, type Context } from '../context';
import { countUse } from '../counters';
import { given, one, prepared, preparedInsert } from '../db/rows';
import type { UserRow } from '../db/schema/accounts';
import { messages, threads, type MessageRow, type ThreadRow } from '../db/schema/chat';
import { files, type FileRow } from '../db/schema/files';
import type { StaffRow } from '../db/schema/staff';
import { inspectUpload } from '../files/inspect';
import { keepFiles, storeUpload } from '../files/storage';
import { parseInput } from '../http/errors';
import { newestFirst, pageOf, type Page } from '../http/paging';
import { alertStaff, audienceOf, emitTo } from './audience';
import { lockThreadOfMember, threadOfMember } from './threads';

type Draft = MessageSend & { fileKey?: string };
type Author = Pick<MessageRow, 'senderId' | 'staffId' | 'senderName'>;

const insertMessage = preparedInsert(messages);

const advanceThread = prepared(db =>
  db
    .update(threads)
    .set({
      lastSeq: sql`${given('seq')}`,
      open: sql`${given('open')}`,
      waitingSince: sql`${given('waitingSince')}`,
    })
    .where(eq(threads.id, given('threadId')))
    .prepare('advance_thread'),
);

/** The caller has locked the thread, so numbers commit in order. The message is announced after. */
async function post(
  tx: Context,
  thread: ThreadRow,
  author: Author,
  draft: Draft,
): Promise<MessageRow> {
  const seq = thread.lastSeq + 1;
  const posted = { fileKey: null, ...draft, ...author, seq, sentAt: tx.now(), removed: false };
  if (!(await insertMessage(tx.db, posted))) return sentBefore(tx, author, draft);

  const open = thread.kind !== 'group';
  const waitingSince = open && !author.staffId ? (thread.waitingSince ?? tx.now()) : null;
  await advanceThread(tx.db).execute({ threadId: thread.id, seq, open, waitingSince });
  if (draft.fileKey) await keepFiles(tx, [draft.fileKey]);
  const audience = await audienceOf(tx, thread, author.senderId);
  afterCommit(tx, () => emitTo(tx, audience, 'message:new', message.parse(posted)));
  await alertStaff(tx, thread);
  return posted;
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

export function postAsUser(ctx: Context, user: UserRow, draft: Draft): Promise<MessageRow> {
  const author = { senderId: user.id, staffId: null, senderName: firstName(user.name) };
  return inTransaction(ctx, async tx => {
    if ((await countUse(tx, `messages:${user.id}`, MINUTE)) > limits.messagesPerMinute)
      throw new Failure('too_many_messages');
    return post(tx, await lockThreadOfMember(tx, draft.threadId, user.id), author, draft);
  });
}

/** Tutors see their own threads alone, and other staff the support threads. */
export function isInInboxOf(member: StaffRow): SQL {
  return member.role === 'tutor'
    ? sql`(${threads.kind} = 'tutoring' and ${threads.staffId} = ${member.id})`
    : eq(threads.kind, 'support');
}

export function postAsStaff(ctx: Context, member: StaffRow, draft: Draft): Promise<MessageRow> {
  const author = { senderId: null, staffId: member.id, senderName: firstName(member.name) };
  return inTransaction(ctx, async tx => {
    const thread = await tx.db
      .select()
      .from(threads)
      .where(and(eq(threads.id, draft.threadId), isInInboxOf(member)))
      .for('no key update')
      .then(one);
    return post(tx, thread, author, draft);
  });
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
