import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '../../contract/time';

/** The pool or a transaction: services work the same on both. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  db: Db;
  pool: pg.Pool;
}

const config = { casing: 'snake_case' } as const;
const dbsByConnection = new WeakMap<pg.PoolClient, Db>();

/**
 * Drizzle's own pooled transaction never gives back a connection on which BEGIN failed.
 * Keeping one `Db` for each connection also lets transactions reuse prepared queries.
 */
export async function transact<T>(pool: pg.Pool, work: (db: Db) => Promise<T>): Promise<T> {
  const connection = await pool.connect();
  const db = dbsByConnection.get(connection) ?? drizzle(connection, config);
  dbsByConnection.set(connection, db);
  return db.transaction(() => work(db)).finally(() => connection.release());
}

export function createPool(url: string, log: Logger, max: number): pg.Pool {
  const pool = new pg.Pool({ connectionString: url, max, connectionTimeoutMillis: 5 * SECOND });
  // Without listeners, a cut connection would end the process, whether idle or in use.
  pool.on('error', () => log.warn('An idle database connection was dropped'));
  pool.on('connect', client => client.on('error', error => log.warn(error.message)));
  return pool;
}

export async function openDatabase(url: string, log: Logger): Promise<Database> {
  const pool = createPool(url, log, 10);
  await migrateOnce(pool);
  return { pool, db: drizzle(pool, config) };
}

/** Processes that start together take turns, and the later one finds nothing left to do. */
async function migrateOnce(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `The database at DATABASE_URL can't be reached: ${cause.message || cause.code}`,
    );
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
