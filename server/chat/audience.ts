import { and, eq, isNull, ne, notExists, or } from 'drizzle-orm';
import type { Server } from 'socket.io';
import type { ServerEvents } from '../../contract/api/chat';
import { afterCommit, type Context } from '../context';
import { given, prepared } from '../db/rows';
import { sessions, users } from '../db/schema/accounts';
import { blocks, members, type ThreadRow } from '../db/schema/chat';
import { staff } from '../db/schema/staff';
import { staffRoom } from '../live';

const listeningPhones = prepared(db => {
  const blocksOfSender = db
    .select()
    .from(blocks)
    .where(and(eq(blocks.userId, members.userId), eq(blocks.blockedId, given('senderId'))));
  const pastPin = or(isNull(users.pinId), eq(users.pinId, sessions.pinId));
  return db
    .select({ id: sessions.id })
    .from(members)
    .innerJoin(sessions, eq(sessions.userId, members.userId))
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.threadId, given('threadId')), pastPin, notExists(blocksOfSender)))
    .prepare('listening_phones');
});

/** The rooms of the phones that may hear a message in this thread right now. */
export async function audienceOf(
  ctx: Context,
  thread: ThreadRow,
  senderId: string | null,
): Promise<string[]> {
  const phones = await listeningPhones(ctx.db).execute({ threadId: thread.id, senderId });
  return phones.map(({ id }) => id);
}

/** Has the consoles that show this thread draw it again. No text goes, as a socket outlives its cookie. */
export async function alertStaff(ctx: Context, thread: ThreadRow): Promise<void> {
  const onDuty =
    thread.kind === 'support'
      ? ne(staff.role, 'tutor')
      : thread.staffId && eq(staff.id, thread.staffId);
  if (!onDuty) return;
  const desks = await ctx.db
    .select()
    .from(staff)
    .where(and(onDuty, eq(staff.active, true)));
  afterCommit(ctx, () => emitTo(ctx, desks.map(staffRoom), 'threads:changed'));
}

export function emitTo<Event extends keyof ServerEvents>(
  ctx: Context,
  rooms: string[],
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
): void {
  // Socket.IO takes an empty list of rooms to mean everyone.
  if (rooms.length > 0) (ctx.live as Server).to(rooms).emit(event, ...payload);
}

/** Has all of a user's phones read their threads again. */
export async function announceChange(ctx: Context, userId: string): Promise<void> {
  const phones = await ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, userId));
  afterCommit(ctx, () =>
    emitTo(
      ctx,
      phones.map(({ id }) => id),
      'threads:changed',
    ),
  );
}
