import { expect, test } from 'vitest';
import { DAY } from '../../../contract/time';
import { appStore, appStoreSettings } from '../../../server/gateways/appStore';
import { appleError, certificate, fakeApple } from './fakeApple';
import { BUYER, fileOf, parsed, strayIds, testClock, TODAY } from './support';

async function setUp(settings) {
  const clock = testClock();
  const apple = await fakeApple(clock.now);
  const store = appStore(parsed(appStoreSettings, { ...apple.settings, ...settings }), clock.now);
  return { clock, apple, store, lookUp: id => store.lookUp('credits_10', id) };
}

test('A receipt has Apple’s own id and product, whatever the phone claims', async () => {
  const { apple, store } = await setUp();
  apple.sell('42', { quantity: 2 });
  expect(await store.lookUp('credits_100', '0042')).toEqual({
    transactionId: '42',
    productId: 'credits_10',
    buyerId: BUYER,
    quantity: 2,
    state: 'bought',
    test: false,
  });
  expect(apple.requests).toHaveLength(1);
});

test('A refunded purchase is cancelled, and a sandbox one is a test', async () => {
  const { apple, lookUp } = await setUp();
  apple.sell('1', { revocationDate: TODAY });
  apple.sell('2', { environment: 'Sandbox' });
  expect(await lookUp('1')).toMatchObject({ state: 'cancelled', test: false });
  expect(await lookUp('2')).toMatchObject({ state: 'bought', test: true });
});

test('Another app’s, an unknown and an invalid transaction give nothing', async () => {
  const { apple, lookUp } = await setUp();
  apple.sell('1', { bundleId: 'com.other.app' });
  for (const id of ['1', '2', '9'.repeat(40)]) expect(await lookUp(id)).toBeUndefined();
});

test('An id that is not a number is never sent', async () => {
  const { apple, store, lookUp } = await setUp();
  for (const id of strayIds('42')) {
    expect(await lookUp(id)).toBeUndefined();
    await expect(store.finish('credits_10', id)).rejects.toThrow('Not an App Store id');
  }
  expect(apple.requests).toEqual([]);
});

test('While production answers 401, reviewers can buy and no receipt is called unknown', async () => {
  const { apple, store, lookUp } = await setUp();
  apple.sell('1', { environment: 'Sandbox' });
  apple.sell('2');
  apple.intercept = line => line.includes('/Production/') && new Response(null, { status: 401 });
  expect(await lookUp('1')).toMatchObject({ test: true });
  await expect(lookUp('2')).rejects.toThrow(/^The App Store answered 401$/);
  expect(await store.recentRefunds()).toEqual([]);
});

test.each([
  ['Production', 4290000],
  ['Production', 4040003],
  ['Sandbox', 5000001],
])('%s’s error %i is no verdict on the receipt', async (environment, code) => {
  const { apple, lookUp } = await setUp();
  apple.intercept = line => line.includes(environment) && appleError(code);
  await expect(lookUp('1')).rejects.toThrow(String(code));
});

test.each([
  ['key id', () => ({ APP_STORE_KEY_ID: 'KEY2' }), '401'],
  ['root', () => ({ APP_STORE_ROOT_FILE: fileOf(certificate('otherRoot').toString()) }), 'root'],
])('With the wrong %s, neither purchases nor refunds are read', async (_, settings, message) => {
  const { apple, store, lookUp } = await setUp(settings());
  apple.sell('1', { revocationDate: TODAY });
  await expect(lookUp('1')).rejects.toThrow(message);
  await expect(store.recentRefunds()).rejects.toThrow(message);
});

test('Finishing reaches the purchase’s environment, also a day later or twice', async () => {
  const { apple, clock, store } = await setUp();
  apple.sell('1');
  apple.sell('2', { environment: 'Sandbox' });
  for (const id of ['1', '1', '2']) {
    await store.finish('credits_10', id);
    clock.advance(DAY);
  }
  expect([...apple.finished]).toEqual(['1', '2']);
  await expect(store.finish('credits_10', '3')).rejects.toThrow('404');
});

test('Four weeks of refunds are gathered from every page', async () => {
  const { apple, store } = await setUp();
  const ids = Array.from({ length: 31 }, (_, daysAgo) => String(100 + daysAgo));
  ids.forEach((id, daysAgo) => apple.sell(id, { revocationDate: TODAY - daysAgo * DAY }));
  apple.sell('7');
  expect(await store.recentRefunds()).toEqual(ids.slice(0, 29));
  expect(apple.requests).toHaveLength(2);
});
