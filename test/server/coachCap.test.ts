import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../contract/time';
import {
  ask,
  breakDown,
  freeLeft,
  historyOf,
  modelForFile,
  movesOf,
  spendFreeQuestions,
} from '../support/ai';
import { serverForFile } from '../support/serverForFile';

const model = modelForFile();
const server = serverForFile({ gateways: { model } });

/** Moves on to the next time that it is this late in UTC. */
function skipTo(hours, minutes = 0) {
  server.skip(DAY - (server.ctx.now() % DAY) + (hours * 60 + minutes) * MINUTE);
}

const askTen = (client, body) => Promise.all(Array.from({ length: 10 }, () => ask(client, body)));
const count = (replies, ending) =>
  replies.filter(({ code, outcome }) => (code ?? outcome) === ending).length;

test('the sixth question costs one credit, and only once that price has been seen', async () => {
  skipTo(12);
  const awa = await spendFreeQuestions(await server.signUp({ credits: 1 }));
  expect(await ask(awa)).toMatchObject({ code: 'price_changed', details: { cost: 1 } });
  expect(await movesOf(awa)).toEqual([1]);
  expect(await ask(awa, { expectedCost: 1 })).toMatchObject({ user: { creditBalance: 0 } });
  expect((await ask(awa, { expectedCost: 1 })).code).toBe('insufficient_credits');
  expect(await movesOf(awa)).toEqual([1, -1]);
});

test('of ten questions at once on a fresh day, five are free', async () => {
  skipTo(12);
  const awa = await server.signUp({ credits: 10 });
  const replies = await askTen(awa);
  expect([count(replies, 'answered'), count(replies, 'price_changed')]).toEqual([5, 5]);
  expect(await movesOf(awa)).toEqual([10]);
});

test('ten paid questions at once spend no more than the balance', async () => {
  skipTo(12);
  const awa = await spendFreeQuestions(await server.signUp({ credits: 2 }));
  const replies = await askTen(awa, { expectedCost: 1 });
  expect([count(replies, 'answered'), count(replies, 'insufficient_credits')]).toEqual([2, 8]);
  expect(await movesOf(awa)).toEqual([2, -1, -1]);
});

test('a request repeated during and after its answer is paid and answered once', async () => {
  skipTo(12);
  const awa = await spendFreeQuestions(await server.signUp({ credits: 5 }));
  const replies = await askTen(awa, { requestId: 'once', expectedCost: 1 });
  replies.push(await ask(awa, { requestId: 'once' }));
  const history = await historyOf(awa);
  expect(history).toHaveLength(6);
  for (const reply of replies)
    expect(reply).toMatchObject({ id: history[0].id, text: history[0].answer });
  expect(await movesOf(awa)).toEqual([5, -1]);
});

test.each([
  ['BF', 23],
  ['CM', 22],
])('free questions come back at midnight in %s, and not before', async (country, hours) => {
  skipTo(hours, 56);
  const pupil = await spendFreeQuestions(await server.signUp({ country, credits: 1 }));
  server.skip(2 * MINUTE);
  expect((await ask(pupil)).code).toBe('price_changed');
  server.skip(2 * MINUTE);
  expect(await ask(pupil, { expectedCost: 1 })).toMatchObject({ details: { cost: 0 } });
  expect((await ask(pupil)).freeLeft).toBe(4);
  expect(await movesOf(pupil)).toEqual([1]);
});

test('moving to a country where it is already tomorrow brings no new questions', async () => {
  skipTo(23, 30);
  const awa = await spendFreeQuestions(await server.signUp({ country: 'BF' }));
  await awa.call('PATCH /me', { country: 'CM' });
  expect(await freeLeft(awa)).toBe(0);
});

test('a question that fails after midnight gives nothing extra to the new day', async () => {
  skipTo(23, 58);
  const awa = await server.signUp();
  model.hold('', breakDown);
  const late = ask(awa);
  await expect.poll(() => model.waiting).toBe(1);
  server.skip(3 * MINUTE);
  model.write = undefined;
  await ask(awa);
  model.release();
  expect((await late).code).toBe('ai_failed');
  expect(await freeLeft(awa)).toBe(4);
});
