import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile({ settings: { STORE_REVIEWERS: 'Reviewer@lonsira.example' } });
const { store } = server.standIns;
afterEach(() => vi.restoreAllMocks());

const purchaseBy = (buyer, productId = 'credits_10') => ({
  store: 'google',
  productId,
  transactionId: `dev:${buyer.id}:${productId}:${randomUUID()}`,
});
const verify = (client, purchase) => client.try('POST /credits/verify', purchase);
const movementsOf = async client =>
  (await client.call('GET /credits/history')).items.map(
    ({ reason, delta }) => `${reason} ${delta}`,
  );

async function storeSays({ productId, transactionId }, changes) {
  const receipt = await store.lookUp(productId, transactionId);
  vi.spyOn(store, 'lookUp').mockResolvedValueOnce({ ...receipt, ...changes });
}

describe('a receipt', () => {
  test.each([10, 30, 100])('for the pack of %i credits that many', async credits => {
    const awa = await server.signUp();
    const { body } = await verify(awa, purchaseBy(awa, `credits_${credits}`));
    expect(body).toMatchObject({ credits, user: { creditBalance: credits } });
  });

  test('for three packs, with the buyer’s id in capitals, credits all three', async () => {
    const awa = await server.signUp();
    const purchase = purchaseBy(awa);
    await storeSays(purchase, { quantity: 3, buyerId: awa.id.toUpperCase() });
    await verify(awa, purchase);
    expect(await movementsOf(awa)).toEqual(['purchase 30']);
  });

  test('sent six times at once is credited once', async () => {
    const awa = await server.signUp();
    const purchase = purchaseBy(awa);
    const replies = await Promise.all(Array.from({ length: 6 }, () => verify(awa, purchase)));
    expect(replies.flatMap(({ code }) => code ?? [])).toEqual(Array(5).fill('already_credited'));
    expect(await movementsOf(awa)).toEqual(['purchase 10']);
  });

  test('replayed under another spelling that the store accepts is credited once', async () => {
    const awa = await server.signUp();
    const purchase = purchaseBy(awa);
    await verify(awa, purchase);
    await storeSays(purchase, {});
    const replay = await verify(awa, { ...purchase, transactionId: `0${purchase.transactionId}` });
    expect(replay.code).toBe('already_credited');
  });

  test('shown by someone else is refused, and stays good for its buyer', async () => {
    const [awa, issa] = [await server.signUp(), await server.signUp()];
    const purchase = purchaseBy(awa);
    expect((await verify(issa, purchase)).code).toBe('receipt_wrong_buyer');
    await verify(awa, purchase);
    expect([await movementsOf(awa), await movementsOf(issa)]).toEqual([['purchase 10'], []]);
  });

  test.each([
    ['that is forged', { transactionId: 'made-up' }, 'receipt_unknown'],
    ['passed off as a larger pack', { productId: 'credits_100' }, 'receipt_wrong_product'],
    ['for no pack of ours', { productId: 'constructor' }, 'receipt_wrong_product'],
    ['from a store that isn’t set up', { store: 'apple' }, 'store_unavailable'],
  ])('%s moves nothing', async (_, changes, code) => {
    const awa = await server.signUp();
    expect((await verify(awa, { ...purchaseBy(awa), ...changes })).code).toBe(code);
    expect(await movementsOf(awa)).toEqual([]);
  });

  test.each([
    [{ state: 'pending' }, 'purchase_pending'],
    [{ state: 'cancelled' }, 'purchase_cancelled'],
    [{ test: true }, 'purchase_is_test'],
    [{ buyerId: undefined }, 'receipt_wrong_buyer'],
  ])(
    'of which the store says %o is refused as %s, without being used up',
    async (changes, code) => {
      const awa = await server.signUp();
      const purchase = purchaseBy(awa);
      await storeSays(purchase, changes);
      expect((await verify(awa, purchase)).code).toBe(code);
      expect(await movementsOf(awa)).toEqual([]);
      expect((await verify(awa, purchase)).body.credits).toBe(10);
    },
  );

  test('for a test purchase is credited to a listed reviewer', async () => {
    const reviewer = await server.signUp({ identifier: 'reviewer@lonsira.example' });
    const purchase = purchaseBy(reviewer);
    await storeSays(purchase, { test: true });
    expect((await verify(reviewer, purchase)).body.credits).toBe(10);
  });

  test('that the store fails to check can be sent again', async () => {
    const awa = await server.signUp();
    const purchase = purchaseBy(awa);
    vi.spyOn(store, 'lookUp').mockRejectedValueOnce(new Error('timed out'));
    expect(await verify(awa, purchase)).toMatchObject({ status: 503, code: 'store_unavailable' });
    await verify(awa, purchase);
    expect(await movementsOf(awa)).toEqual(['purchase 10']);
  });
});

test('the phone is told which stores can be checked, before anyone pays', async () => {
  const awa = await server.signUp();
  expect(await awa.call('GET /credits/stores')).toEqual({ stores: ['google'] });
});

test('the store is told of a delivery until it has heard, and then no more', async () => {
  await server.runJob('purchases');
  const awa = await server.signUp();
  const purchase = purchaseBy(awa);
  await verify(awa, purchase);
  const finish = vi.spyOn(store, 'finish').mockRejectedValueOnce(new Error('timed out'));
  await expect(server.runJob('purchases')).rejects.toThrow('timed out');
  await server.runJob('purchases');
  await server.runJob('purchases');
  expect(store.finished).toContain(purchase.transactionId);
  expect(finish).toHaveBeenCalledTimes(2);
});

describe('a store’s refund', () => {
  async function refundAfter(...unlocks) {
    const buyer = await server.signUp();
    const purchase = purchaseBy(buyer);
    await verify(buyer, purchase);
    for (const [id, expectedCost] of unlocks)
      await buyer.call(`POST /modules/${id}/unlock`, { requestId: id, expectedCost });
    store.refunded.push('never-credited', purchase.transactionId);
    await Promise.all([server.runJob('storeRefunds'), server.runJob('storeRefunds')]);
    return buyer;
  }

  test('takes back an untouched pack', async () => {
    expect(await movementsOf(await refundAfter())).toEqual(['store_refund -10', 'purchase 10']);
  });

  test('takes back what is left, once, and spares a later purchase', async () => {
    const awa = await refundAfter(['statistique-licence', 4]);
    await verify(awa, purchaseBy(awa, 'credits_30'));
    await server.runJob('storeRefunds');
    expect(await movementsOf(awa)).toEqual([
      'purchase 30',
      'store_refund -6',
      'unlock -4',
      'purchase 10',
    ]);
  });

  test('takes nothing when all is spent', async () => {
    const awa = await refundAfter(['statistique-licence', 4], ['econometrie-master', 6]);
    expect(await movementsOf(awa)).toEqual(['unlock -6', 'unlock -4', 'purchase 10']);
  });
});
