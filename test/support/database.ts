import { randomUUID } from 'node:crypto';
import { onLocalServer, withDatabaseName } from '../../dev/server/localDatabase';
import { openDatabase } from '../../server/db/connect';
import { createLog } from '../../server/log';

/** A migrated database of its own: empty, or a copy of `template`. */
export async function scratchDatabase(template = 'template0') {
  const name = `lonsira_test_${randomUUID().slice(-12)}`;
  const url = await onLocalServer(async (client, serverUrl) => {
    await client.query(`create database ${name} encoding 'UTF8' template ${template}`);
    return withDatabaseName(serverUrl, name);
  });
  const { db, pool } = await openDatabase(url, createLog('silent'));
  return {
    db,
    pool,
    url,
    name,
    async drop() {
      if (!pool.ending) await pool.end();
      await onLocalServer(client => client.query(`drop database ${name} with (force)`));
    },
  };
}
