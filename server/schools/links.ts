import { and, desc, eq, getTableColumns, not, type SQL } from 'drizzle-orm';
import type { SchoolLinkView } from '../../contract/api/school';
import { Failure } from '../../contract/errors';
import { cleanCode } from '../../contract/rules/text';
import { lockUser } from '../accounts/users';
import { leaveGroups } from '../chat/groups';
import { inTransaction, type Context } from '../context';
import { onDuplicate, one } from '../db/rows';
import { threads } from '../db/schema/chat';
import { parentLinks, schoolLinks, schools, type SchoolRow } from '../db/schema/schools';
import { randomCode } from '../secrets';
import { parentsOf, revokeParentLinks } from './parents';
import { recordsOf } from './records';
import { isLinked, isStudent, type Student } from './student';

export async function linksOf(ctx: Context, userId: string): Promise<SchoolLinkView[]> {
  const links = await ctx.db
    .select({ ...getTableColumns(schoolLinks), schoolName: schools.name, schoolCode: schools.code })
    .from(schoolLinks)
    .innerJoin(schools, eq(schools.id, schoolLinks.schoolId))
    .where(eq(schoolLinks.userId, userId))
    .orderBy(desc(schoolLinks.createdAt));
  return Promise.all(
    links.map(async link =>
      link.status === 'linked'
        ? { ...link, records: await recordsOf(ctx, link), parents: await parentsOf(ctx, link) }
        : link,
    ),
  );
}

/** Any student number is accepted: a pending link reveals nothing and blocks nobody. */
export async function requestLink(
  ctx: Context,
  userId: string,
  school: SchoolRow,
  studentNumber: string,
): Promise<SchoolLinkView> {
  const request = {
    studentNumber,
    status: 'pending',
    rejectionReason: null,
    createdAt: ctx.now(),
  } as const;
  const link = await inTransaction(ctx, async tx => {
    await lockUser(tx, userId);
    const mine = and(eq(schoolLinks.userId, userId), eq(schoolLinks.schoolId, school.id));
    const [earlier] = await tx.db.select().from(schoolLinks).where(mine).for('update');
    if (earlier?.studentNumber === studentNumber && earlier.status !== 'rejected') return earlier;
    if (earlier?.status === 'linked') throw new Failure('already_linked');
    // A changed request gets a new id and code, so the school can't confirm a number it never saw.
    await tx.db.delete(schoolLinks).where(mine);
    return tx.db
      .insert(schoolLinks)
      .values({ ...request, userId, schoolId: school.id, claimCode: randomCode(5) })
      .returning()
      .then(one);
  });
  return { ...link, schoolName: school.name, schoolCode: school.code };
}

export async function confirmLink(
  ctx: Context,
  schoolId: string,
  id: string,
  typedCode: string,
): Promise<void> {
  const which = and(eq(schoolLinks.id, id), eq(schoolLinks.schoolId, schoolId));
  const link = await ctx.db.select().from(schoolLinks).where(which).then(one);
  if (link.claimCode !== cleanCode(typedCode)) throw new Failure('claim_code_wrong');
  await ctx.db
    .update(schoolLinks)
    .set({ status: 'linked', rejectionReason: null, linkedAt: link.linkedAt ?? ctx.now() })
    .where(which)
    .returning()
    .then(one, onDuplicate('student_number_taken'));
}

export async function rejectLink(
  ctx: Context,
  schoolId: string,
  id: string,
  rejectionReason?: string,
): Promise<void> {
  await ctx.db
    .update(schoolLinks)
    .set({ status: 'rejected', rejectionReason })
    .where(and(eq(schoolLinks.id, id), eq(schoolLinks.schoolId, schoolId), not(isLinked)))
    .returning()
    .then(one);
}

/** Whoever a confirmed link let in leaves with it. Gives the links that were ended. */
export async function endLinks(tx: Context, ...which: [SQL, ...SQL[]]): Promise<Student[]> {
  const ended = await tx.db
    .delete(schoolLinks)
    .where(and(...which))
    .returning();
  for (const link of ended.filter(({ status }) => status === 'linked')) {
    await revokeParentLinks(tx, isStudent(parentLinks, link));
    await leaveGroups(tx, link.userId, eq(threads.schoolId, link.schoolId));
  }
  return ended;
}
