import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../contract/time';
import { timeLeft } from '../../src/offline/paper';
import { withAnswer } from '../../src/offline/sitting';
import { openQuiz } from '../../src/services/learning';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const MOCK = 'bepc-blanc-1';
const PAPER = `${MOCK}.paper`;
const server = serverForFile();
let pupil, phone;

const paper = () => phone.account.exams.state.getState()[PAPER];
const handedIn = () => expect.poll(paper).toBeUndefined();
const answerRight = index =>
  phone.account.exams.change(PAPER, open =>
    withAnswer({ ...open, index }, open.questions[index].correct, phone.clock.now()),
  );

async function sent() {
  await handedIn();
  phone.goOnline();
  await expect.poll(() => phone.outbox).toEqual([]);
  return server.sql('select score, duration_sec from attempts where user_id = $1', pupil.id);
}

beforeEach(async () => {
  pupil = await server.signUp();
  phone = await HeadlessPhone.of(server, pupil);
  await phone.account.downloader.download(MOCK);
  const { quiz, material } = await openQuiz(phone.account, PAPER);
  await phone.account.exams.begin(quiz, material.module.version, 60);
  await answerRight(0);
  await answerRight(7);
});
afterEach(HeadlessPhone.closeAll);

test('When time runs out offline, saved answers are graded, and sent once', async () => {
  phone.goOffline();
  phone.clockOffset = HOUR;
  await handedIn();
  await phone.restart();
  expect(phone.records('attempts')).toMatchObject([{ score: 2 }]);
  expect(await sent()).toEqual([{ score: 2, duration_sec: 3600 }]);
});

test('When time runs out with the app closed, saved answers are graded, and sent once', async () => {
  phone.kill();
  phone.clockOffset = 3 * DAY;
  await phone.launch();
  await phone.restart();
  expect(await sent()).toEqual([{ score: 2, duration_sec: 3600 }]);
});

test('An answer after the deadline does not count', async () => {
  phone.clockOffset = HOUR;
  await answerRight(1);
  expect(await sent()).toMatchObject([{ score: 2 }]);
});

test('Turning the clock back, with the app open or closed, gains no time and loses no answer', async () => {
  phone.clockOffset = 20 * MINUTE;
  await answerRight(1);
  phone.clockOffset = 0;
  await answerRight(2);
  const before = paper();
  expect(timeLeft(before)).toBeLessThanOrEqual(40 * MINUTE);

  phone.kill();
  phone.clockOffset = -DAY;
  await phone.launch();
  expect(timeLeft(paper())).toBeLessThanOrEqual(timeLeft(before));
  expect(paper()).toMatchObject({ index: 2, choices: before.choices });
});

test('Killed while handing in, the app does not reopen the paper', async () => {
  const { storage } = phone.device;
  const { removeMany } = storage;
  const removing = new Promise(resolve => {
    storage.removeMany = keys =>
      keys.some(key => key.endsWith(PAPER)) ? new Promise(() => resolve()) : removeMany(keys);
  });
  await phone.restart();
  void phone.account.exams.submit(PAPER);
  await removing;
  storage.removeMany = removeMany;
  await phone.restart();
  expect(await sent()).toMatchObject([{ score: 2 }]);
});

test('Handing in twice makes one attempt', async () => {
  await Promise.all([phone.account.exams.submit(PAPER), phone.account.exams.submit(PAPER)]);
  expect(await sent()).toMatchObject([{ score: 2 }]);
});

test('A full disk says so, and the paper goes in whole once there is room', async () => {
  phone.device.disk.fill();
  await expect(answerRight(1)).rejects.toThrow('storage_full');
  await expect(phone.account.exams.submit(PAPER)).rejects.toThrow('storage_full');
  phone.device.disk.makeRoom();
  expect(await sent()).toMatchObject([{ score: 3 }]);
});

test('A paper is still graded after its module is retired and its download removed', async () => {
  await server.sql('update modules set retired = true where id = $1', MOCK);
  onTestFinished(() => server.sql('update modules set retired = false'));
  await phone.app.library.remove(MOCK);
  await phone.account.exams.submit(PAPER);
  expect(await sent()).toMatchObject([{ score: 2 }]);
});

test('A paper waits for its owner through a sign-out, and nobody else sees it', async () => {
  await phone.signOut();
  await phone.signIn(await server.signUp());
  expect(paper()).toBeUndefined();
  await phone.signOut();
  phone.clockOffset = HOUR;
  await phone.signIn(pupil);
  expect(await sent()).toMatchObject([{ score: 2 }]);
});
