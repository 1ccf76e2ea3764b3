import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { referralStatuses, withdrawalStatuses } from '../../../contract/api/earnings';
import { currencies } from '../../../contract/countries';
import { users } from './accounts';
import { instant, serialNumber } from './columns';
import { staff } from './staff';

/** Like the credit ledger, in minor units of the user's currency. */
export const earningTxns = pgTable(
  'earning_txns',
  {
    id: serialNumber().primaryKey(),
    userId: uuid().notNull(),
    delta: integer().notNull(),
    currency: text({ enum: currencies }).notNull(),
    reason: text({ enum: ['referral', 'withdrawal', 'return'] }).notNull(),
    /** The referral or the withdrawal. */
    sourceId: text(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.userId),
    unique('one_movement_per_source').on(table.reason, table.sourceId),
  ],
);

export const referrals = pgTable(
  'referrals',
  {
    id: serialNumber().primaryKey(),
    referrerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    inviteeId: uuid()
      .unique()
      .references(() => users.id, { onDelete: 'set null' }),
    status: text({ enum: referralStatuses }).notNull().default('signed_up'),
    reward: integer().notNull().default(0),
    createdAt: instant().notNull(),
    qualifiedAt: instant(),
  },
  table => [index().on(table.referrerId, table.id)],
);

/** A keyed hash of each number or mailbox that has had an account. It blocks a second reward. */
export const usedContacts = pgTable(
  'used_contacts',
  {
    hash: text().primaryKey(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: instant(),
  },
  table => [
    index().on(table.userId),
    index().on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ],
);

export const isOpenWithdrawal = sql`status in ('requested', 'processing')`;
export const holdsDeletedNumber = sql`(owner_deleted and msisdn <> '')`;

export const withdrawals = pgTable(
  'withdrawals',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: serialNumber(),
    userId: uuid().notNull(),
    requestId: text().notNull(),
    amount: integer().notNull(),
    currency: text({ enum: currencies }).notNull(),
    country: text().notNull(),
    operator: text().notNull(),
    msisdn: text().notNull(),
    status: text({ enum: withdrawalStatuses }).notNull().default('requested'),
    /** Sent through the operator's API. Staff can then neither settle nor refuse it. */
    automatic: boolean().notNull().default(false),
    operatorReference: text(),
    failureReason: text(),
    createdAt: instant().notNull(),
    approvedBy: uuid().references(() => staff.id),
    approvedAt: instant(),
    checkedAt: instant(),
    ownerDeleted: boolean().notNull().default(false),
  },
  table => [
    index().on(table.userId, table.number),
    index().on(table.msisdn),
    index('numbers_to_forget').on(table.id).where(holdsDeletedNumber),
    unique('one_withdrawal_per_request').on(table.userId, table.requestId),
    uniqueIndex('one_open_withdrawal').on(table.userId).where(isOpenWithdrawal),
    check('amount_is_positive', sql`${table.amount} > 0`),
  ],
);

export type WithdrawalRow = typeof withdrawals.$inferSelect;

/** Payouts run only while a row here names this very database, which a restored one doesn't. */
export const payoutClearances = pgTable('payout_clearances', { identity: text().primaryKey() });
