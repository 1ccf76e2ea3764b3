import {
  index,
  integer,
  pgTable,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { ownedByUser } from './accounts';

/** The ids of work already done, so that work sent twice is done once. */
export const syncReceipts = pgTable(
  'sync_receipts',
  { ...ownedByUser, id: uuid().notNull() },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

/** The columns of a table that phones keep a copy of. `seq` is the work that last changed a row. */
export const synced = { ...ownedByUser, seq: integer().notNull() };

export function syncedKeys(
  table: Record<'userId' | 'id' | 'seq', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.userId, table.id] }), index().on(table.userId, table.seq)];
}
