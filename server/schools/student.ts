import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { parentLinks, schoolLinks } from '../db/schema/schools';

export interface Student {
  schoolId: string;
  studentNumber: string;
}

type StudentColumns = Record<keyof Student, PgColumn>;

export function isStudent(
  table: StudentColumns,
  { schoolId, studentNumber }: Student | StudentColumns,
): SQL {
  return sql`(${table.schoolId} = ${schoolId} and ${table.studentNumber} = ${studentNumber})`;
}

export const isLinked = eq(schoolLinks.status, 'linked');
export const isActiveParent = eq(parentLinks.status, 'active');

export async function isThePupil(ctx: Context, userId: string, student: Student): Promise<boolean> {
  return (
    (await ctx.db.$count(
      schoolLinks,
      and(isStudent(schoolLinks, student), isLinked, eq(schoolLinks.userId, userId)),
    )) > 0
  );
}

async function isTheParent(ctx: Context, userId: string, student: Student): Promise<boolean> {
  return (
    (await ctx.db.$count(
      parentLinks,
      and(isStudent(parentLinks, student), isActiveParent, eq(parentLinks.parentId, userId)),
    )) > 0
  );
}

export async function maySeeStudent(
  ctx: Context,
  userId: string,
  student: Student,
): Promise<boolean> {
  return (await isThePupil(ctx, userId, student)) || isTheParent(ctx, userId, student);
}
