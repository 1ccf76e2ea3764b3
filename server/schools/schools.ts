import { eq } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import { Failure } from '../../contract/errors';
import { cleanCode } from '../../contract/rules/text';
import type { Context } from '../context';
import { onDuplicate, one } from '../db/rows';
import { schools, type SchoolRow } from '../db/schema/schools';
import { randomCode } from '../secrets';

export function hashOfSchoolKey(key: string): string {
  return hash('sha256', key);
}

/** The key is shown once. Only its hash is stored. */
function newSchoolKey(): { key: string; keyHash: string } {
  const key = `lsk_${randomBytes(32).toString('base64url')}`;
  return { key, keyHash: hashOfSchoolKey(key) };
}

export async function schoolWithKey(ctx: Context, key: string): Promise<SchoolRow> {
  const [school] = await ctx.db
    .select()
    .from(schools)
    .where(eq(schools.keyHash, hashOfSchoolKey(key)));
  if (!school) throw new Failure('unauthorized');
  return school;
}

export async function schoolWithCode(ctx: Context, typed: string): Promise<SchoolRow> {
  const [school] = await ctx.db
    .select()
    .from(schools)
    .where(eq(schools.code, cleanCode(typed)));
  if (!school) throw new Failure('school_not_found');
  return school;
}

export async function createSchool(
  ctx: Context,
  { name, code, country }: Pick<SchoolRow, 'name' | 'code' | 'country'>,
): Promise<SchoolRow & { key: string }> {
  const { key, keyHash } = newSchoolKey();
  const school = await ctx.db
    .insert(schools)
    .values({ name, code: cleanCode(code) || randomCode(6), country, keyHash })
    .returning()
    .then(one, onDuplicate('school_code_taken'));
  return { ...school, key };
}

export async function rotateSchoolKey(
  ctx: Context,
  id: string,
): Promise<SchoolRow & { key: string }> {
  const { key, keyHash } = newSchoolKey();
  return {
    ...(await ctx.db
      .update(schools)
      .set({ keyHash })
      .where(eq(schools.id, id))
      .returning()
      .then(one)),
    key,
  };
}
