import { and, eq, sql } from 'drizzle-orm';
import type { ReportKind } from '../contract/reports';
import type { Context } from './context';
import { one } from './db/rows';
import { reports, type ReportRow } from './db/schema/reports';
import { SHORT_PAGE } from './http/paging';

/** Reporting the same thing again reopens the report. */
export async function fileReport(
  ctx: Context,
  report: Omit<typeof reports.$inferInsert, 'createdAt'>,
): Promise<void> {
  const { userId, threadId, subjectId } = reports;
  await ctx.db
    .insert(reports)
    .values({ ...report, createdAt: ctx.now() })
    .onConflictDoUpdate({
      target: [userId, threadId, subjectId],
      set: { ...report, resolved: false },
    });
}

export function openReports(ctx: Context, kind: ReportKind): Promise<ReportRow[]> {
  return ctx.db
    .select()
    .from(reports)
    .where(and(eq(reports.kind, kind), sql`not ${reports.resolved}`))
    .orderBy(reports.createdAt)
    .limit(SHORT_PAGE);
}

export function resolveReport(ctx: Context, id: string): Promise<ReportRow> {
  return ctx.db
    .update(reports)
    .set({ resolved: true })
    .where(eq(reports.id, id))
    .returning()
    .then(one);
}
