import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import { endSessions } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import { leaveGroups } from '../chat/groups';
import type { Context } from '../context';
import { sessions, users, type UserRow } from '../db/schema/accounts';
import { members, threads } from '../db/schema/chat';
import { parentLinks, schoolLinks } from '../db/schema/schools';
import { leaveFamily, profilesOf } from '../family/profiles';
import { revokeParentLinks } from '../schools/parents';
import { isStudent } from '../schools/student';
import { cancelBookings } from '../tutoring/bookings';

async function endAllLinks(tx: Context, ids: string[]): Promise<void> {
  const ended = await tx.db.delete(schoolLinks).where(inArray(schoolLinks.userId, ids)).returning();
  const asChild = ended
    .filter(({ status }) => status === 'linked')
    .map(link => isStudent(parentLinks, link));
  await revokeParentLinks(tx, sql`${or(inArray(parentLinks.parentId, ids), ...asChild)}`);
}

async function leaveAllGroups(tx: Context, ids: string[]): Promise<void> {
  const places = await tx.db
    .select()
    .from(members)
    .where(inArray(members.userId, ids))
    .orderBy(members.threadId);
  for (const { userId, threadId } of places)
    await leaveGroups(tx, userId, eq(threads.id, threadId));
}

/**
 * Cuts an account and its family off at once. The purge job then removes what they stored.
 * Each step covers the whole family, so that locks keep their order: users, links, groups by id.
 */
export async function requestDeletion(tx: Context, user: UserRow): Promise<void> {
  await leaveFamily(tx, user);
  const ids = [(await lockUser(tx, user.id)).id];
  for (const { id } of await profilesOf(tx, user.id)) ids.push((await lockUser(tx, id)).id);

  await endAllLinks(tx, ids);
  await leaveAllGroups(tx, ids);
  for (const id of ids) await cancelBookings(tx, id);
  await endSessions(tx, inArray(sessions.userId, ids));
  await tx.db
    .update(users)
    .set({ phone: null, email: null, formerPhone: null, name: '', deletionRequestedAt: tx.now() })
    .where(inArray(users.id, ids));
}

export async function deletedAmong(ctx: Context, ids: string[]): Promise<string[]> {
  const living = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, ids), isNull(users.deletionRequestedAt)));
  return ids.filter(id => !living.some(user => user.id === id));
}
