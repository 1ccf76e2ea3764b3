import { boolean, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { ListedModule, Outline, Question } from '../../../contract/api/modules';
import { bytea } from './columns';

/** Each module's current version, as the catalogue shows it. */
export const modules = pgTable('modules', {
  id: text().primaryKey(),
  version: integer().notNull(),
  creditCost: integer().notNull(),
  listing: jsonb().$type<Omit<ListedModule, 'id' | 'version' | 'creditCost'>>().notNull(),
  outline: jsonb().$type<Outline>().notNull(),
  /** A hash of the source, so that loading it again publishes nothing. */
  fingerprint: text().notNull(),
  /** A retired module leaves the catalogue but can still be downloaded and graded. */
  retired: boolean().notNull().default(false),
});

const versionOfModule = {
  moduleId: text()
    .notNull()
    .references(() => modules.id),
  version: integer().notNull(),
};

/** Published versions never change. */
export const packs = pgTable(
  'packs',
  { ...versionOfModule, gzip: bytea().notNull(), brotli: bytea().notNull() },
  table => [primaryKey({ columns: [table.moduleId, table.version] })],
);

export const markingKeys = pgTable(
  'marking_keys',
  {
    ...versionOfModule,
    quizId: text().notNull(),
    paid: boolean().notNull(),
    questions: jsonb().$type<Pick<Question, 'id' | 'correct'>[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.quizId, table.version] })],
);

export const media = pgTable(
  'media',
  {
    moduleId: versionOfModule.moduleId,
    /** A hash of the bytes, with the file's extension. */
    key: text().notNull(),
    mime: text().notNull(),
    bytes: bytea().notNull(),
  },
  table => [primaryKey({ columns: [table.moduleId, table.key] })],
);
