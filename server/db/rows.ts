import { eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { Failure, type ErrorCode } from '../../contract/errors';
import { underlyingError } from '../log';
import type { Db } from './connect';

/** The row that a query was after. */
export function one<Row>([row]: Row[]): Row {
  if (!row) throw new Failure('not_found');
  return row;
}

/** The condition of a filter that may be left out. */
export function eqIfGiven(column: PgColumn, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** For `catch`: turns the breach of a unique constraint into a refusal. */
export function onDuplicate(code: ErrorCode): (error: Error) => never {
  return error => {
    throw underlyingError(error).code === '23505' ? new Failure(code) : error;
  };
}

/** Builds a hot query once for each database, rather than on every request. */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return db => {
    const query = queries.get(db) ?? build(db);
    queries.set(db, query);
    return query;
  };
}

/** In a prepared query, the value that each run gives under this name. */
export const given = sql.placeholder;

/** Prepares the insertion of a whole row, which says whether its keys were free. */
export function preparedInsert<Table extends PgTable>(
  table: Table,
): (db: Db, row: Table['$inferSelect']) => Promise<boolean> {
  const fields = Object.keys(getTableColumns(table));
  const insert = prepared(db =>
    db
      .insert<PgTable>(table)
      .values(Object.fromEntries(fields.map(field => [field, given(field)])))
      .onConflictDoNothing()
      .prepare(`insert_${getTableName(table)}`),
  );
  return async (db, row) => (await insert(db).execute(row)).rowCount === 1;
}
