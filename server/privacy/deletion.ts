import { and, eq, isNotNull, lt, ne, notExists, sql } from 'drizzle-orm';
import { DAY } from '../../contract/time';
import { endSessions } from '../accounts/sessions';
import { lockUser, updateUser } from '../accounts/users';
import { leaveGroups } from '../chat/groups';
import { fromNow, inTransaction, type Context } from '../context';
import { sessions, users, type UserRow } from '../db/schema/accounts';
import { isOpenWithdrawal, usedContacts, withdrawals } from '../db/schema/earnings';
import { files } from '../db/schema/files';
import { parentLinks, schoolLinks } from '../db/schema/schools';
import { auditEntries } from '../db/schema/staff';
import { leaveFamily, profilesOf } from '../family/profiles';
import { discardFiles, removeDiscardedFiles } from '../files/storage';
import { endLinks } from '../schools/links';
import { revokeParentLinks } from '../schools/parents';
import { tryEach } from '../tryEach';
import { cancelBookings } from '../tutoring/bookings';

const USED_CONTACT_MEMORY = 730 * DAY;
const PURGE_BATCH = 100;

/** Cuts an account and its family off at once. The purge job then removes what they stored. */
export async function requestDeletion(tx: Context, user: UserRow): Promise<void> {
  const { id } = user;
  await leaveFamily(tx, user);
  await lockUser(tx, id);
  for (const profile of await profilesOf(tx, id)) await requestDeletion(tx, profile);

  await endLinks(tx, eq(schoolLinks.userId, id));
  await revokeParentLinks(tx, eq(parentLinks.parentId, id));
  await cancelBookings(tx, id);
  await leaveGroups(tx, id, sql`true`);
  await endSessions(tx, eq(sessions.userId, id));
  await tx.db
    .update(usedContacts)
    .set({ userId: null, expiresAt: fromNow(tx, USED_CONTACT_MEMORY) })
    .where(eq(usedContacts.userId, id));
  await updateUser(tx, id, {
    phone: null,
    email: null,
    formerPhone: null,
    name: '',
    deletionRequestedAt: tx.now(),
  });
}

/** The user's row goes last and takes the rest with it, so an interrupted purge just starts again. */
async function purgeUser(ctx: Context, id: string): Promise<void> {
  await discardFiles(ctx, eq(files.ownerId, id));
  await removeDiscardedFiles(ctx);
  await forgetInAudit(ctx, id);
  await ctx.db.delete(users).where(eq(users.id, id));
}

async function forgetInAudit(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .update(auditEntries)
    .set({ userId: null, detail: '' })
    .where(eq(auditEntries.userId, userId));
}

/** An open payout keeps its number until it is settled. */
async function forgetSettledPayouts(tx: Context): Promise<void> {
  const ownerless = notExists(tx.db.select().from(users).where(eq(users.id, withdrawals.userId)));
  const forgotten = await tx.db
    .update(withdrawals)
    .set({ msisdn: '', failureReason: null })
    .where(and(ne(withdrawals.msisdn, ''), sql`not (${isOpenWithdrawal})`, ownerless))
    .returning();
  for (const { userId } of forgotten) await forgetInAudit(tx, userId);
}

export async function purgeDeleted(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletionRequestedAt))
    .limit(PURGE_BATCH);
  await tryEach(due, ({ id }) => purgeUser(ctx, id));
  await inTransaction(ctx, forgetSettledPayouts);
  await ctx.db.delete(usedContacts).where(lt(usedContacts.expiresAt, ctx.now()));
}
