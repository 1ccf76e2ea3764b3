import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Answer } from '../../../contract/api/learning';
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
