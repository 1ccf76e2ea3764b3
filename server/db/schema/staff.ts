import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, serialNumber } from './columns';

export const staffRoles = ['admin', 'agent', 'tutor'] as const;
export type StaffRole = (typeof staffRoles)[number];

export const staff = pgTable('staff', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  role: text({ enum: staffRoles }).notNull(),
  active: boolean().notNull().default(true),
  /** Raising it ends all their sign-ins. */
  generation: integer().notNull().default(0),
});

export type StaffRow = typeof staff.$inferSelect;

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: serialNumber().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    action: text().notNull(),
    /** The user concerned. Purging them empties `detail`. */
    userId: uuid(),
    detail: text().notNull().default(''),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);
