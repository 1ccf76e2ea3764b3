import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { ReportKind, ReportReason } from '../../../contract/reports';
import { ownedByUser } from './accounts';
import { threads } from './chat';
import { instant } from './columns';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    kind: text().$type<ReportKind>().notNull(),
    /** The id of the message, the coach's answer, the lesson or the question. */
    subjectId: text().notNull(),
    threadId: uuid().references(() => threads.id, { onDelete: 'cascade' }),
    reason: text().$type<ReportReason>().notNull(),
    note: text().notNull().default(''),
    resolved: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    unique('one_report_per_subject')
      .on(table.userId, table.threadId, table.subjectId)
      .nullsNotDistinct(),
    index()
      .on(table.kind, table.createdAt)
      .where(sql`not resolved`),
    index().on(table.threadId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
