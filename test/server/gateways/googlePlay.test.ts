import { expect, test } from 'vitest';
import { MINUTE } from '../../../contract/time';
import { googlePlay, googlePlaySettings } from '../../../server/gateways/googlePlay';
import { fakeGoogle, googleError, keyFile } from './fakeGoogle';
import { BUYER, parsed, strayIds, testClock } from './support';

const TOKEN = 'abcdefgh.AO-J1Ox_9';

async function setUp(settings) {
  const clock = testClock();
  const google = await fakeGoogle(clock.now);
  const store = googlePlay(
    parsed(googlePlaySettings, { ...google.settings, ...settings }),
    clock.now,
  );
  return { clock, google, store, lookUp: (token = TOKEN) => store.lookUp('credits_10', token) };
}

test('A receipt names the product that Google sold, whatever the phone claims', async () => {
  const { google, store } = await setUp();
  google.sell(TOKEN);
  expect(await store.lookUp('credits_100', TOKEN)).toEqual({
    transactionId: TOKEN,
    productId: 'credits_10',
    buyerId: BUYER,
    quantity: 1,
    state: 'bought',
    test: false,
  });
});

test.each([
  ['pending', { purchaseState: 'PENDING', offer: { refundableQuantity: 0 } }, { state: 'pending' }],
  ['cancelled', { purchaseState: 'CANCELLED' }, { state: 'cancelled' }],
  ['refunded', { offer: { refundableQuantity: 0 } }, { state: 'cancelled' }],
  ['test', { testPurchaseContext: { fopType: 'TEST' } }, { test: true }],
  ['triple', { offer: { quantity: 3, refundableQuantity: 3 } }, { quantity: 3, state: 'bought' }],
  ['nameless', { obfuscatedExternalAccountId: undefined }, { buyerId: undefined }],
])('A %s purchase is reported as such', async (_, fields, expected) => {
  const { google, lookUp } = await setUp();
  google.sell(TOKEN, fields);
  expect(await lookUp()).toMatchObject(expected);
});

test.each([
  [400, 'invalid'],
  [400, 'purchaseTokenDoesNotMatchPackageName'],
  [404, 'purchaseTokenNotFound'],
  [410, 'purchaseTokenNoLongerValid'],
])('%i %s means that the receipt is unknown', async (status, reason) => {
  const { google, lookUp } = await setUp();
  google.intercept = line => line.startsWith('GET') && googleError(status, reason);
  expect(await lookUp()).toBeUndefined();
});

test.each([
  [401, 'permissionDenied'],
  [403, 'rateLimitExceeded'],
  [404, 'applicationNotFound'],
  [503, 'backendError'],
])('%i %s is no verdict on the receipt', async (status, reason) => {
  const { google, lookUp } = await setUp();
  google.intercept = line => line.startsWith('GET') && googleError(status, reason);
  await expect(lookUp()).rejects.toThrow(`Google Play answered ${status} ${reason}`);
});

test('An unheard-of purchase state is not guessed at', async () => {
  const { google, lookUp } = await setUp();
  google.sell(TOKEN, { purchaseState: 'PURCHASE_STATE_UNSPECIFIED' });
  await expect(lookUp()).rejects.toThrow('unexpected purchaseStateContext.purchaseState');
});

test('An id that is not one plain path segment is never sent', async () => {
  const { google, store, lookUp } = await setUp();
  for (const id of strayIds(TOKEN)) {
    expect(await lookUp(id)).toBeUndefined();
    await expect(store.finish('credits_10', id)).rejects.toThrow('Not a Google Play id');
    await expect(store.finish(id, TOKEN)).rejects.toThrow('Not a Google Play id');
  }
  expect(google.requests).toEqual([]);
});

test('Finishing consumes the purchase, throws when it could not, and can be repeated', async () => {
  const { google, store } = await setUp();
  const offer = google.sell(TOKEN);
  google.intercept = line => line.endsWith(':consume') && googleError(503, 'backendError');
  await expect(store.finish('credits_10', TOKEN)).rejects.toThrow('503');
  google.intercept = () => {};
  await store.finish('credits_10', TOKEN);
  await store.finish('credits_10', TOKEN);
  expect(offer.consumptionState).toBe('CONSUMPTION_STATE_CONSUMED');
});

test('Four weeks of refunds are gathered from every page', async () => {
  const { google, store } = await setUp();
  expect(await store.recentRefunds()).toEqual([]);
  for (const daysAgo of [29, 27, 9, 3, 1, 0]) google.refund(`t${daysAgo}`, daysAgo);
  expect(await store.recentRefunds()).toEqual(['t27', 't9', 't3', 't1', 't0']);
  google.intercept = line => line.includes('token=') && googleError(500, 'backendError');
  await expect(store.recentRefunds()).rejects.toThrow('500');
});

test('One sign-in serves every call until it nears expiry or is revoked', async () => {
  const { clock, google, lookUp } = await setUp();
  google.sell(TOKEN);
  await Promise.all([lookUp(), lookUp(), lookUp()]);
  clock.advance(58 * MINUTE);
  await lookUp();
  expect(google.tokens.size).toBe(1);
  clock.advance(1.5 * MINUTE);
  await lookUp();
  expect(google.tokens.size).toBe(2);
  google.tokens.clear();
  expect(await lookUp()).toMatchObject({ state: 'bought' });
});

test('A refused sign-in is reported without the signed assertion', async () => {
  const { lookUp } = await setUp({ GOOGLE_PLAY_KEY_FILE: keyFile('other@lonsira.example') });
  await expect(lookUp()).rejects.toThrow(/^Google Play answered 400 invalid_grant$/);
});
