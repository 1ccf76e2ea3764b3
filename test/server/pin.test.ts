import { afterEach, expect, test } from 'vitest';
import { HOUR } from '../../contract/time';
import { changeContact, give, newFamily, PIN, withdraw } from '../support/family';
import { serverForFile } from '../support/serverForFile';
import { TestSocket } from '../support/socket';
import { supportThread } from '../support/socketThreads';
import { newNumber } from '../support/testServer';

const server = serverForFile();
afterEach(TestSocket.closeAll);
const check = (client, pin) => client.refusal('POST /me/pin/check', { pin });

async function guardedFamily() {
  const family = await newFamily(server, { credits: 10, earnings: 5000 });
  await family.awa.call('PUT /me/pin', { pin: PIN });
  return { ...family, newcomer: await server.signIn(family.awa.user.phone) };
}

async function reset(client) {
  const { sentTo } = await client.call('POST /me/pin/reset-code');
  return client.call('POST /me/pin/reset', { code: server.lastCode(sentTo) });
}

/** The refusals met by each way of taking or destroying the holder's money. */
async function reachForMoney(client, profile) {
  return new Set([
    (await withdraw(client)).code,
    await give(client, profile, 1),
    (await changeContact(server, client, newNumber())).code,
    await client.refusal(`DELETE /profiles/${profile.id}`),
    await client.refusal('DELETE /me'),
  ]);
}

test('Signing in again with the shared number does not get round the PIN', async () => {
  const { newcomer, issa } = await guardedFamily();
  expect(await reachForMoney(newcomer, issa)).toEqual(new Set(['pin_locked']));
  expect(await newcomer.refusal('PUT /me/pin', { pin: null })).toBe('pin_locked');
  for (const route of ['GET /me/export', 'GET /referrals', `DELETE /me/sessions/${issa.id}`])
    expect(await newcomer.refusal(route)).toBe('pin_locked');

  await check(newcomer, PIN);
  expect(await reachForMoney(newcomer, issa)).toEqual(new Set([undefined]));
});

test('A sign-in neither hears nor sends messages until it gives the PIN, and then catches up', async () => {
  const { awa, newcomer } = await guardedFamily();
  const thread = await supportThread(awa);
  const [own, locked] = await Promise.all([TestSocket.open(awa), TestSocket.open(newcomer)]);
  await own.send(thread, 'Before');
  expect((await locked.send(thread, 'Not Awa')).code).toBe('pin_locked');

  await check(newcomer, PIN);
  await own.send(thread, 'After');
  await expect.poll(() => locked.bodies).toEqual(['After']);
  expect(locked.heard('threads:changed')).toHaveLength(1);
});

test('A changed PIN must be proven again on the other phones', async () => {
  const { awa, newcomer, issa } = await guardedFamily();
  await check(newcomer, PIN);
  await awa.call('PUT /me/pin', { pin: '1397' });
  expect(await give(newcomer, issa, 1)).toBe('pin_locked');
  expect(await check(newcomer, PIN)).toBe('pin_wrong');
});

test('Ten guesses a day are judged, even sent together, and a new PIN starts afresh', async () => {
  const { awa, newcomer } = await guardedFamily();
  const refusals = await Promise.all(Array.from({ length: 15 }, () => check(newcomer, '0000')));
  expect(refusals.filter(code => code === 'pin_wrong')).toHaveLength(10);
  expect(await check(newcomer, PIN)).toBe('too_many_pins');
  await reset(awa);
  await awa.call('PUT /me/pin', { pin: '1397' });
  expect(await check(newcomer, '1397')).toBeUndefined();
});

test('Resetting the holder’s PIN pauses the money for 72 hours, whatever PIN comes next', async () => {
  const { newcomer, issa } = await guardedFamily();
  expect(await newcomer.refusal('POST /me/pin/reset', { code: 'none' })).toBe('code_wrong');
  expect((await reset(newcomer)).pinId).toBeNull();
  await newcomer.call('PUT /me/pin', { pin: '1397' });
  server.skip(71 * HOUR);
  expect(await reachForMoney(await server.renew(newcomer), issa)).toEqual(
    new Set(['account_paused']),
  );
  server.skip(HOUR);
  expect(await reachForMoney(await server.renew(newcomer), issa)).toEqual(new Set([undefined]));
});

test('A profile’s PIN is reset with the holder’s code, and pauses nothing', async () => {
  const { awa, newcomer, issa } = await guardedFamily();
  await issa.call('PUT /me/pin', { pin: '1397' });
  expect((await reset(issa)).pinId).toBeNull();
  expect([await give(awa, issa, 1), await give(newcomer, issa, 1)]).toEqual([
    undefined,
    'pin_locked',
  ]);
});

test('A PIN is four digits', async () => {
  const awa = await server.signUp();
  for (const pin of ['', '123', '12345', 'abcd', 1234])
    expect(await awa.refusal('PUT /me/pin', { pin })).toBe('invalid_request');
});
