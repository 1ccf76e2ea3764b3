import { expect, test } from 'vitest';
import { ask, breakDown, modelForFile, movesOf, orderSet } from '../support/ai';
import { serverForFile } from '../support/serverForFile';

const model = modelForFile();
const server = serverForFile({ gateways: { model } });

const setsOf = async client => (await client.sync()).changes.studioSets ?? [];
const cardsOn = fields => ({ order: { kind: 'flashcards', ...fields } });

test.each([
  [{ kind: 'flashcards', topic: 'La digestion' }, 1, 'cards'],
  [{ kind: 'exercises', topic: 'Les fractions' }, 2, 'questions'],
  [{ kind: 'drill', language: 'en', level: 'beginner' }, 1, 'questions'],
  [{ kind: 'drill', language: 'fr', level: 'advanced' }, 1, 'questions'],
])('%o costs %i, once that price has been seen, and is kept', async (order, cost, items) => {
  const awa = await server.signUp({ credits: 5 });
  expect(await orderSet(awa, { order, expectedCost: 0 })).toMatchObject({
    code: 'price_changed',
    details: { cost },
  });
  const { set } = await orderSet(awa, { order, expectedCost: cost });
  expect(set[items].length).toBeGreaterThan(2);
  expect(await setsOf(awa)).toEqual([set]);
  expect(await setsOf(await server.signUp())).toEqual([]);
  expect(await movesOf(awa)).toEqual([5, -cost]);
});

test('a set from a lesson is drawn from that lesson’s text', async () => {
  const awa = await server.signUp({ credits: 1 });
  const [lesson] = (await awa.call('GET /modules/svt-bepc/pack')).lessons;
  const { set } = await orderSet(awa, cardsOn({ lessonId: lesson.id }));
  expect(set.title).toBe(lesson.title);
  expect(JSON.stringify(model.requests)).toContain(
    lesson.bodyMarkdown.match(/\p{L}[\p{L} ]{30}/u)[0],
  );
});

test('no name or contact in a topic reaches the model', async () => {
  const pupil = await server.signUp({ name: 'Wendkuni Sy', credits: 1 });
  await orderSet(pupil, cardsOn({ topic: 'volcans pour wendkuni 70-11-22-33 wk@example.org' }));
  expect(JSON.stringify(model.requests)).toContain('volcans');
  expect(JSON.stringify(model.requests)).not.toMatch(/wendkuni|70-11|example\.org/i);
});

test.each([
  ['no topic', cardsOn({}), 'text_empty'],
  ['an empty topic', cardsOn({ topic: '  ' }), 'text_empty'],
  ['an over-long topic', cardsOn({ topic: 'a'.repeat(201) }), 'topic_too_long'],
  ['a call for help', cardsOn({ topic: 'je veux mourir' }), 'topic_needs_help'],
  ['an unknown lesson', cardsOn({ lessonId: 'maths-3e.rien' }), 'not_found'],
  ['a locked lesson', cardsOn({ lessonId: 'statistique-licence.moyenne' }), 'module_locked'],
  [
    'too few credits',
    { order: { kind: 'exercises', topic: 'Eau' }, expectedCost: 2 },
    'insufficient_credits',
  ],
])('an order with %s is refused before any debit', async (_, body, code) => {
  const awa = await server.signUp({ credits: 1 });
  expect((await orderSet(awa, body)).code).toBe(code);
  expect(model.requests).toEqual([]);
  expect(await movesOf(awa)).toEqual([1]);
});

test('an invalid set is asked for again at no extra cost', async () => {
  const awa = await server.signUp({ credits: 2 });
  model.write = ({ usual }) => (model.requests.length === 1 ? ['{"cards":[{"fro'] : usual());
  expect((await orderSet(awa)).set.cards).not.toEqual([]);
  expect(model.requests.map(({ format }) => format.schema.type)).toEqual(['object', 'object']);
  expect(await movesOf(awa)).toEqual([2, -1]);
});

test.each([
  ['prose', () => ['Voici vos cartes !'], 2],
  ['a set with no cards', () => ['{"cards":[]}'], 2],
  ['nothing', () => [], 1],
  ['an error', breakDown, 1],
])('a model that gives %s is refunded exactly once', async (_, write, tries) => {
  const awa = await server.signUp({ credits: 2 });
  model.write = write;
  for (let sent = 0; sent < 2; sent++)
    expect((await orderSet(awa, { requestId: 'once' })).code).toBe('ai_failed');
  expect(model.requests).toHaveLength(tries);
  expect(await movesOf(awa)).toEqual([2, -1, 1]);
  expect(await setsOf(awa)).toEqual([]);
});

test('an order sent three times at once makes one set for one debit', async () => {
  const awa = await server.signUp({ credits: 3 });
  const replies = await Promise.all([1, 2, 3].map(() => orderSet(awa, { requestId: 'once' })));
  for (const { set } of replies) expect(await setsOf(awa)).toEqual([set]);
  expect(await movesOf(awa)).toEqual([3, -1]);
});

test('a free question’s request id buys no set', async () => {
  const awa = await server.signUp({ credits: 1 });
  await ask(awa, { requestId: 'same' });
  expect((await orderSet(awa, { requestId: 'same' })).code).toBeDefined();
  expect([await setsOf(awa), await movesOf(awa)]).toEqual([[], [1]]);
});
