import { afterEach, beforeEach, expect, test } from 'vitest';
import { DAY } from '../../contract/time';
import { completeLesson, saveSitting } from '../../src/services/learning';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const LESSON = 'maths-3e.racines-carrees';
const QUIZ = `${LESSON}.quiz`;
const server = serverForFile();
let awa, phone;

beforeEach(async () => {
  awa = await server.signUp();
  phone = await HeadlessPhone.of(server, awa);
  await phone.account.downloader.download('maths-3e');
});
afterEach(HeadlessPhone.closeAll);

const scoring = score => (question, index) => (index < score ? question.correct : []);

async function storedScores({ id } = awa) {
  const rows = await server.sql('select score from attempts where user_id = $1 order by 1', id);
  return rows.map(row => row.score);
}

async function takeQuizzesOffline(count) {
  phone.goOffline();
  for (let taken = 0; taken < count; taken++) await phone.takeQuiz(QUIZ);
  await expect(phone.sync()).rejects.toThrow('offline');
}

test('Work done offline shows at once, survives a restart and goes by itself on reconnecting', async () => {
  phone.goOffline();
  await completeLesson(phone.account, LESSON);
  await phone.takeQuiz(QUIZ, scoring(4));
  await phone.restart();
  expect(phone.records('attempts')).toMatchObject([{ score: 4 }]);
  expect(phone.records('completions')).toMatchObject([{ id: LESSON }]);

  phone.goOnline();
  await expect.poll(() => phone.outbox).toEqual([]);
  expect(await storedScores()).toEqual([4]);
});

test('One quiz on two phones, with one upload retried, gives two attempts with their own scores', async () => {
  const other = await HeadlessPhone.of(server, awa);
  phone.network.fault = () => 'loseReply';
  await phone.takeQuiz(QUIZ, scoring(2));
  await expect(phone.sync()).rejects.toThrow('offline');
  expect([await storedScores(), phone.outbox.length]).toEqual([[2], 1]);

  await other.takeQuiz(QUIZ, scoring(5));
  await other.sync();
  phone.goOnline();
  await phone.sync();
  expect(await storedScores()).toEqual([2, 5]);
  expect(phone.records('attempts')).toHaveLength(2);
});

test("An operator's top-up page sets the banner, and nothing leaves the outbox", async () => {
  phone.network.fault = () => 'topUpPage';
  await phone.takeQuiz(QUIZ);
  await expect(phone.sync()).rejects.toThrow('offline');
  expect([phone.reach, phone.outbox.length]).toEqual(['intercepted', 1]);

  // Topping up raises no event on the radio.
  phone.network.comeBack();
  await expect.poll(() => [phone.reach, phone.outbox.length]).toEqual(['online', 0]);
});

test('The banner stays off while our server answers, whatever the radio says', async () => {
  phone.device.setRadio(false);
  expect(phone.reach).toBe('online');
  await phone.sync();
  expect(phone.reach).toBe('online');
});

test('A brother sees and sends none of six queued attempts, which go when she returns', async () => {
  const brother = await server.signUp({ name: 'Moussa Traoré' });
  await takeQuizzesOffline(6);
  await phone.signOut();
  phone.goOnline();
  await phone.signIn(brother);
  expect([phone.outbox, phone.records('attempts')]).toEqual([[], []]);
  expect([await storedScores(brother), await storedScores()]).toEqual([[], []]);

  await phone.signOut();
  await phone.signIn(awa);
  expect(await storedScores()).toHaveLength(6);
});

test('A replacement phone gets the profile, the progress and the attempts back', async () => {
  await completeLesson(phone.account, LESSON);
  await phone.takeQuiz(QUIZ);
  await phone.account.editProfile({ grade: 10 });
  await phone.sync();
  const replacement = await HeadlessPhone.of(server, awa);
  for (const collection of ['users', 'completions', 'attempts']) {
    expect(replacement.records(collection)).toHaveLength(1);
    expect(replacement.records(collection)).toEqual(phone.records(collection));
  }
});

test('A refused item stays with its cause, is undone on the phone and blocks no other', async () => {
  await phone.account.editProfile({ grade: 99 });
  await phone.takeQuiz(QUIZ, scoring(3));
  await phone.sync();
  await phone.restart();
  expect(phone.outbox).toMatchObject([{ work: { kind: 'profile' }, refusal: 'work_malformed' }]);
  expect([phone.account.user().grade, await storedScores()]).toEqual([9, [3]]);
});

test('Months of queued work all go, over several batches', async () => {
  await takeQuizzesOffline(201);
  server.skip(300 * DAY);
  phone.clockOffset = 300 * DAY;
  phone.goOnline();
  await phone.sync();
  expect([(await storedScores()).length, phone.outbox]).toEqual([201, []]);
});

test('A sent attempt stays on show while a long history is still coming down', async () => {
  const other = await HeadlessPhone.of(server, awa);
  await other.account.downloader.download('maths-3e');
  await takeQuizzesOffline(200);
  phone.goOnline();
  await phone.sync();

  let syncs = 0;
  other.network.fault = line => (line === 'POST /sync' && ++syncs > 1 ? 'drop' : undefined);
  const { id } = await other.takeQuiz(QUIZ);
  await expect(other.sync()).rejects.toThrow('offline');
  expect(other.records('attempts').some(attempt => attempt.id === id)).toBe(true);
});

test('A draft that outlived its submission does not swallow the next attempt', async () => {
  // As when the app is killed, or an option is tapped, while the attempt is being saved.
  await saveSitting(phone.account, await phone.takeQuiz(QUIZ, scoring(1)));
  await phone.sync();
  await phone.takeQuiz(QUIZ, scoring(5));
  await phone.sync();
  expect(await storedScores()).toEqual([1, 5]);
});
