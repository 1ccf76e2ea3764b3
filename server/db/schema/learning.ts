import {
  boolean,
  date,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Answer } from '../../../contract/api/learning';
import { exams } from '../../../contract/schooling';
import { instant } from './columns';
import { synced, syncedKeys } from './sync';

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().notNull(),
    ...synced,
    quizId: text().notNull(),
    version: integer().notNull(),
    answers: jsonb().$type<Answer[]>().notNull(),
    score: integer().notNull(),
    durationSec: integer().notNull(),
    submittedAt: instant().notNull(),
  },
  syncedKeys,
);

/** A finished lesson, under the lesson's id. */
export const completions = pgTable(
  'completions',
  { id: text().notNull(), ...synced, completedAt: instant().notNull() },
  syncedKeys,
);

/** One answer given in revision, to a question or a flashcard. */
export const reviews = pgTable(
  'reviews',
  {
    id: uuid().notNull(),
    ...synced,
    itemId: text().notNull(),
    right: boolean().notNull(),
    reviewedAt: instant().notNull(),
  },
  syncedKeys,
);

export const examDates = pgTable(
  'exam_dates',
  { country: text().notNull(), exam: text({ enum: exams }).notNull(), date: date().notNull() },
  table => [primaryKey({ columns: [table.country, table.exam] })],
);
