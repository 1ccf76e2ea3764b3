import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const PAID = 'statistique-licence';

const unlock = (client, { id = PAID, expectedCost = 4, requestId = randomUUID() } = {}) =>
  client.try(`POST /modules/${id}/unlock`, { requestId, expectedCost });
const balanceOf = async client => (await client.call('GET /me')).creditBalance;
const reprice = (ids, cost) =>
  server.sql('update modules set credit_cost = $2 where id = any($1)', ids, cost);

describe('unlocking', () => {
  test('charges the price, opens the module and shows in the history', async () => {
    const awa = await server.signUp({ credits: 10 });
    expect((await unlock(awa)).body).toMatchObject({
      unlock: { id: PAID, credits: 4 },
      user: { creditBalance: 6 },
    });
    expect((await awa.call(`GET /modules/${PAID}/pack`)).module.id).toBe(PAID);
    expect((await awa.call('GET /credits/history')).items).toMatchObject([
      { delta: -4, reason: 'unlock', moduleTitle: 'Statistique en licence' },
      { delta: 10, reason: 'grant' },
    ]);
  });

  test('may spend the last credit, but not one more', async () => {
    const [enough, short] = [
      await server.signUp({ credits: 4 }),
      await server.signUp({ credits: 3 }),
    ];
    expect((await unlock(enough)).body.user.creditBalance).toBe(0);
    expect(await unlock(short)).toMatchObject({ status: 402, code: 'insufficient_credits' });
    expect(await balanceOf(short)).toBe(3);
    expect(await short.refusal(`GET /modules/${PAID}/pack`)).toBe('module_locked');
  });

  test('ten modules of 4 at once on a balance of 10 succeeds twice', async () => {
    const ids = ['cp', 'ce1', 'ce2', 'cm1', 'cm2'].flatMap(grade => [
      `maths-${grade}`,
      `francais-${grade}`,
    ]);
    await reprice(ids, 4);
    const awa = await server.signUp({ credits: 10 });
    const replies = await Promise.all(ids.map(id => unlock(awa, { id })));
    expect(replies.flatMap(({ code }) => code ?? [])).toEqual(
      Array(8).fill('insufficient_credits'),
    );
    expect(await balanceOf(awa)).toBe(2);
    expect((await awa.sync()).changes.unlocks).toHaveLength(2);
  });

  test.each([
    ['one request id', 'same'],
    ['different request ids', undefined],
  ])(
    'one module five times at once, under %s, charges once and gives one result',
    async (_, requestId) => {
      const awa = await server.signUp({ credits: 10 });
      const replies = await Promise.all(
        Array.from({ length: 5 }, () => unlock(awa, { requestId })),
      );
      expect(replies.map(({ body }) => body)).toEqual(Array(5).fill(replies[0].body));
      expect(await balanceOf(awa)).toBe(6);
    },
  );

  test('again gives the first result, even once the price has changed', async () => {
    const awa = await server.signUp({ credits: 5 });
    const request = { id: 'gestion-projet-master', expectedCost: 5, requestId: 'first' };
    const first = await unlock(awa, request);
    await reprice([request.id], 9);
    expect(await unlock(awa, request)).toMatchObject({ status: 200, body: first.body });
  });

  test('refuses a request id that paid for something else, but only for its own user', async () => {
    const [awa, issa] = [
      await server.signUp({ credits: 10 }),
      await server.signUp({ credits: 10 }),
    ];
    const other = { id: 'cep-blanc-2', expectedCost: 2, requestId: 'shared' };
    await unlock(awa, { requestId: 'shared' });
    expect((await unlock(awa, other)).code).toBe('request_id_taken');
    await unlock(issa, other);
    expect([await balanceOf(awa), await balanceOf(issa)]).toEqual([6, 8]);
  });

  test.each([0, 3, 5])(
    'at a shown price of %i charges nothing and names the real one',
    async expectedCost => {
      const awa = await server.signUp({ credits: 10 });
      expect((await unlock(awa, { expectedCost })).body.error).toMatchObject({
        code: 'price_changed',
        details: { cost: 4 },
      });
      expect(await balanceOf(awa)).toBe(10);
    },
  );

  test.each([
    [{ expectedCost: -4 }, 'invalid_request'],
    [{ expectedCost: 4.5 }, 'invalid_request'],
    [{ expectedCost: null }, 'invalid_request'],
    [{ requestId: '' }, 'invalid_request'],
    [{ id: 'no-such-module' }, 'not_found'],
    [{ id: 'maths-3e', expectedCost: 0 }, 'already_free'],
  ])('with %j is refused as %s', async (request, code) => {
    const awa = await server.signUp({ credits: 10 });
    expect((await unlock(awa, request)).code).toBe(code);
    expect(await balanceOf(awa)).toBe(10);
  });
});

describe('a locked module', () => {
  async function boughtPack() {
    const buyer = await server.signUp({ credits: 4 });
    await unlock(buyer);
    const { body, headers } = await buyer.try(`GET /modules/${PAID}/pack`);
    return { ...body, etag: headers.get('etag') };
  }

  test('shows its outline, and neither its text nor its media', async () => {
    const { lessons, media, etag } = await boughtPack();
    const awa = await server.signUp({ credits: 10 });
    const outline = await awa.call(`GET /modules/${PAID}`);
    expect(outline.lessons).toEqual(lessons.map(({ id, title }) => ({ id, title })));
    expect(JSON.stringify(outline)).not.toMatch(/"(prompt|correct|explanation)"/);
    for (const part of ['pack', `media/${media[0].key}`]) {
      const reply = await awa.try(`GET /modules/${PAID}/${part}`, undefined, {
        'if-none-match': etag,
      });
      expect(reply.code).toBe('module_locked');
    }
  });

  test('doesn’t give its answers away by marking an attempt', async () => {
    const {
      module,
      quizzes: [{ id, questions }],
    } = await boughtPack();
    const awa = await server.signUp();
    const { results, changes } = await awa.sync({
      kind: 'attempt',
      quizId: id,
      version: module.version,
      choices: questions.map(() => [0]),
      secondsBeforeEnd: [],
      durationSec: 1,
    });
    expect(changes.attempts).toBeUndefined();
    expect(results[0].refusal).toBe('module_locked');
  });
});

test('the history pages through its owner’s movements alone, newest first', async () => {
  const awa = await server.signUp();
  await server.signUp({ credits: 99 });
  const amounts = Array.from({ length: 35 }, (_, index) => index + 1);
  for (const credits of amounts)
    await server.anyone.call('POST /dev/grant', { userId: awa.id, credits });
  const first = await awa.call('GET /credits/history');
  await unlock(awa);
  const second = await awa.call(`GET /credits/history?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ delta }) => delta)).toEqual(amounts.reverse());
  expect(second.nextCursor).toBeUndefined();
});
