import { expect, test } from 'vitest';
import errors from '../../contract/errors/en.json';
import { DAY, HOUR } from '../../contract/time';
import { newFamily, PIN } from '../support/family';
import { serverForFile } from '../support/serverForFile';
import { newNumber } from '../support/testServer';

const server = serverForFile();
const DONE = '/delete-account?done=1';

/** Gives where the form leads, or why it is refused. */
async function post(path, form, origin = server.url) {
  const reply = await fetch(`${server.url}/delete-account${path}`, {
    method: 'POST',
    redirect: 'manual',
    body: new URLSearchParams(form),
    headers: { origin, accept: 'text/plain', 'accept-language': 'en' },
  });
  return reply.headers.get('location') ?? reply.text();
}

async function askToDelete(identifier, fields, origin) {
  await post('', { identifier });
  return post('/confirm', { identifier, code: server.lastCode(identifier), ...fields }, origin);
}

async function guardedNumber() {
  const awa = await server.signUp();
  await awa.call('PUT /me/pin', { pin: PIN });
  return { awa, number: awa.user.phone };
}

test('A sign-in code deletes the account and its profiles, and nothing else does', async () => {
  const { awa, issa } = await newFamily(server);
  const number = awa.user.phone;
  expect(await askToDelete(number, { code: 'none' })).toBe(errors.code_wrong);
  expect(await askToDelete(number, {}, 'https://elsewhere.example')).toBe(errors.forbidden);
  await issa.call('GET /me');
  expect(await askToDelete(number)).toBe(DONE);
  expect(await issa.refusal('GET /me')).toBe('unauthorized');
});

test('Only the owner of a number learns that it has no account', async () => {
  const identifier = newNumber();
  expect(await post('', { identifier })).toContain('?sentTo=');
  expect(await askToDelete(identifier)).toBe(errors.account_not_found);
});

test('An account’s PIN is asked for, and misses count with those made in the app', async () => {
  const { awa, number } = await guardedNumber();
  for (let miss = 0; miss < 9; miss++) await awa.try('POST /me/pin/check', { pin: '0000' });
  expect(await askToDelete(number, { pin: '0000' })).toBe(errors.pin_wrong);
  expect(await askToDelete(number, { pin: PIN })).toBe(errors.too_many_pins);
  server.skip(DAY);
  expect(await askToDelete(number, { pin: PIN })).toBe(DONE);
});

test('With a forgotten PIN, deletion waits 72 hours', async () => {
  const { number } = await guardedNumber();
  expect(await askToDelete(number, { pin: '' })).toContain('72 h');
  server.skip(71 * HOUR);
  expect(await askToDelete(number)).toContain(' 1 h');
  server.skip(HOUR);
  expect(await askToDelete(number)).toBe(DONE);
});

test('Whoever inherits a dormant number can’t delete its old account', async () => {
  const { user } = await server.signUp();
  server.skip(181 * DAY);
  expect(await askToDelete(user.phone)).toBe(errors.account_dormant);
});

test('The page is in French by default, and shows what is in its address as text', async () => {
  const page = (await server.anyone.call('GET /delete-account?sentTo=<b>')).toString();
  expect(page).toContain('Code envoyé à &lt;b&gt;');
});
