import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DAY, HOUR } from '../../contract/time';
import { keyedHash } from '../../server/secrets';
import { serverForFile } from '../support/serverForFile';
import { newNumber } from '../support/testServer';

const server = serverForFile({
  settings: { SMS_DAILY_BUDGET: '10', SMS_EXTRA_COUNTRIES: 'FR', TRUSTED_PROXIES: '1' },
});
const ask = (identifier, headers) =>
  server.anyone.try('POST /auth/request-code', { identifier }, headers);

async function refusalsAmong(length, identifier) {
  const replies = await Promise.all(Array.from({ length }, () => ask(identifier)));
  return replies.flatMap(reply => reply.code ?? []);
}

const breakGateways = () =>
  vi.spyOn(server.standIns.outbox, 'send').mockRejectedValue(new Error('Out of order'));

// Each test starts early on a fresh day, with every count at zero.
beforeEach(() => server.skip(3 * DAY - (server.ctx.now() % DAY) + HOUR));
afterEach(() => vi.restoreAllMocks());

test('A destination gets five codes an hour and ten a day', async () => {
  expect(await refusalsAmong(6, 'awa@ecole.example')).toEqual(['too_many_codes_hour']);
  server.skip(HOUR);
  expect(await refusalsAmong(5, 'AWA@ecole.example')).toEqual([]);
  server.skip(HOUR);
  expect(await ask('awa@ecole.example')).toMatchObject({ status: 429, code: 'too_many_codes_day' });
  server.skip(DAY);
  expect(await refusalsAmong(1, 'awa@ecole.example')).toEqual([]);
});

test("A school's address gets 3,000 codes an hour, and blocks no other address", async () => {
  const school = { 'x-forwarded-for': '192.0.2.1' };
  await ask('a@ecole.example', school);
  const key = keyedHash(server.ctx, 'too_many_requests', '192.0.2.1');
  await server.sql('update counters set uses = 2999 where key = $1', key);

  expect((await ask('b@ecole.example', school)).status).toBe(200);
  expect((await ask('c@ecole.example', school)).code).toBe('too_many_requests');
  expect((await ask('c@ecole.example', { 'x-forwarded-for': '192.0.2.2' })).status).toBe(200);
});

test("The last fifth of a country's daily SMS is kept for existing accounts", async () => {
  const { user } = await server.signUp();
  for (let sent = 1; sent < 8; sent++)
    expect((await ask(newNumber())).body.membersOnly).toBe(false);

  const newcomer = newNumber();
  expect((await ask(newcomer)).body.membersOnly).toBe(true);
  expect(server.lastCode(newcomer)).toBeUndefined();

  await server.signIn(user.phone);
  await server.signIn(user.phone);
  expect((await ask(user.phone)).code).toBe('sms_budget_spent');
  expect((await ask('+221784820931')).body.membersOnly).toBe(false);
});

test('SMS go beyond our 13 countries only where the settings say', async () => {
  expect((await ask('+33 6 12 48 20 93')).status).toBe(200);
  expect((await ask('+32 470 48 20 93')).code).toBe('sms_country_unsupported');
});

test.each([
  ['+22671482093', 'sms_unavailable'],
  ['panne@ecole.example', 'mail_unavailable'],
])('An outage tells %s that it is %s, and uses up none of the limit', async (identifier, cause) => {
  const outage = breakGateways();
  for (let tries = 0; tries < 6; tries++) expect((await ask(identifier)).code).toBe(cause);
  outage.mockRestore();
  expect(await refusalsAmong(5, identifier)).toEqual([]);
});

test.each(['+22671482094', 'panne@lycee.example'])(
  'Asking again and again during an outage leaves %s no more live codes than the limit',
  async identifier => {
    breakGateways();
    for (let tries = 0; tries < 12; tries++) await ask(identifier);
    const live = await server.sql(
      'select from sign_in_codes where not used and expires_at > $1',
      server.ctx.now(),
    );
    expect(live.length).toBeLessThanOrEqual(5);
  },
);
