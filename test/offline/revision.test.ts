import { afterEach, beforeEach, expect, test } from 'vitest';
import { DAY } from '../../contract/time';
import { loadContent } from '../../server/content/load';
import { answerHistory, dayOf } from '../../src/offline/revision/history';
import { memoriesFrom } from '../../src/offline/revision/memory';
import { planDay } from '../../src/offline/revision/plan';
import { recordReview } from '../../src/services/learning';
import { sampleCurriculum } from '../content/fixture';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile({ template: 'template0' });
let sample, pupil, phone, missed, known;

async function newPhone() {
  const opened = await HeadlessPhone.of(server, pupil);
  opened.clockOffset = server.clockOffset;
  await opened.account.downloader.download('maths');
  return opened;
}

function passDays(days, ...phones) {
  server.skip(days * DAY);
  for (const each of phones) each.clockOffset += days * DAY;
}

const memoriesOn = each =>
  memoriesFrom(answerHistory(each.records('attempts'), each.records('reviews')), 0);

const returningOn = each =>
  planDay({
    downloads: Object.values(each.app.library.state.getState()),
    flashcards: [],
    memories: memoriesOn(each),
    isCompleted: () => false,
    today: dayOf(each.clock.now(), 0),
    revisedToday: 0,
  }).items.flatMap(({ id, why }) => (why === 'new' ? [] : id));

beforeEach(async () => {
  // Noon, so that no test meets midnight.
  server.skip(1.5 * DAY - (server.ctx.now() % DAY));
  sample = sampleCurriculum();
  await loadContent(server.ctx.db, sample.folder);
  pupil = await server.signUp();
  phone = await newPhone();
  await phone.takeQuiz('maths.un.quiz', ({ correct }, index) =>
    index === 0 ? [(correct[0] + 1) % 3] : correct,
  );
  await phone.sync();
  [missed, ...known] = phone.records('attempts')[0].answers.map(answer => answer.questionId);
});
afterEach(HeadlessPhone.closeAll);

test('In flight mode, a missed question returns the next day and a known one recedes', async () => {
  phone.goOffline();
  expect(returningOn(phone)).toEqual([]);
  passDays(1, phone);
  expect(returningOn(phone)).toEqual([missed]);

  passDays(2, phone);
  expect(returningOn(phone)).toEqual([missed, ...known]);
  for (const id of known) await recordReview(phone.account, id, true);
  await phone.restart();
  passDays(6, phone);
  expect(returningOn(phone)).toEqual([missed]);
});

test('Two phones that revised apart agree after syncing, and a new one rebuilds the same', async () => {
  const other = await newPhone();
  passDays(1, phone, other);
  other.goOffline();
  await recordReview(phone.account, missed, true);
  await recordReview(other.account, known[0], false);
  await phone.sync();

  passDays(1, phone, other);
  other.goOnline();
  await expect.poll(() => other.outbox).toEqual([]);
  await phone.sync();
  expect(returningOn(phone)[0]).toBe(known[0]);
  for (const each of [other, await newPhone()]) {
    expect(memoriesOn(each)).toEqual(memoriesOn(phone));
    expect(returningOn(each)).toEqual(returningOn(phone));
  }
});

test('A question that a newer version dropped leaves the plan, and its queued answer is accepted', async () => {
  phone.network.fault = line => (line === 'POST /sync' ? 'drop' : undefined);
  await recordReview(phone.account, missed, false);
  await recordReview(phone.account, known[0], false);
  passDays(1, phone);
  sample.replace('maths/01-un.yaml', 'id: un-0', 'id: autre');
  await loadContent(server.ctx.db, sample.folder);
  expect(returningOn(phone)).toEqual([missed, known[0]]);

  await phone.account.downloader.update('maths');
  expect(returningOn(phone)).toEqual([known[0]]);
  phone.goOnline();
  await expect.poll(() => phone.outbox).toEqual([]);
});
