import { isNull } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import type { OpportunityDetail, Track } from '../../../contract/api/guidance';
import { opportunityTypes } from '../../../contract/guidance';
import type { EditTimes } from '../../../contract/rules/merging';
import type { Language } from '../../../contract/schooling';
import { serialNumber } from './columns';
import { synced, syncedKeys } from './sync';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export type Article = OpportunityDetail | (Track & { type: 'track' });

/** Tracks, careers, guides and offers share a table, so that the coach searches them together. */
export const articles = pgTable(
  'articles',
  {
    id: text().primaryKey(),
    number: serialNumber(),
    type: text().$type<Article['type']>().notNull(),
    sector: text(),
    country: text(),
    /** Offers alone have one. */
    deadline: date(),
    withdrawn: boolean().notNull().default(false),
    words: tsvector().notNull(),
    fr: jsonb().$type<Article>().notNull(),
    /** An offer is shown as staff wrote it, so it has no translation. */
    en: jsonb().$type<Article>(),
  },
  table => [
    index().on(table.number),
    index().on(table.type, table.number),
    index().using('gin', table.words).with({ fastupdate: false }),
    index().on(table.sector, table.type, table.number),
    index().on(table.country, table.number, table.type, table.sector),
    index('guides').on(table.id).where(isNull(table.deadline)),
  ],
);

/** How many offers end on each day, leaving out withdrawn ones. A trigger on `articles` keeps it. */
export const offerCounts = pgTable(
  'offer_counts',
  { sector: text().notNull(), deadline: date().notNull(), offers: integer().notNull() },
  table => [primaryKey({ columns: [table.sector, table.deadline] })],
);

export const sectors = pgTable('sectors', {
  id: text().primaryKey(),
  number: serialNumber(),
  name: jsonb().$type<Record<Language, string>>().notNull(),
  summary: jsonb().$type<Record<Language, string>>().notNull(),
});

const editable = {
  id: text().notNull(),
  ...synced,
  editTimes: jsonb().$type<EditTimes>().notNull(),
};

export const pathSteps = pgTable(
  'path_steps',
  {
    ...editable,
    trackId: text(),
    title: text().notNull(),
    order: doublePrecision().notNull(),
    done: boolean().notNull().default(false),
    deleted: boolean().notNull().default(false),
  },
  syncedKeys,
);

export const savedItems = pgTable(
  'saved_items',
  {
    ...editable,
    type: text({ enum: opportunityTypes }).notNull(),
    title: text().notNull(),
    saved: boolean().notNull(),
  },
  syncedKeys,
);

export const vaeChecks = pgTable(
  'vae_checks',
  { ...editable, done: boolean().notNull() },
  syncedKeys,
);
