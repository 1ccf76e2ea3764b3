import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { documentKinds } from '../../../contract/api/files';
import { ownedByUser, users } from './accounts';
import { instant } from './columns';
import { schools } from './schools';

/** A user's file, or a school's file about one pupil. Its id is its key in the file store. */
export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid().references(() => users.id),
    schoolId: uuid().references(() => schools.id),
    studentNumber: text(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    digest: text().notNull(),
    createdAt: instant().notNull(),
    /** Set while nothing uses the file. Nobody can then fetch it, and a job removes it. */
    discardAt: instant(),
  },
  table => [
    index().on(table.ownerId),
    index().on(table.schoolId, table.studentNumber),
    index().on(table.discardAt).where(isNotNull(table.discardAt)),
  ],
);

export type FileRow = typeof files.$inferSelect;

/** What a user uploaded, under the file's id. */
export const documents = pgTable(
  'documents',
  {
    id: uuid()
      .primaryKey()
      .references(() => files.id, { onDelete: 'cascade' }),
    ...ownedByUser,
    title: text().notNull(),
    kind: text({ enum: documentKinds }).notNull(),
    vaeItemId: text(),
  },
  table => [index().on(table.userId)],
);
