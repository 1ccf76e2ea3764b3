import { Failure } from '../../contract/errors';
import type { Db } from './connect';

/** The row that a query was after. */
export function one<Row>([row]: Row[]): Row {
  if (!row) throw new Failure('not_found');
  return row;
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
