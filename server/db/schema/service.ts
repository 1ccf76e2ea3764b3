import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const counters = pgTable('counters', {
  key: text().primaryKey(),
  uses: integer().notNull(),
  resetsAt: instant().notNull(),
});

export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  dueAt: instant().notNull(),
  succeededAt: instant(),
});
