import { Failure } from '../contract/errors';
import { openDatabase, type Db } from './db/connect';
import { wordingOf } from './http/errors';
import { createLog, underlyingError } from './log';

/** Runs an operator's command on the database, and prints what it says. */
export async function runOnDatabase(command: (db: Db) => Promise<string>): Promise<void> {
  const url = process.env.DATABASE_URL;
  if (!url) exitWithCause(new Error('Set DATABASE_URL to the address of the PostgreSQL database'));
  const { db, pool } = await openDatabase(url, createLog('warn')).catch(exitWithCause);
  console.log(await command(db).catch(exitWithCause));
  await pool.end();
}

/** Ends a command with the cause of its failure, rather than a stack trace. */
export function exitWithCause(error: Error): never {
  console.error(error instanceof Failure ? wordingOf(error, 'en') : underlyingError(error).message);
  process.exit(1);
}
