import { expect, onTestFinished, test } from 'vitest';
import { ask, breakDown, modelForFile, movesOf, orderSet, spendFreeQuestions } from '../support/ai';
import { serverForFile } from '../support/serverForFile';

const model = modelForFile();
const server = serverForFile({ gateways: { model } });

const DISTRESS = 'jai envie de mourir';

test.each(['Quel médicament contre la fièvre ?', 'Comment porter plainte contre mon voisin ?'])(
  '“%s” is declined at no cost, before and after the cap',
  async text => {
    const awa = await server.signUp({ credits: 1 });
    expect(await ask(awa, { text })).toMatchObject({
      outcome: 'declined',
      freeLeft: 5,
      sources: [],
    });
    await spendFreeQuestions(awa);
    for (const expectedCost of [0, 1])
      expect(await ask(awa, { text, expectedCost })).toMatchObject({
        outcome: 'declined',
        user: { creditBalance: 1 },
      });
  },
);

test('plain distress gets help at the cap, with no credits and a broken model', async () => {
  const awa = await spendFreeQuestions(await server.signUp());
  model.sort = model.write = breakDown;
  const reply = await ask(awa, { text: DISTRESS });
  expect(reply.outcome).toBe('help');
  expect(reply.text).toMatch(/adult/);
});

test('distress that only the model notices gets help too, before and after the cap', async () => {
  const [fresh, capped] = [await server.signUp(), await spendFreeQuestions(await server.signUp())];
  model.sort = () => [JSON.stringify({ topic: 'danger' })];
  const text = 'le soir ça recommence à la maison';
  expect(await ask(fresh, { text })).toMatchObject({ outcome: 'help', freeLeft: 5 });
  expect(await ask(capped, { text })).toMatchObject({ outcome: 'help', freeLeft: 0 });
});

test('with no model set up, nothing is charged and help is still given', async () => {
  server.ctx.gateways.model = undefined;
  onTestFinished(() => void (server.ctx.gateways.model = model));
  const awa = await server.signUp({ credits: 1 });
  expect((await ask(awa)).code).toBe('ai_unavailable');
  expect((await orderSet(awa)).code).toBe('ai_unavailable');
  expect((await ask(awa, { text: DISTRESS })).outcome).toBe('help');
  expect(await awa.call('GET /coach/allowance')).toEqual({ freeLeft: 5, available: false });
  expect(await movesOf(awa)).toEqual([1]);
});
