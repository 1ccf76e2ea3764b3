import { expect, onTestFinished, test, vi } from 'vitest';
import { routes } from '../../contract/api';
import { REQUEST_ID_HEADER } from '../../contract/errors';
import { onLocalServer } from '../../dev/server/localDatabase';
import { serverForFile } from '../support/serverForFile';
import { newNumber } from '../support/testServer';

const server = serverForFile();

function silenceExpectedFailures() {
  const printing = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => printing.mockRestore());
}

test.each([
  ['{"identifier":', 'not JSON'],
  ['', 'not JSON'],
  ['[]', 'expected object'],
  ['{"identifier":71482093}', 'identifier'],
])('The body %j is refused with %j', async (body, cause) => {
  expect(await server.anyone.try('POST /auth/request-code', body)).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid_request', message: expect.stringContaining(cause) } },
  });
});

test('An unknown route has the same error shape, and is marked as our reply', async () => {
  const { status, body, headers } = await server.anyone.try('GET /nowhere');
  expect(status).toBe(404);
  expect(body).toEqual({ error: { code: 'not_found', message: expect.any(String) } });
  expect(headers.has(REQUEST_ID_HEADER)).toBe(true);
});

test('A body of 1 MiB is read, and one byte more is refused by name', async () => {
  const pupil = await server.signUp();
  const edit = size => pupil.try('PATCH /me', '{}'.padEnd(size), { connection: 'close' });
  expect((await edit(2 ** 20)).status).toBe(200);
  expect(await edit(2 ** 20 + 1)).toMatchObject({ status: 413, code: 'body_too_large' });
});

test('A user gets 600 requests a minute, and slows no classmate', async () => {
  const [pupil, classmate] = [await server.signIn(newNumber()), await server.signUp()];
  for (let round = 0; round < 30; round++)
    await Promise.all(Array.from({ length: 20 }, () => pupil.call('GET /me')));
  expect(await pupil.try('GET /me')).toMatchObject({ status: 429, code: 'too_many_requests' });
  expect(await classmate.refusal('GET /me')).toBeUndefined();
});

test('A lost database is named, signs nobody out, and is picked up again', async () => {
  silenceExpectedFailures();
  const pupil = await server.signUp();
  const { name } = server.database;
  await onLocalServer(async admin => {
    await admin.query(`alter database ${name} allow_connections false`);
    await admin.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = user',
      [name],
    );
    const replies = [await pupil.try('GET /health'), await pupil.try('GET /me')];
    await admin.query(`alter database ${name} allow_connections true`);
    expect(replies).toMatchObject(Array(2).fill({ status: 503, code: 'database_unavailable' }));
  });
  expect(await pupil.call('GET /health')).toMatchObject({ status: 'ok' });
  expect(await pupil.call('GET /me')).toEqual(pupil.user);
});

test('Logs hold request ids, and no code, token, contact or name, even when a query fails', async () => {
  silenceExpectedFailures();
  const pupil = await server.signUp();
  await pupil.call('GET /modules?q=Zongo');
  await server.sql("alter table users add constraint broken check (name <> 'Zongo')");
  onTestFinished(() => server.sql('alter table users drop constraint broken'));
  const { status, body, headers } = await pupil.try('PATCH /me', { name: 'Zongo' });
  expect([status, body.error.message]).toEqual([500, expect.not.stringContaining('broken')]);

  const requestId = headers.get(REQUEST_ID_HEADER);
  expect(server.logs.filter(line => line.includes(requestId)).join()).toMatch(
    /broken.*PATCH \/me/s,
  );
  const { accessToken, refreshToken, user } = pupil;
  for (const secret of [accessToken, refreshToken, user.phone.slice(1), 'Zongo'])
    expect(server.logs.join()).not.toContain(secret);
  const texts = server.logs.map(line => JSON.stringify({ ...JSON.parse(line), pid: 0 }));
  expect(texts.join()).not.toMatch(new RegExp(`\\b${server.lastCode(user.phone)}\\b`));
});

test('OpenAPI describes every route, with its input and who may call it', async () => {
  const { openapi, paths } = await server.anyone.call('GET /openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(verb => `${verb.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(openapi).toBe('3.1.0');
  expect(described).toEqual(expect.arrayContaining(Object.keys(routes)));
  expect(paths['/auth/verify'].post).toMatchObject({
    security: [],
    requestBody: {
      content: { 'application/json': { schema: { required: ['identifier', 'code'] } } },
    },
  });
  expect(paths['/modules/{id}/pack'].get).toMatchObject({
    security: [{ bearer: [] }],
    parameters: [{ name: 'id', in: 'path', required: true }],
  });
});
