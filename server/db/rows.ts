import { eq, type SQL } from 'drizzle-orm';
import { Failure, type ErrorCode } from '../../contract/errors';
import { underlyingError } from '../log';
import type { Db } from './connect';

/** The row that a query was after. */
export function one<Row>([row]: Row[]): Row {
  if (!row) throw new Failure('not_found');
  return row;
}

import type { PgColumn } from 'drizzle-orm/pg-core';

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
