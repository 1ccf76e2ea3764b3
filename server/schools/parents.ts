import { and, eq, type SQL } from 'drizzle-orm';
import type { LinkedChildView } from '../../contract/api/school';
import { Failure } from '../../contract/errors';
import { cleanCode } from '../../contract/rules/text';
import { DAY } from '../../contract/time';
import { lockUser } from '../accounts/users';
import { fromNow, type Context } from '../context';
import { one } from '../db/rows';
import { users } from '../db/schema/accounts';
import { parentLinks, schoolLinks, schools } from '../db/schema/schools';
import { keyedHash, randomCode } from '../secrets';
import { recordsOf } from './records';
import { schoolWithCode } from './schools';
import {
  isActiveParent,
  isLinked,
  isStudent,
  isThePupil,
  maySeeStudent,
  type Student,
} from './student';

const CODE_LIFETIME = 7 * DAY;

export async function issueChildLinkCode(
  ctx: Context,
  { schoolId, studentNumber }: Student,
): Promise<{ code: string; expiresAt: Date }> {
  const code = randomCode(8);
  await ctx.db.insert(parentLinks).values({
    schoolId,
    studentNumber,
    status: 'pending',
    codeHash: keyedHash(ctx, 'child link', code),
    createdAt: ctx.now(),
  });
  return { code, expiresAt: fromNow(ctx, CODE_LIFETIME) };
}

export async function addChild(
  tx: Context,
  parentId: string,
  schoolCode: string,
  typedCode: string,
): Promise<{ id: string }> {
  await lockUser(tx, parentId);
  const school = await schoolWithCode(tx, schoolCode);
  const [link] = await tx.db
    .select()
    .from(parentLinks)
    .where(
      and(
        eq(parentLinks.schoolId, school.id),
        eq(parentLinks.codeHash, keyedHash(tx, 'child link', cleanCode(typedCode))),
      ),
    )
    .for('update');
  if (!link) throw new Failure('child_code_wrong');
  if (link.status === 'active' && link.parentId === parentId) return link;
  if (link.status !== 'pending') throw new Failure('child_code_used');
  if (link.createdAt <= fromNow(tx, -CODE_LIFETIME)) throw new Failure('child_code_expired');
  if (await maySeeStudent(tx, parentId, link)) throw new Failure('already_following');
  await tx.db
    .update(parentLinks)
    .set({ status: 'active', parentId })
    .where(eq(parentLinks.id, link.id));
  return link;
}

export async function childrenOf(ctx: Context, parentId: string): Promise<LinkedChildView[]> {
  const children = await ctx.db
    .select({ link: parentLinks, schoolName: schools.name, accountName: users.name })
    .from(parentLinks)
    .innerJoin(schools, eq(schools.id, parentLinks.schoolId))
    .leftJoin(schoolLinks, and(isStudent(schoolLinks, parentLinks), isLinked))
    .leftJoin(users, eq(users.id, schoolLinks.userId))
    .where(and(eq(parentLinks.parentId, parentId), isActiveParent))
    .orderBy(parentLinks.number);
  return Promise.all(
    children.map(async ({ link, schoolName, accountName }) => {
      const records = await recordsOf(ctx, link);
      return {
        id: link.id,
        name: records.card?.name ?? accountName ?? link.studentNumber,
        schoolName,
        records,
      };
    }),
  );
}

export function parentsOf(ctx: Context, student: Student): Promise<{ id: string; name: string }[]> {
  return ctx.db
    .select({ id: parentLinks.id, name: users.name })
    .from(parentLinks)
    .innerJoin(users, eq(users.id, parentLinks.parentId))
    .where(and(isStudent(parentLinks, student), isActiveParent));
}

/** The child's unused codes go first, since a spare one would let the parent back in. */
export async function revokeParentLinks(
  ctx: Context,
  ...which: [SQL, ...SQL[]]
): Promise<Student[]> {
  const leaving = await ctx.db
    .select()
    .from(parentLinks)
    .where(and(...which, isActiveParent));
  for (const link of leaving)
    await markRevoked(ctx, isStudent(parentLinks, link), eq(parentLinks.status, 'pending'));
  return markRevoked(ctx, ...which);
}

function markRevoked(ctx: Context, ...which: [SQL, ...SQL[]]): Promise<Student[]> {
  return ctx.db
    .update(parentLinks)
    .set({ status: 'revoked' })
    .where(and(...which))
    .returning();
}

export async function revokeAsFamily(ctx: Context, userId: string, id: string): Promise<void> {
  const link = await ctx.db.select().from(parentLinks).where(eq(parentLinks.id, id)).then(one);
  if (link.parentId !== userId && !(await isThePupil(ctx, userId, link)))
    throw new Failure('not_found');
  await revokeParentLinks(ctx, eq(parentLinks.id, id));
}
