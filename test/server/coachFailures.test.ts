import { expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../../contract/time';
import {
  ask,
  breakDown,
  freeLeft,
  historyOf,
  modelForFile,
  movesOf,
  orderSet,
  spendFreeQuestions,
} from '../support/ai';
import { Client } from '../support/client';
import { openNetwork } from '../support/network';
import { serverForFile } from '../support/serverForFile';
import { startServerProcess } from '../support/serverProcess';

const model = modelForFile();
const server = serverForFile({ gateways: { model }, settings: { MODEL_CONCURRENCY: '2' } });

const paid = { requestId: 'paid', expectedCost: 1 };
const atTheCap = async () => spendFreeQuestions(await server.signUp({ credits: 3 }));
const through = ({ url }, { accessToken }) => new Client(url, { accessToken });

async function runLateRefunds() {
  server.skip(MINUTE);
  await Promise.all([server.runJob('aiRefunds'), server.runJob('aiRefunds')]);
  server.skip(-MINUTE);
}

async function* stall({ pause }) {
  yield await pause();
}

const afterText = rest =>
  async function* (tools) {
    yield 'Pour devenir ';
    yield* rest(tools);
  };

test.each([
  ['an error while sorting the question', { sort: breakDown }],
  ['nonsense while sorting the question', { sort: () => ['{"to'] }],
  ['an error before the stream', { write: breakDown }],
  ['an error during the stream', { write: afterText(breakDown) }],
  ['a stall before the stream', { write: stall }],
  ['a stall during the stream', { write: afterText(stall) }],
  ['an empty answer', { write: () => [' \n'] }],
])('%s gives back the credit or the free question, exactly once', async (_, scripts) => {
  const [payer, other] = [await atTheCap(), await spendFreeQuestions(await server.signUp(), 2)];
  const { settings } = server.ctx;
  const usual = settings.MODEL_STALL_SECONDS;
  onTestFinished(() => void (settings.MODEL_STALL_SECONDS = usual));
  settings.MODEL_STALL_SECONDS = 0.05;
  Object.assign(model, scripts);

  for (let sent = 0; sent < 2; sent++) {
    expect((await ask(payer, paid)).code).toBe('ai_failed');
    expect((await ask(other, { requestId: 'free' })).code).toBe('ai_failed');
  }
  await runLateRefunds();
  expect(await movesOf(payer)).toEqual([3, -1, 1]);
  expect([await freeLeft(payer), await freeLeft(other)]).toEqual([0, 3]);
  expect(await historyOf(payer)).toHaveLength(5);
});

test('a debit left by a killed server process is refunded exactly once', async () => {
  const awa = await atTheCap();
  const doomed = await startServerProcess(server);
  onTestFinished(() => doomed.stop());
  // The lock keeps the answer from being stored until the process is dead.
  const holder = await server.database.pool.connect();
  onTestFinished(() => holder.release(true));
  await holder.query('begin; lock table coach_exchanges in share mode');
  const asked = ask(through(doomed, awa), paid).catch(() => 'cut');
  await expect.poll(() => movesOf(awa)).toEqual([3, -1]);
  await doomed.stop();
  await holder.query('rollback');
  expect(await asked).toBe('cut');

  await server.runJob('aiRefunds');
  expect(await movesOf(awa)).toEqual([3, -1]);
  await runLateRefunds();
  expect((await ask(awa, paid)).code).toBe('ai_failed');
  expect(await movesOf(awa)).toEqual([3, -1, 1]);
});

test('an answer that comes after its refund is neither kept nor refunded again', async () => {
  const awa = await atTheCap();
  model.hold();
  const asked = ask(awa, paid);
  await expect.poll(() => model.waiting).toBe(1);
  await runLateRefunds();
  model.release();
  expect((await asked).code).toBe('ai_failed');
  expect(await movesOf(awa)).toEqual([3, -1, 1]);
  expect(await historyOf(awa)).toHaveLength(5);
});

test('when the phone hangs up, the answer is finished, kept and paid once', async () => {
  const awa = await atTheCap();
  const network = await openNetwork(server.url);
  model.hold('Début ', () => ['et fin.']);
  const asked = ask(through(network, awa), paid).catch(() => 'cut');
  await expect.poll(() => model.waiting).toBe(1);
  network.close();
  expect(await asked).toBe('cut');
  model.release();
  await expect.poll(() => historyOf(awa)).toHaveLength(6);
  await runLateRefunds();
  expect((await ask(awa, paid)).text).toContain('Début et fin.');
  expect(await movesOf(awa)).toEqual([3, -1]);
});

test('beyond the bound on generations, a request is refused before it is charged', async () => {
  const [payer, other] = [await atTheCap(), await server.signUp()];
  model.hold();
  const running = [ask(other), ask(other)];
  await expect.poll(() => model.waiting).toBe(2);
  for (const refused of [ask(payer, paid), orderSet(payer), ask(other)])
    expect(await refused).toMatchObject({ status: 503, code: 'ai_busy' });
  expect((await ask(payer, { text: 'je veux mourir' })).outcome).toBe('help');
  expect([await movesOf(payer), await freeLeft(other)]).toEqual([[3], 3]);
  model.release();
  await Promise.all(running);
  expect((await ask(payer, paid)).outcome).toBe('answered');
});
