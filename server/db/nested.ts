import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/** What to select from when every field is a query of its own. */
export const oneRow = sql`(select) as one_row`;

/** A table's matching rows as one field, so that one round trip can read several tables. */
export function nestedRows<Table extends PgTable>(
  table: Table,
  where: SQL | undefined,
): SQL<Table['$inferSelect'][]> {
  const columns = getTableColumns<PgTable>(table);
  const rowOf = (cells: unknown[]): Table['$inferSelect'] =>
    Object.fromEntries(
      Object.entries(columns).map(([field, column], index) => [
        field,
        cells[index] === null ? null : column.mapFromDriverValue(cells[index]),
      ]),
    );
  const cells = sql.join(Object.values(columns), sql`, `);
  return sql`to_json(array(select json_build_array(${cells}) from ${table} where ${where}))`.mapWith(
    (rows: unknown[][]) => rows.map(rowOf),
  );
}
