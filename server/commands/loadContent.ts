import { loadContent } from '../content/load';
import { openDatabase, type Database } from '../db/connect';
import { createLog, underlyingError } from '../log';

let database: Database | undefined;
try {
  const url = process.env.DATABASE_URL;
  if (!url) throw new Error('Set DATABASE_URL to the address of the PostgreSQL database');
  database = await openDatabase(url, createLog('warn'));
  const publication = await loadContent(database.db, process.argv[2] ?? 'content');
  const counts = Object.entries(publication).map(([outcome, ids]) => `${ids.length} ${outcome}`);
  console.log(`Modules: ${counts.join(', ')}`);
} catch (error) {
  const { message, code } = underlyingError(error as Error);
  console.error(message || code);
  process.exitCode = 1;
} finally {
  await database?.pool.end();
}
