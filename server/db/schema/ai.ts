import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { coachOutcomes, type Flashcard, type Source } from '../../../contract/api/ai';
import type { Question } from '../../../contract/api/modules';
import { languages } from '../../../contract/schooling';
import { studioKinds } from '../../../contract/studio';
import { ownedByUser } from './accounts';
import { instant, serialNumber } from './columns';
import { synced, syncedKeys } from './sync';

/** One use of the model. Finishing it and refunding it race on its one change of status. */
export const generations = pgTable(
  'generations',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    requestId: text().notNull(),
    status: text({ enum: ['running', 'done', 'failed'] }).notNull(),
    cost: integer().notNull(),
    /** The counter from which a free question was taken. */
    freeCounter: text(),
    deadline: instant().notNull(),
  },
  table => [
    unique('one_generation_per_request').on(table.userId, table.requestId),
    index()
      .on(table.deadline)
      .where(sql`status = 'running'`),
  ],
);

export type GenerationRow = typeof generations.$inferSelect;

/** Under its generation's id. */
export const coachExchanges = pgTable(
  'coach_exchanges',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: serialNumber(),
    ...ownedByUser,
    question: text().notNull(),
    answer: text().notNull(),
    outcome: text({ enum: coachOutcomes }).notNull(),
    sources: jsonb().$type<Source[]>().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.userId, table.number)],
);

/** Under its generation's id. */
export const studioSets = pgTable(
  'studio_sets',
  {
    id: uuid().notNull(),
    ...synced,
    kind: text({ enum: studioKinds }).notNull(),
    title: text().notNull(),
    language: text({ enum: languages }).notNull(),
    cards: jsonb().$type<Flashcard[]>().notNull(),
    questions: jsonb().$type<Question[]>().notNull(),
    createdAt: instant().notNull(),
  },
  syncedKeys,
);
