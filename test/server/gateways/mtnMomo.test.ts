import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR } from '../../../contract/time';
import { mtnMomo, mtnMomoSettings } from '../../../server/gateways/mtnMomo';
import { startFakeMtn } from '../../support/fakeMtn';
import { parsed, testClock } from './support';

const SEND = 'POST /disbursement/v1_0/transfer';
const processing = { status: 'processing' };
const newPayout = fields => ({
  id: randomUUID(),
  amount: 2000,
  currency: 'XOF',
  country: 'CI',
  operator: 'mtn',
  msisdn: '+2250512345678',
  ...fields,
});

async function setUp(settings) {
  const clock = testClock();
  const mtn = await startFakeMtn(clock);
  onTestFinished(mtn.close);
  const connect = () =>
    mtnMomo(parsed(mtnMomoSettings, { ...mtn.settings, ...settings }), clock.now);
  const payouts = connect();
  const outcomeOf = payout => payouts.advance(payout).then(() => payouts.advance(payout));
  return { clock, mtn, connect, payouts, outcomeOf, payout: newPayout() };
}

test('A payout is sent once, stays processing while pending, then is paid', async () => {
  const { mtn, payouts, outcomeOf, payout } = await setUp();
  mtn.decide = () => ({ status: 'PENDING' });
  expect(await outcomeOf(payout)).toEqual(processing);
  mtn.decide = () => ({ status: 'SUCCESSFUL', financialTransactionId: 363440463 });
  expect(await payouts.advance(payout)).toEqual({ status: 'paid', reference: '363440463' });
  const { country, operator, ...sent } = payout;
  expect(mtn.payments).toMatchObject([sent]);
  expect(mtn.requests.filter(line => line === SEND)).toHaveLength(1);
});

test('Each country pays from its own account, and the sandbox pays in euros', async () => {
  const { mtn, payouts } = await setUp({ MTN_BJ_ENVIRONMENT: 'Sandbox' });
  for (const [country, currency] of Object.entries({ BJ: 'XOF', CG: 'XAF', CM: 'XAF', GN: 'GNF' }))
    await payouts.advance(newPayout({ country, currency }));
  expect(mtn.payments.map(payment => payment.currency)).toEqual(['EUR', 'XAF', 'XAF', 'GNF']);
});

test('Only MTN wallets in countries with credentials are served', async () => {
  const { mtn, payouts, payout } = await setUp({
    MTN_CM_API_USER: undefined,
    MTN_CM_API_KEY: undefined,
    MTN_CM_SUBSCRIPTION_KEY: undefined,
  });
  expect(payouts.serves(payout)).toBe(true);
  for (const other of [{ operator: 'orange' }, { country: 'CM' }, { country: 'BF' }].map(
    newPayout,
  )) {
    expect(payouts.serves(other)).toBe(false);
    await expect(payouts.advance(other)).rejects.toThrow('No MTN account');
  }
  expect(mtn.requests).toEqual([]);
});

test.each([
  ['PAYEE_NOT_FOUND', 'payout_no_wallet'],
  [{ code: 'PAYEE_NOT_ALLOWED_TO_RECEIVE' }, 'payout_cannot_receive'],
  [{ code: 'NOT_ENOUGH_FUNDS' }, 'payout_refused'],
  ['COULD_NOT_PERFORM_TRANSACTION', 'payout_refused'],
  [undefined, 'payout_refused'],
])('A transfer that failed with %j gives %s', async (reason, expected) => {
  const { mtn, outcomeOf, payout } = await setUp();
  mtn.decide = () => ({ status: 'FAILED', reason });
  expect(await outcomeOf(payout)).toEqual({ status: 'failed', reason: expected });
});

test('An unheard-of status is not a failure', async () => {
  const { mtn, outcomeOf, payout } = await setUp();
  mtn.decide = () => ({ status: 'TIMEOUT' });
  await expect(outcomeOf(payout)).rejects.toThrow('unexpected status');
});

test('When MTN pays but its reply is lost, the payment is found and not repeated', async () => {
  const { mtn, payouts, payout } = await setUp();
  mtn.fault = line => line === SEND && 'loseReply';
  await expect(payouts.advance(payout)).rejects.toThrow('gave no answer');
  expect(await payouts.advance(payout)).toEqual({ status: 'paid', reference: '7000000' });
  expect(mtn.payments).toHaveLength(1);
});

test('A number refused at once for having no wallet fails', async () => {
  const { mtn, payouts, payout } = await setUp();
  mtn.fault = line => line === SEND && { status: 500, code: 'PAYEE_NOT_FOUND' };
  expect(await payouts.advance(payout)).toEqual({ status: 'failed', reason: 'payout_no_wallet' });
});

test.each([
  [undefined, 'processing'],
  [{ status: 400 }, 'unknown'],
  [{ status: 500, code: 'NOT_ENOUGH_FUNDS' }, 'unknown'],
  [{ status: 500, code: 'PAYEE_NOT_FOUND' }, 'paid'],
])('Overtaken by another process, a send that meets %j is %s', async (fault, status) => {
  const { mtn, connect, payouts, payout } = await setUp();
  mtn.fault = async line => {
    if (line !== SEND) return;
    mtn.fault = () => {};
    await connect().advance(payout);
    return fault;
  };
  expect(await payouts.advance(payout).catch(() => ({ status: 'unknown' }))).toMatchObject({
    status,
  });
  expect(mtn.payments).toHaveLength(1);
});

test('Through any faults, two processes pay once and never report a failure', async () => {
  const { mtn, connect, outcomeOf } = await setUp();
  const processes = [connect(), connect()];
  const refusals = [400, 401, 403, 404, 409, 500, 503].map(status => ({ status }));
  const anyFaults = fc.array(
    fc.option(fc.constantFrom('drop', 'loseReply', ...refusals), { freq: 2 }),
  );
  const paysOnce = async faults => {
    const payout = newPayout();
    const left = [...faults];
    mtn.fault = () => left.shift();
    do {
      const results = await Promise.allSettled(processes.map(each => each.advance(payout)));
      expect(results.map(result => result.value?.status)).not.toContain('failed');
    } while (left.length > 0);
    expect(await outcomeOf(payout)).toMatchObject({ status: 'paid' });
    expect(mtn.payments.splice(0)).toMatchObject([{ id: payout.id }]);
  };
  await fc.assert(fc.asyncProperty(anyFaults, paysOnce), { numRuns: 40 });
});

test('The token is kept, and renewed once expired or revoked', async () => {
  const { clock, mtn, payouts, outcomeOf, payout } = await setUp();
  await outcomeOf(payout);
  for (const spoil of [() => clock.advance(HOUR), mtn.revokeTokens]) {
    spoil();
    expect(await payouts.advance(payout)).toMatchObject({ status: 'paid' });
  }
  expect(mtn.requests.filter(line => line.endsWith('/token/'))).toHaveLength(3);
});

test.each(['MTN_CI_API_KEY', 'MTN_CI_SUBSCRIPTION_KEY'])('A wrong %s is not quoted', async name => {
  const { payouts, payout } = await setUp({ [name]: 'wrong' });
  await expect(payouts.advance(payout)).rejects.toThrow(/^MTN MoMo answered 401$/);
});
