import { sql } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { documentKinds } from '../../../contract/api/files';
import { attendanceStatuses, linkStatuses, type SubjectMark } from '../../../contract/api/school';
import { ownedByUser, users } from './accounts';
import { instant, serialNumber } from './columns';

export const schools = pgTable('schools', {
  id: uuid().primaryKey().defaultRandom(),
  number: serialNumber(),
  name: text().notNull(),
  code: text().notNull().unique(),
  country: text().notNull(),
  keyHash: text().notNull().unique(),
});

export type SchoolRow = typeof schools.$inferSelect;

/** A school's records name a pupil by number, never by account. */
const student = {
  schoolId: uuid()
    .notNull()
    .references(() => schools.id),
  studentNumber: text().notNull(),
};

const link = {
  id: uuid().primaryKey().defaultRandom(),
  number: serialNumber(),
  ...student,
  createdAt: instant().notNull(),
};

export const schoolLinks = pgTable(
  'school_links',
  {
    ...link,
    ...ownedByUser,
    status: text({ enum: linkStatuses }).notNull(),
    claimCode: text().notNull(),
    rejectionReason: text(),
    linkedAt: instant(),
  },
  table => [
    unique('one_link_per_school').on(table.userId, table.schoolId),
    uniqueIndex('one_account_per_student')
      .on(table.schoolId, table.studentNumber)
      .where(sql`status = 'linked'`),
    index().on(table.schoolId, table.number),
  ],
);

export const parentLinks = pgTable(
  'parent_links',
  {
    ...link,
    parentId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    status: text({ enum: ['pending', 'active', 'revoked'] }).notNull(),
    codeHash: text().notNull().unique(),
  },
  table => [index().on(table.parentId), index().on(table.schoolId, table.studentNumber)],
);

export const reportCards = pgTable(
  'report_cards',
  {
    ...student,
    year: text().notNull(),
    term: text().notNull(),
    subjects: jsonb().$type<SubjectMark[]>().notNull(),
    average: doublePrecision(),
    scale: doublePrecision().notNull(),
    rank: integer(),
    classSize: integer(),
    remark: text(),
    fileKey: uuid(),
  },
  table => [primaryKey({ columns: [table.schoolId, table.studentNumber, table.year, table.term] })],
);

export const attendance = pgTable(
  'attendance',
  {
    ...student,
    // No foreign key: checking one for each of a term's rows would slow their loading by a third.
    schoolId: uuid().notNull(),
    date: date().notNull(),
    status: text({ enum: attendanceStatuses }).notNull(),
  },
  table => [primaryKey({ columns: [table.schoolId, table.studentNumber, table.date] })],
);

export const studentCards = pgTable(
  'student_cards',
  {
    ...student,
    name: text().notNull(),
    className: text().notNull(),
    validUntil: date().notNull(),
    /** The photo. */
    fileKey: uuid(),
  },
  table => [primaryKey({ columns: [table.schoolId, table.studentNumber] })],
);

export const schoolDocuments = pgTable(
  'school_documents',
  {
    ...student,
    reference: text().notNull(),
    title: text().notNull(),
    kind: text({ enum: documentKinds }).notNull(),
    fileKey: uuid().notNull(),
  },
  table => [primaryKey({ columns: [table.schoolId, table.studentNumber, table.reference] })],
);
