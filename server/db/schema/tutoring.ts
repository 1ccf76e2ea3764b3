import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant } from './columns';
import { modules } from './modules';
import { staff } from './staff';
import { synced, syncedKeys } from './sync';

/** Under the module's id. */
export const enrolments = pgTable(
  'enrolments',
  { id: text().notNull(), ...synced, createdAt: instant().notNull() },
  syncedKeys,
);

export const slots = pgTable(
  'tutor_slots',
  {
    id: uuid().primaryKey().defaultRandom(),
    moduleId: text()
      .notNull()
      .references(() => modules.id),
    tutorId: uuid()
      .notNull()
      .references(() => staff.id),
    startsAt: instant().notNull(),
    minutes: integer().notNull(),
    bookedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  table => [
    index().on(table.moduleId, table.startsAt),
    index().on(table.tutorId, table.startsAt),
    index().on(table.bookedBy),
  ],
);

export type SlotRow = typeof slots.$inferSelect;
