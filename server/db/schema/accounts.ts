import { isNotNull, sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { A11y } from '../../../contract/api/accounts';
import type { EditTimes } from '../../../contract/rules/merging';
import { exams, languages, lmdLevels, roles } from '../../../contract/schooling';
import { instant } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    phone: text().unique(),
    email: text().unique(),
    /** A number that went to a fresh account, by which support can still find this one. */
    formerPhone: text(),
    /** Set on a family profile: the account that added it. */
    holderId: uuid(),
    /** A profile's place in its family, from 1. The holder's is 0. */
    seat: integer().notNull().default(0),
    profileCount: integer().notNull().default(0),
    pinId: uuid(),
    pinHash: text(),
    /** After a PIN reset, money stays put until then. */
    pausedUntil: instant(),
    role: text({ enum: roles }),
    name: text().notNull().default(''),
    country: text(),
    /** Fixed at profile setup. It sets the currency, the payout country and the coach's midnight. */
    homeCountry: text(),
    grade: integer(),
    lmdLevel: text({ enum: lmdLevels }),
    targetExam: text({ enum: exams }),
    language: text({ enum: languages }).notNull(),
    a11y: jsonb('a11y')
      .$type<A11y>()
      .notNull()
      .default({ largeText: false, highContrast: false, audio: false, extraTime: false }),
    editTimes: jsonb().$type<EditTimes>().notNull().default({}),
    creditBalance: integer().notNull().default(0),
    /** In minor units of the home country's currency. */
    earnings: integer().notNull().default(0),
    referralCode: text().notNull().unique(),
    /** The number given to this user's latest synced work. */
    syncSeq: integer().notNull().default(0),
    createdAt: instant().notNull(),
    activeAt: instant().notNull(),
    suspendedAt: instant(),
    deletionRequestedAt: instant(),
  },
  table => [
    check('credits_not_negative', sql`${table.creditBalance} >= 0`),
    index().on(table.holderId).where(isNotNull(table.holderId)),
    index().on(table.deletionRequestedAt).where(isNotNull(table.deletionRequestedAt)),
    check('earnings_not_negative', sql`${table.earnings} >= 0`),
    index().on(table.formerPhone).where(isNotNull(table.formerPhone)),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** The column of every row that belongs to a user, and is purged with them. */
export const ownedByUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** One sign-in on one phone. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    deviceName: text().notNull(),
    /** For a family profile: the holder's sign-in on the same phone. */
    openedBy: uuid(),
    /** The PIN that was entered on this phone. */
    pinId: uuid(),
    /** The newest refresh token that has been used. An older one means that it was stolen. */
    generation: integer().notNull().default(0),
    /** When this phone's latest synced work was done. */
    workedAt: instant(),
    createdAt: instant().notNull(),
    seenAt: instant().notNull(),
  },
  table => [index().on(table.userId), index().on(table.openedBy).where(isNotNull(table.openedBy))],
);

export type SessionRow = typeof sessions.$inferSelect;

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    destinationHash: text().notNull(),
    codeHash: text().notNull(),
    guesses: integer().notNull().default(0),
    used: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.destinationHash)],
);
