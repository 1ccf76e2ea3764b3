import { expect, test } from 'vitest';
import { MINUTE } from '../../contract/time';
import { suspendUser } from '../../server/accounts/sessions';
import { Client } from '../support/client';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const refresh = ({ refreshToken }) => server.anyone.try('POST /auth/refresh', { refreshToken });
const statusWith = async ({ accessToken }) =>
  (await new Client(server.url, { accessToken }).try('GET /me')).status;

test('An access token lasts an hour, and the refresh token replaces it', async () => {
  const client = await server.signUp();
  server.skip(59 * MINUTE);
  expect(await statusWith(client)).toBe(200);
  server.skip(MINUTE);
  expect(await statusWith(client)).toBe(401);
  expect(await statusWith((await refresh(client)).body)).toBe(200);
});

test('A refresh token works until its successor is used, and then ends the sign-in', async () => {
  const first = await server.signUp();
  await refresh(first);
  const { body: second } = await refresh(first);
  const { body: third } = await refresh(second);
  expect(await statusWith(third)).toBe(200);

  expect((await refresh(first)).code).toBe('session_ended');
  expect(await statusWith(third)).toBe(401);
  expect((await refresh(third)).code).toBe('session_ended');
});

test('A missing, cut or swapped token is refused', async () => {
  const { accessToken, refreshToken } = await server.signUp();
  expect(await statusWith({})).toBe(401);
  expect(await statusWith({ accessToken: accessToken.slice(0, -4) })).toBe(401);
  expect(await statusWith({ accessToken: refreshToken })).toBe(401);
  expect((await refresh({ refreshToken: accessToken })).code).toBe('session_ended');
});

test('Signing out takes effect on the next request, on that phone alone', async () => {
  const here = await server.signUp();
  const elsewhere = await server.signIn(here.user.phone);
  await here.call('POST /auth/sign-out');
  expect(await statusWith(here)).toBe(401);
  expect((await refresh(here)).code).toBe('session_ended');
  expect(await statusWith(elsewhere)).toBe(200);
});

test('Suspension takes effect on the next request, and a new sign-in is told why', async () => {
  const client = await server.signUp();
  await suspendUser(server.ctx, client.id);
  expect(await statusWith(client)).toBe(401);
  expect((await refresh(client)).code).toBe('session_ended');
  await expect(server.signIn(client.user.phone)).rejects.toThrow('account_suspended');
});
