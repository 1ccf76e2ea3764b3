import { and, eq, inArray, not, notExists, sql, type SQL } from 'drizzle-orm';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { cleanCode, firstName } from '../../contract/rules/text';
import { lockUser } from '../accounts/users';
import { inTransaction, type Context } from '../context';
import { one } from '../db/rows';
import { users } from '../db/schema/accounts';
import { members, threads, type ThreadRow } from '../db/schema/chat';
import { reports } from '../db/schema/reports';
import { schoolLinks, schools } from '../db/schema/schools';
import { isLinked } from '../schools/student';
import { randomCode } from '../secrets';
import { announceChange } from './audience';
import { isMember, openThread, threadOfMember } from './threads';

const newGroupCode = (): string => randomCode(8);

async function checkRoomForGroup(ctx: Context, userId: string): Promise<void> {
  if ((await ctx.db.$count(members, eq(members.userId, userId))) >= limits.threadsPerUser)
    throw new Failure('too_many_groups', { limit: limits.threadsPerUser });
}

/** Locks come in one order: the user, their school link, then groups by id. */
function lockGroup(tx: Context, which: SQL): Promise<ThreadRow[]> {
  return tx.db
    .select()
    .from(threads)
    .where(and(which, eq(threads.kind, 'group')))
    .orderBy(threads.id)
    .for('no key update');
}

export function createGroup(ctx: Context, ownerId: string, title: string): Promise<ThreadRow> {
  return inTransaction(ctx, async tx => {
    await lockUser(tx, ownerId);
    await checkRoomForGroup(tx, ownerId);
    return openThread(tx, { kind: 'group', ownerId, title, code: newGroupCode() }).then(one);
  });
}

async function admit(tx: Context, group: ThreadRow, userId: string): Promise<ThreadRow> {
  if (await tx.db.$count(members, isMember(group.id, userId))) return group;
  await checkRoomForGroup(tx, userId);
  if ((await tx.db.$count(members, eq(members.threadId, group.id))) >= limits.groupMembers)
    throw new Failure('group_full', { limit: limits.groupMembers });
  await tx.db.insert(members).values({ threadId: group.id, userId, readSeq: group.lastSeq });
  return group;
}

export async function joinByCode(
  tx: Context,
  userId: string,
  typedCode: string,
): Promise<ThreadRow> {
  await lockUser(tx, userId);
  const [group] = await lockGroup(tx, eq(threads.code, cleanCode(typedCode)));
  if (!group) throw new Failure('group_not_found');
  return admit(tx, group, userId);
}

function confirmedSchools(
  ctx: Context,
  userId: string,
  ...conditions: SQL[]
): Promise<{ id: string; name: string }[]> {
  return ctx.db
    .select({ id: schools.id, name: schools.name })
    .from(schoolLinks)
    .innerJoin(schools, eq(schools.id, schoolLinks.schoolId))
    .where(and(eq(schoolLinks.userId, userId), isLinked, ...conditions));
}

export function schoolGroupsOnOffer(
  ctx: Context,
  userId: string,
): ReturnType<typeof confirmedSchools> {
  const joined = ctx.db
    .select()
    .from(threads)
    .innerJoin(members, eq(members.threadId, threads.id))
    .where(and(eq(threads.schoolId, schools.id), eq(members.userId, userId)));
  return confirmedSchools(ctx, userId, notExists(joined));
}

export async function joinSchoolGroup(
  tx: Context,
  userId: string,
  schoolId: string,
): Promise<ThreadRow> {
  await lockUser(tx, userId);
  // A link that ends meanwhile either stops this, or waits and takes the new member with it.
  await tx.db
    .select()
    .from(schoolLinks)
    .where(and(eq(schoolLinks.userId, userId), eq(schoolLinks.schoolId, schoolId)))
    .for('share');
  const { name } = await confirmedSchools(tx, userId, eq(schools.id, schoolId)).then(one);
  await tx.db
    .insert(threads)
    .values({ kind: 'group', title: name, schoolId })
    .onConflictDoNothing();
  return admit(tx, await lockGroup(tx, eq(threads.schoolId, schoolId)).then(one), userId);
}

export function membersOf(ctx: Context, threadId: string): Promise<{ id: string; name: string }[]> {
  return ctx.db
    .select({ id: users.id, name: users.name })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(eq(members.threadId, threadId))
    .orderBy(members.number)
    .then(byFirstName);
}

export function byFirstName(people: { id: string; name: string }[]): typeof people {
  return people.map(({ id, name }) => ({ id, name: firstName(name) }));
}

/** With a report waiting, it is only shut: emptying a group must not erase the evidence. */
async function endGroup(tx: Context, id: string): Promise<void> {
  if (await tx.db.$count(reports, and(eq(reports.threadId, id), not(reports.resolved))))
    await tx.db.update(threads).set({ ownerId: null, code: null }).where(eq(threads.id, id));
  else await tx.db.delete(threads).where(eq(threads.id, id));
}

/** A group passes to its oldest member when its creator leaves, and ends with its last one. */
export async function leaveGroups(tx: Context, userId: string, which: SQL): Promise<void> {
  const joined = inArray(
    threads.id,
    tx.db.select({ id: members.threadId }).from(members).where(eq(members.userId, userId)),
  );
  for (const group of await lockGroup(tx, sql`${and(which, joined)}`)) {
    await tx.db.delete(members).where(isMember(group.id, userId));
    const [heir] = await membersOf(tx, group.id);
    if (!heir) await endGroup(tx, group.id);
    else if (group.ownerId === userId)
      await tx.db.update(threads).set({ ownerId: heir.id }).where(eq(threads.id, group.id));
  }
  await announceChange(tx, userId);
}

export async function renewGroupCode(ctx: Context, creatorId: string, id: string): Promise<void> {
  await ctx.db
    .update(threads)
    .set({ code: newGroupCode() })
    .where(and(eq(threads.id, id), eq(threads.kind, 'group'), eq(threads.ownerId, creatorId)))
    .returning()
    .then(one);
}

export async function removeMember(
  tx: Context,
  callerId: string,
  id: string,
  userId: string,
): Promise<void> {
  await threadOfMember(tx, id, callerId);
  // This checks that the caller is the creator, and keeps the member from coming straight back.
  if (userId !== callerId) await renewGroupCode(tx, callerId, id);
  await leaveGroups(tx, userId, eq(threads.id, id));
}
