import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../contract/time';
import { serverForFile } from '../support/serverForFile';
import { newNumber } from '../support/testServer';

const server = serverForFile();
const verify = (identifier, code, extra) =>
  server.anyone.try('POST /auth/verify', { identifier, code, ...extra });
const refusal = async (...args) => (await verify(...args)).code;
const otherThan = code => String(999_999 - code).padStart(6, '0');

async function awaitingCode() {
  const number = newNumber();
  return { number, code: await server.requestCode(number) };
}

test('A first sign-in makes an empty account, in the country of the dialling code', async () => {
  const client = await server.signIn('+221 78 482 09 31');
  expect(client.isNew).toBe(true);
  expect(await client.call('GET /me')).toMatchObject({ country: 'SN', role: null, name: '' });
});

test.each([
  ['+22671482093', '00226 71.48.20.93'],
  ['awa@ecole.example', ' AWA@Ecole.example '],
])('%j and %j reach one account', async (identifier, respelt) => {
  const { id } = await server.signUp({ identifier });
  expect(await server.signIn(respelt)).toMatchObject({ isNew: false, user: { id } });
});

test('A landline is refused by name', async () => {
  const landline = { identifier: '25 36 48 20', country: 'BF' };
  expect(await server.anyone.try('POST /auth/request-code', landline)).toMatchObject({
    status: 400,
    body: { error: { code: 'phone_landline', message: expect.stringContaining('landline') } },
  });
});

test('A code works once, even when it is sent five times together', async () => {
  const { number, code } = await awaitingCode();
  const outcomes = await Promise.all(Array.from({ length: 5 }, () => refusal(number, code)));
  expect(outcomes.sort()).toEqual([...Array(4).fill('code_used'), undefined]);
});

test('A code may be typed with spaces, and works for its own number alone', async () => {
  const { number, code } = await awaitingCode();
  expect(await refusal(newNumber(), code)).toBe('code_wrong');
  expect(await refusal(number, code.replace(/^.../, ' $& '))).toBeUndefined();
});

test.each([
  [9, undefined],
  [10, 'code_expired'],
])('After %i minutes, the refusal of a code is %s', async (minutes, expected) => {
  const { number, code } = await awaitingCode();
  server.skip(minutes * MINUTE);
  expect(await refusal(number, code)).toBe(expected);
});

test.each([
  [4, undefined],
  [5, 'too_many_code_guesses'],
])('After %i wrong tries, the refusal of the right code is %s', async (length, expected) => {
  const { number, code } = await awaitingCode();
  await Promise.all(Array.from({ length }, () => verify(number, otherThan(code))));
  expect(await refusal(number, code)).toBe(expected);
});

test('A resend leaves the earlier code valid, and signing in spends both', async () => {
  const { number, code } = await awaitingCode();
  const resent = await server.requestCode(number);
  expect(await refusal(number, code)).toBeUndefined();
  expect(await refusal(number, resent)).toBe('code_used');
});

test('Neither a code nor its destination is stored in the clear', async () => {
  const { number, code } = await awaitingCode();
  const stored = (await server.sql('select * from sign_in_codes')).flatMap(Object.values);
  expect(stored).not.toEqual([]);
  expect(stored.filter(value => [number, code].includes(value))).toEqual([]);
});

test('Replies are the same whether or not the number has an account', async () => {
  async function repliesFor(identifier) {
    const { sentTo, ...sent } = await server.anyone.call('POST /auth/request-code', { identifier });
    return [sent, (await verify(identifier, otherThan(server.lastCode(sentTo)))).body];
  }
  const { user } = await server.signUp();
  expect(await repliesFor(user.phone)).toEqual(await repliesFor(newNumber()));
});

test('An SMS is proof enough just short of 180 days after the last use of the app', async () => {
  const client = await server.signUp();
  server.skip(100 * DAY);
  await (await server.renew(client)).call('GET /me');
  server.skip(180 * DAY - HOUR);
  expect((await server.signIn(client.user.phone)).id).toBe(client.id);
});

test('After 180 idle days an SMS shows nothing, and offers a fresh account', async () => {
  const { id, user } = await server.signUp();
  server.skip(180 * DAY + HOUR);
  const code = await server.requestCode(user.phone);
  expect((await verify(user.phone, code)).body).toEqual({
    error: { code: 'account_dormant', message: expect.any(String) },
  });

  const { body } = await verify(user.phone, code, { startFresh: true });
  expect(body).toMatchObject({ isNew: true, user: { name: '', phone: user.phone } });
  expect(body.user.id).not.toBe(id);
});

test("A dormant account's e-mail is its second proof", async () => {
  const number = newNumber();
  const { id, user } = await server.signUp({ identifier: 'dormant@ecole.example' });
  await server.sql('update users set phone = $1 where id = $2', number, id);
  server.skip(181 * DAY);
  expect((await server.signIn(user.email)).id).toBe(id);
  expect((await server.signIn(number)).id).toBe(id);
});

test('Asking for a fresh account leaves an active one in place', async () => {
  const { id, user } = await server.signUp();
  expect((await server.signIn(user.phone, { startFresh: true })).id).toBe(id);
});
