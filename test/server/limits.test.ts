import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { promisify } from 'node:util';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, onTestFinished, test } from 'vitest';
import { DAY } from '../../contract/time';
import { samplePdf } from '../../dev/server/demo/sampleFiles';
import { keyedHash } from '../../server/secrets';
import { Client } from '../support/client';
import { formOf, School } from '../support/school';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const MEGABYTE = 2 ** 20;
const server = serverForFile();

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function bytesHeld() {
  collectGarbage();
  return process.memoryUsage().arrayBuffers;
}

/** A bare connection, on which a body can go on after its reply. */
function openConnection() {
  const socket = connect(server.running.port, '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  const connection = { heard: '', write: promisify(socket.write.bind(socket)) };
  for (const event of ['data', 'error']) socket.on(event, text => (connection.heard += text));
  return connection;
}

const spaces = ' '.repeat(MEGABYTE);
const framings = {
  declared: { header: `content-length: ${100 * MEGABYTE + 1}`, megabyte: spaces, end: ' ' },
  chunked: {
    header: 'transfer-encoding: chunked',
    megabyte: `100000\r\n${spaces}\r\n`,
    end: '0\r\n\r\n',
  },
};

test.each([
  ['declared', '/sync', 0],
  ['chunked', '/sync', 2],
  ['declared', '/documents', 0],
  ['chunked', '/documents', 11],
  ['declared', '/console/sign-in', 0],
  ['chunked', '/console/sign-in', 2],
])(
  'A %s body of 100 MB to %s is refused after %i, is not held, and spoils no later request',
  async (framing, path, needed) => {
    const { header, megabyte, end } = framings[framing];
    const { accessToken } = await server.signUp();
    const host = `host: ${new URL(server.url).host}`;
    const connection = openConnection();
    const heldBefore = bytesHeld();

    const head = [
      `POST ${path} HTTP/1.1`,
      host,
      header,
      `origin: ${server.url}`,
      `authorization: Bearer ${accessToken}`,
    ];
    await connection.write(`${head.join('\r\n')}\r\n\r\n${megabyte.repeat(needed)}`);
    await expect.poll(() => connection.heard).toMatch(/^HTTP\/1.1 413/);

    for (let sent = needed; sent < 100; sent++) await connection.write(megabyte);
    await expect.poll(() => bytesHeld() - heldBefore).toBeLessThan(20 * MEGABYTE);

    await connection.write(`${end}GET /health HTTP/1.1\r\n${host}\r\n\r\n`);
    await expect.poll(() => connection.heard).toContain('{"status":"ok"}');
  },
);

test.each(Object.keys(framings))(
  'A %s body that is cut short counts as a refusal, not a failure',
  async framing => {
    const logged = server.logs.length;
    connect(server.running.port, '127.0.0.1')
      .end(
        `POST /auth/verify HTTP/1.1\r\nhost: localhost\r\n${framings[framing].header}\r\n\r\n9\r\n{`,
      )
      .resume();
    await expect.poll(() => server.logs.slice(logged).join()).toMatch(/"status":(400|413)/);
  },
);

test('A chunked body of 1 MiB is read, and one byte more is refused', async () => {
  const { accessToken } = await server.signUp();
  const edit = size =>
    fetch(`${server.url}/me`, {
      method: 'PATCH',
      headers: { authorization: `Bearer ${accessToken}` },
      body: new Blob(['{}'.padEnd(size)]).stream(),
      duplex: 'half',
    });
  expect((await edit(MEGABYTE)).status).toBe(200);
  expect((await edit(MEGABYTE + 1)).status).toBe(413);
});

test('A console form of 1 MiB is read, and one byte more is refused', async () => {
  const signIn = size =>
    new Staff(server).request('/sign-in', {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: 'email=salif@lonsira.example&padding='.padEnd(size, 'a'),
    });
  expect((await signIn(MEGABYTE)).status).toBe(303);
  expect((await signIn(MEGABYTE + 1)).status).toBe(413);
});

test.each([
  [0, '192.0.2.1', '127.0.0.1'],
  [1, undefined, '127.0.0.1'],
  [1, '192.0.2.1', '192.0.2.1'],
  [1, 'forged, 192.0.2.9,2001:db8::1', '2001:db8::1'],
  [2, 'forged, 192.0.2.1, 192.0.2.2', '192.0.2.1'],
  [2, '192.0.2.1', '127.0.0.1'],
])(
  'With TRUSTED_PROXIES at %i, a request forwarded for %j counts against %s',
  async (proxies, forwarded, address) => {
    server.ctx.settings.TRUSTED_PROXIES = proxies;
    onTestFinished(async () => {
      server.ctx.settings.TRUSTED_PROXIES = 0;
      await server.sql('delete from counters');
    });
    const headers = forwarded && { 'x-forwarded-for': forwarded };
    const ask = () =>
      server.anyone.try('POST /auth/request-code', { identifier: 'awa@ecole.example' }, headers);

    expect((await ask()).status).toBe(200);
    const key = keyedHash(server.ctx, 'too_many_requests', address);
    await server.sql('update counters set uses = 3000 where key = $1', key);
    expect((await ask()).code).toBe('too_many_requests');
  },
);

test('In development, a code goes to a mobile of any country', async () => {
  expect(await server.requestCode('+32 470 48 20 93')).toMatch(/^\d{6}$/);
});

test('A school gets 600 requests a minute, and slows no other school', async () => {
  const [school, other] = [await School.open(server), await School.open(server)];
  for (let round = 0; round < 30; round++)
    await Promise.all(Array.from({ length: 20 }, () => school.call('GET /school/links')));
  expect(await school.refusal('GET /school/links')).toBe('too_many_requests');
  expect(await other.refusal('GET /school/links')).toBeUndefined();
});

test('Wrong school, child and group codes share one count of ten, across a family', async () => {
  const holder = await server.signUp();
  const profile = new Client(
    server.url,
    await holder.call('POST /profiles', { name: 'Ali', role: 'pupil' }),
  );
  const wrong = { schoolCode: 'NO', studentNumber: '1', childLinkCode: 'NO', code: 'NO' };
  const routes = ['POST /school-links', 'POST /children', 'POST /groups/join'];
  for (let guess = 0; guess < 10; guess++)
    expect(await [holder, profile][guess % 2].refusal(routes[guess % 3], wrong)).toMatch(
      /not_found$/,
    );
  for (const route of routes) expect(await profile.refusal(route, wrong)).toBe('too_many_guesses');
});

test.each([
  ['links', 'school_links (user_id, claim_code', 'pending'],
  ['parent-links', 'parent_links (parent_id, code_hash', 'active'],
])('A school’s 200 %s fit one page, and the next starts another', async (path, into, status) => {
  const school = await School.open(server);
  const add = count =>
    server.sql(
      `with added as (
         insert into users (language, referral_code, created_at, active_at)
         select 'fr', gen_random_uuid(), now(), now() from generate_series(1, $1) returning id)
       insert into ${into}, school_id, student_number, status, created_at)
       select id, id, $2, id, $3, now() from added`,
      count,
      school.schoolId,
      status,
    );
  const list = (query = '') => school.call(`GET /school/${path}${query}`);

  await add(200);
  const whole = await list();
  expect([whole.items.length, whole.nextCursor]).toEqual([200, undefined]);
  await add(1);
  const { items, nextCursor } = await list();
  expect(items).toHaveLength(200);
  expect(await list(`?cursor=${nextCursor}`)).toEqual({ items: whole.items.slice(-1) });
});

test('A user keeps 200 documents, all listed, and the next is refused by name', async () => {
  const pupil = await server.signUp();
  await server.sql(
    `with added as (
       insert into files (owner_id, mime, size_bytes, digest, created_at)
       select $1, 'application/pdf', 1, n, now() from generate_series(1, 199) n returning id)
     insert into documents (id, user_id, title, kind) select id, $1, 'Copie', 'other' from added`,
    pupil.id,
  );
  const upload = text => pupil.refusal('POST /documents', formOf({ file: samplePdf(text) }));
  expect(await upload('200')).toBeUndefined();
  expect(await upload('201')).toBe('too_many_documents');
  expect((await pupil.call('GET /documents')).items).toHaveLength(200);
});

test('Work that was queued three years ago is still taken, under its own date', async () => {
  const { user } = await server.signUp({ identifier: 'issa@ecole.example' });
  const at = server.ctx.now().getTime();
  server.skip(3 * 365 * DAY);
  const work = { kind: 'completion', lessonId: 'maths-3e.racines-carrees' };
  const pupil = await server.signIn(user.email);
  const { changes } = await pupil.call('POST /sync', {
    sentAt: server.ctx.now().getTime(),
    items: [{ id: randomUUID(), at, work }],
  });
  expect(Math.abs(Date.parse(changes.completions[0].completedAt) - at)).toBeLessThan(DAY);
});
