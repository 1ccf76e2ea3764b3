import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

const withdraw = (client, changes) =>
  client.try('POST /withdrawals', {
    requestId: randomUUID(),
    amount: 2000,
    operator: 'orange',
    msisdn: '76 54 32 10',
    ...changes,
  });

async function standingOf(client) {
  const { items } = await client.call('GET /withdrawals');
  return { earnings: (await client.call('GET /referrals')).earnings, requests: items.length };
}

test('a request to a parent’s number takes the amount at once, and only its owner sees it', async () => {
  const awa = await server.signUp({ earnings: 5000 });
  const { body } = await withdraw(awa, { operator: ' Orange ' });
  expect(body).toEqual({
    id: expect.any(String),
    userId: awa.id,
    amount: 2000,
    currency: 'XOF',
    operator: 'orange',
    msisdn: '+22676543210',
    status: 'requested',
    failureReason: null,
    createdAt: expect.any(String),
  });
  expect(await standingOf(awa)).toEqual({ earnings: 3000, requests: 1 });
  expect(await standingOf(await server.signUp())).toEqual({ earnings: 0, requests: 0 });
});

test('of six different requests at once, one opens and blocks the others', async () => {
  const awa = await server.signUp({ earnings: 50_000 });
  const replies = await Promise.all(Array.from({ length: 6 }, () => withdraw(awa)));
  expect(replies.flatMap(({ code }) => code ?? [])).toEqual(Array(5).fill('withdrawal_open'));
  expect(await standingOf(awa)).toEqual({ earnings: 48_000, requests: 1 });
});

test('one request for all the earnings, sent six times at once, gives one result', async () => {
  const awa = await server.signUp({ earnings: 2000 });
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => withdraw(awa, { requestId: 'same' })),
  );
  expect(replies.map(({ body }) => body)).toEqual(Array(6).fill(replies[0].body));
  expect(await standingOf(awa)).toEqual({ earnings: 0, requests: 1 });
});

test.each([
  [{ amount: -2000 }, 'amount_negative'],
  [{ amount: 2000.5 }, 'amount_fractional'],
  [{ amount: 1e21 }, 'amount_huge'],
  [{ amount: 999 }, 'amount_below_minimum'],
  [{ amount: 0 }, 'amount_below_minimum'],
  [{ amount: 5001 }, 'amount_above_earnings'],
  [{ amount: null }, 'invalid_request'],
  [{ operator: 'mtn' }, 'operator_unknown'],
  [{ msisdn: '+225 07 12 34 56 78' }, 'payout_number_abroad'],
  [{ msisdn: '+225 07 12 34 56 78', operator: 'wave' }, 'payout_number_abroad'],
  [{ msisdn: '70 12 34 56' }, 'payout_number_other_network'],
  [{ msisdn: '25 30 12 34', operator: 'wave' }, 'phone_landline'],
  [{ msisdn: '76 12 34' }, 'phone_too_short'],
  [{ msisdn: '' }, 'phone_too_short'],
])('a request with %j is refused as %s, and moves nothing', async (changes, code) => {
  const awa = await server.signUp({ earnings: 5000 });
  expect(await withdraw(awa, changes)).toMatchObject({ status: 400, code });
  expect(await standingOf(awa)).toEqual({ earnings: 5000, requests: 0 });
});

test('a request can’t choose its own status, currency or owner', async () => {
  const awa = await server.signUp({ earnings: 5000 });
  const { body } = await withdraw(awa, {
    status: 'processing',
    currency: 'XAF',
    userId: randomUUID(),
  });
  expect(body).toMatchObject({ status: 'requested', currency: 'XOF', userId: awa.id });
});

test.each([
  ['BF', 'orange', '00226 05.12.34.56', '+22605123456'],
  ['BF', 'wave', '70\u202f12\u202f34\u202f56', '+22670123456'],
  ['SN', 'orange', '76 123 45 67', '+221761234567'],
  ['BJ', 'moov', '97 12 34 56', '+2290197123456'],
  ['GA', 'airtel', '07 12 34 56', '+24177123456'],
  ['CG', 'mtn', '06 123 45 67', '+242061234567'],
])('in %s, %s pays “%s” as %s', async (country, operator, typed, msisdn) => {
  const client = await server.signUp({ country, earnings: 5000 });
  expect((await withdraw(client, { operator, msisdn: typed })).body).toMatchObject({ msisdn });
});

test('the minimum in Congolese francs is 100,000 centimes', async () => {
  const client = await server.signUp({ country: 'CD', earnings: 500_000 });
  const ask = amount => withdraw(client, { amount, operator: 'vodacom', msisdn: '081 234 5678' });
  expect((await ask(99_900)).code).toBe('amount_below_minimum');
  expect((await ask(100_050)).code).toBe('amount_fractional');
  expect((await ask(100_000)).body).toMatchObject({ amount: 100_000, currency: 'CDF' });
});

test('editing the country, online or offline, changes neither currency nor payout country', async () => {
  const awa = await server.signUp({ country: 'GN', earnings: 5000 });
  await awa.sync({ kind: 'profile', fields: { country: 'BF' } });
  await awa.call('PATCH /me', { country: 'BF' });
  expect((await withdraw(awa, { msisdn: '+22676543210' })).code).toBe('payout_number_abroad');
  expect((await withdraw(awa, { msisdn: '622 12 34 56' })).body.currency).toBe('GNF');
});

test('an account opened outside the 13 countries can’t withdraw', async () => {
  const client = await server.signUp({ country: 'FR', earnings: 5000 });
  expect((await withdraw(client)).code).toBe('withdrawal_country_unsupported');
});
