import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgSelect } from 'drizzle-orm/pg-core';

/** A few screenfuls: users pay for each byte. */
export const SHORT_PAGE = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

interface Numbering<Row> {
  where?: SQL;
  /** A column that only grows, and its value in a row. */
  by: PgColumn | SQL;
  numberOf(row: Row): number;
  cursor?: number;
  size?: number;
}

export function isOlderThan(by: PgColumn | SQL, cursor: number | undefined): SQL | undefined {
  return cursor === undefined ? undefined : sql`${by} < ${cursor}::bigint`;
}

export async function newestFirst<Query extends PgSelect>(
  query: Query,
  { where, by, numberOf, cursor, size = SHORT_PAGE }: Numbering<Awaited<Query>[number]>,
): Promise<Page<Awaited<Query>[number]>> {
  const rows = await query
    .where(and(where, isOlderThan(by, cursor)))
    .orderBy(desc(by))
    .limit(size + 1);
  return pageOf(rows, size, numberOf);
}

/** `rows` holds at least one more than `size` when there is another page. */
export function pageOf<Item>(
  rows: Item[],
  size: number,
  cursorOf: (last: Item) => string | number,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last === undefined ? undefined : String(cursorOf(last)),
  };
}
