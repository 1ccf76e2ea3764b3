import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const completion = { kind: 'completion', lessonId: 'maths-3e.racines-carrees' };
let attempt;

beforeAll(async () => {
  const { module, quizzes } = await (await server.signUp()).call('GET /modules/maths-3e/pack');
  const [{ id, questions }] = quizzes;
  attempt = {
    kind: 'attempt',
    quizId: id,
    version: module.version,
    choices: questions.map((question, index) => (index < 2 ? question.correct : [])),
    secondsBeforeEnd: questions.map((_, index) => 50 - index),
    durationSec: 60,
  };
});

const attempts = length =>
  Array.from({ length }, () => ({ id: randomUUID(), at: 0, work: attempt }));
const send = (client, items, cursor) => client.call('POST /sync', { sentAt: 0, items, cursor });
const stored = client => server.sql('select from attempts where user_id = $1', client.id);

test('The server grades an attempt itself, and keeps the time of each answer', async () => {
  const { changes } = await (await server.signUp()).sync({ ...attempt, score: 6 });
  const [{ score, answers }] = changes.attempts;
  expect(score).toBe(2);
  expect(answers.map(answer => answer.secondsBeforeEnd)).toEqual(attempt.secondsBeforeEnd);
});

test('An item sent many times at once is acknowledged each time and stored once', async () => {
  const pupil = await server.signUp();
  const [item] = attempts(1);
  const replies = await Promise.all(Array.from({ length: 5 }, () => send(pupil, [item, item])));
  expect(replies.flatMap(reply => reply.results)).toEqual(Array(10).fill({ id: item.id }));
  expect(await stored(pupil)).toHaveLength(1);
});

test('Each refused item gets its own cause, and blocks no other', async () => {
  const pupil = await server.signUp();
  const { results } = await pupil.sync(
    { ...attempt, version: 999 },
    { ...attempt, choices: [[0]] },
    { ...completion, lessonId: 'maths-3e.inconnue' },
    { kind: 'attempt' },
    attempt,
  );
  expect(results.map(result => result.refusal)).toEqual([
    'not_found',
    'answers_mismatch',
    'not_found',
    'work_malformed',
    undefined,
  ]);
  expect(await stored(pupil)).toHaveLength(1);
});

test('A refused item is refused again when resent, not acknowledged', async () => {
  const pupil = await server.signUp();
  const item = { id: randomUUID(), at: 0, work: { ...attempt, version: 999 } };
  await send(pupil, [item]);
  expect((await send(pupil, [item])).results).toEqual([{ id: item.id, refusal: 'not_found' }]);
});

test('A lesson finished twice keeps its first date', async () => {
  const pupil = await server.signUp();
  const { completions } = (await pupil.sync(completion)).changes;
  expect(completions).toHaveLength(1);
  expect((await pupil.sync(completion)).changes.completions).toEqual(completions);
});

test("A cursor brings what changed since, and nothing of anyone else's", async () => {
  const pupil = await server.signUp();
  const { cursor } = await pupil.sync(attempt);
  await (await server.signUp()).sync(attempt, attempt);
  expect((await send(pupil, [], cursor)).changes).toEqual({});

  await pupil.sync(completion);
  await pupil.call('PATCH /me', { name: 'Awa Koné' });
  const { changes } = await send(pupil, [], cursor);
  expect(changes).toMatchObject({
    users: [{ name: 'Awa Koné' }],
    completions: [{ id: completion.lessonId }],
  });
  expect(changes.attempts).toBeUndefined();
});

test('A batch of 100 is taken, and one of 101 is refused whole', async () => {
  const pupil = await server.signUp();
  await expect(send(pupil, attempts(101))).rejects.toThrow('batch_too_large');
  await send(pupil, attempts(100));
  expect(await stored(pupil)).toHaveLength(100);
});

test('A history written by several phones at once comes back whole, in pages of 200', async () => {
  const pupil = await server.signUp();
  await Promise.all([100, 100, 1].map(length => send(pupil, attempts(length))));
  const first = await send(pupil, []);
  const second = await send(pupil, [], first.cursor);
  expect([first.changes.attempts.length, first.more]).toEqual([200, true]);
  expect([second.changes.attempts.length, second.more]).toEqual([1, false]);
});

test('A phone that is ahead of a restored database is given everything again', async () => {
  const pupil = await server.signUp();
  await pupil.sync(attempt);
  expect((await send(pupil, [], '500.unknown')).changes.attempts).toHaveLength(1);
});
