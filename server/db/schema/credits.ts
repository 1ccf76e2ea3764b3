import { isNull } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { creditReasons, type Purchase } from '../../../contract/api/credits';
import { instant, serialNumber } from './columns';
import { synced, syncedKeys } from './sync';

/**
 * Append-only. A trigger moves the user's balance with each row.
 * It has no foreign key, because it outlives the account.
 */
export const creditTxns = pgTable(
  'credit_txns',
  {
    id: serialNumber().primaryKey(),
    userId: uuid().notNull(),
    delta: integer().notNull(),
    reason: text({ enum: creditReasons }).notNull(),
    requestId: text(),
    moduleTitle: text(),
    storeTransactionId: text(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.userId, table.id),
    unique('one_movement_per_request').on(table.userId, table.requestId, table.reason),
  ],
);

/** An unlocked module, under the module's id. */
export const unlocks = pgTable(
  'unlocks',
  { id: text().notNull(), ...synced, credits: integer().notNull(), createdAt: instant().notNull() },
  syncedKeys,
);

export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<Purchase['store']>().notNull(),
    transactionId: text().notNull(),
    productId: text().notNull(),
    userId: uuid().notNull(),
    credits: integer().notNull(),
    /** When the store was told that the credits were delivered. */
    finishedAt: instant(),
    refundedAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.store, table.transactionId] }),
    index().on(table.userId),
    index().on(table.store).where(isNull(table.finishedAt)),
  ],
);
