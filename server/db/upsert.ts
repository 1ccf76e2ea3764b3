import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './connect';

const nameOf = (key: string): SQL => sql`${sql.identifier(toSnakeCase(key))}`;
const listOf = (parts: SQL[]): SQL => sql.join(parts, sql`, `);

/**
 * Inserts rows, or replaces those with the same composite key. Of two rows with one key, the last
 * wins. They travel as one JSON value, which is many times faster than a parameter for each cell.
 */
export async function upsertRows<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table as PgTable));
  const keys = getTableConfig(table).primaryKeys.flatMap(key =>
    key.columns.map(column => column.name),
  );
  const lastByKey = new Map(
    rows.map((row: Record<string, unknown>) => [JSON.stringify(keys.map(key => row[key])), row]),
  );
  await db.execute(sql`
    insert into ${table} (${listOf(columns.map(([key]) => nameOf(key)))})
    select * from json_to_recordset(${JSON.stringify([...lastByKey.values()])})
      as sent(${listOf(columns.map(([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`))})
    on conflict (${listOf(keys.map(nameOf))})
    do update set ${listOf(columns.map(([key]) => sql`${nameOf(key)} = excluded.${nameOf(key)}`))}`);
}
