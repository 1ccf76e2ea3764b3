import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { devSettings } from '../../dev/server/settings';
import journal from '../../server/db/migrations/meta/_journal.json';
import { Client } from '../support/client';
import { scratchDatabase } from '../support/database';
import { listen } from '../support/listen';

/** The production entry point, in a process of its own. */
function launch(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...settings, TSX_TSCONFIG_PATH: 'server/tsconfig.json' },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  onTestFinished(() => void child.kill('SIGKILL'));
  return {
    child,
    ended,
    async client() {
      await expect.poll(() => output, { timeout: 45_000 }).toContain('listening');
      return new Client(`http://127.0.0.1:${output.match(/"port":(\d+)/)[1]}`);
    },
  };
}

const settingsFor = (url, more) =>
  devSettings({ DATABASE_URL: url, PORT: '0', LOG_LEVEL: 'info', ...more });

async function newDatabase() {
  const database = await scratchDatabase();
  onTestFinished(database.drop);
  return database;
}

async function listening(server) {
  const listener = await listen(server);
  onTestFinished(listener.close);
  return listener;
}

test('Without its settings the server names each fault, prints no value and stops', async () => {
  const { status, output } = await launch({ SECRET: 'trop-court', PORT: 'trois' }).ended;
  expect(status).toBe(1);
  expect(output).toMatch(/DATABASE_URL: is missing.*SECRET: must have 32.*PORT: /s);
  expect(output).not.toContain('trop-court');
});

test('A database that hangs up at the start is named, without its password', async () => {
  const { port } = await listening(createServer().on('connection', socket => socket.destroy()));
  const settings = settingsFor(`postgres://lonsira:mot-de-passe@127.0.0.1:${port}/lonsira`);
  const { status, output } = await launch(settings).ended;
  expect(status).toBe(1);
  expect(output).toContain("DATABASE_URL can't be reached");
  expect(output).not.toContain('mot-de-passe');
});

test('Two processes that start together on an empty database migrate it once', async () => {
  const { pool, url } = await newDatabase();
  await pool.query('drop schema public, drizzle cascade; create schema public');
  // An uncommitted schema of the same name holds both back until both have begun.
  const gate = await pool.connect();
  await gate.query('begin; create schema drizzle');
  const processes = [launch(settingsFor(url)), launch(settingsFor(url))];
  const waiting = () =>
    pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  await expect
    .poll(async () => (await waiting()).rowCount, { timeout: 45_000 })
    .toBe(2)
    .finally(() => gate.release(true));

  for (const started of processes)
    expect((await (await started.client()).try('GET /health')).status).toBe(200);
  const applied = await pool.query('select from drizzle.__drizzle_migrations');
  expect(applied.rowCount).toBe(journal.entries.length);
});

test('Production has no dev outbox, and says that a gateway without settings is unavailable', async () => {
  const client = await launch(settingsFor((await newDatabase()).url)).client();
  const ask = identifier => client.refusal('POST /auth/request-code', { identifier });
  expect(await ask('+22671482093')).toBe('sms_unavailable');
  expect(await ask('awa@ecole.example')).toBe('mail_unavailable');
  expect(await client.refusal('GET /dev/outbox')).toBe('not_found');
});

test('Told to stop, the server takes no new request and finishes the one under way', async () => {
  const kannel = createServer();
  const KANNEL_URL = (await listening(kannel)).url;
  const started = launch(settingsFor((await newDatabase()).url, { KANNEL_URL }));
  const client = await started.client();
  const underWay = client.try('POST /auth/request-code', { identifier: '+22671482093' });
  const [, sending] = await once(kannel, 'request');

  started.child.kill('SIGTERM');
  await expect.poll(() => client.try('GET /health').catch(() => 'refused')).toBe('refused');
  sending.writeHead(202).end('0: Accepted for delivery');
  expect((await underWay).status).toBe(200);
  expect((await started.ended).status).toBe(0);
});
