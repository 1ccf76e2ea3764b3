import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY } from '../../contract/time';
import { MARKED_NUMBER, markedUser, MARKER } from '../support/markedUser';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const ledgers = ['credit_txns', 'earning_txns', 'purchases', 'withdrawals'];

async function tablesHolding(...texts) {
  const found = [];
  for (const { tablename } of await server.sql(
    "select tablename from pg_tables where schemaname = 'public'",
  )) {
    const rows = await server.sql(
      `select from ${tablename} t where t::text ~* $1`,
      texts.join('|'),
    );
    if (rows.length > 0) found.push(tablename);
  }
  return found.sort();
}

async function storedFiles() {
  const entries = await readdir(server.filesDirectory, { recursive: true, withFileTypes: true });
  const files = entries.filter(entry => entry.isFile());
  return Promise.all(files.map(({ parentPath, name }) => readFile(join(parentPath, name))));
}

const movements = () =>
  server.sql(`select 'credits', id, user_id, delta from credit_txns
              union select 'earnings', id, user_id, delta from earning_txns order by 1, 2`);

test('After the purge, a marker left in every personal field and file is found nowhere', async () => {
  const { user, profile } = await markedUser(server);
  const personal = [MARKER, MARKED_NUMBER.slice(1), user.user.referralCode];
  const tiedToUsers = await server.sql(
    "select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass",
  );
  // A new table of users' rows fails here until the marked user has a row in it.
  expect(await tablesHolding(user.id)).toEqual(
    expect.arrayContaining([...ledgers, ...tiedToUsers.map(({ name }) => name)]),
  );
  expect((await tablesHolding(MARKER)).join(' ')).toBe(
    'audit_entries coach_exchanges documents messages path_steps reports saved_items school_links sessions studio_sets threads users withdrawals',
  );
  expect((await storedFiles()).filter(bytes => bytes.includes(MARKER))).toHaveLength(2);
  const before = await movements();

  await user.call('DELETE /me');
  await server.runJob('purge');
  server.skip(2 * DAY);
  await server.runJob('counters');

  expect(await tablesHolding(...personal)).toEqual([]);
  expect(await tablesHolding(user.id, profile.id)).toEqual(ledgers);
  // The three that stay are the school's own.
  expect((await storedFiles()).map(bytes => bytes.includes(MARKER))).toEqual([false, false, false]);
  expect(await server.sql('select from report_cards')).toHaveLength(1);
  expect(await movements()).toEqual(before);
  expect(
    await server.sql(`select id from users where
      credit_balance <> (select coalesce(sum(delta), 0) from credit_txns where user_id = users.id) or
      earnings <> (select coalesce(sum(delta), 0) from earning_txns where user_id = users.id)`),
  ).toEqual([]);
});
