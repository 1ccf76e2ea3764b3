import { afterEach, expect, test } from 'vitest';
import { loadContent } from '../../server/content/load';
import { isComplete } from '../../src/offline/library';
import { beginSitting, withAnswer } from '../../src/offline/sitting';
import { openQuiz, saveSitting } from '../../src/services/learning';
import { questions, sampleCurriculum } from '../content/fixture';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const QUIZ = 'maths.un.quiz';
const server = serverForFile({ template: 'template0' });
const held = phone => phone.account.downloader.find('maths');
afterEach(HeadlessPhone.closeAll);

/** A phone holds a module, whose next version then moves the right options and redraws a figure. */
async function outdatedPhone() {
  const sample = sampleCurriculum();
  await loadContent(server.ctx.db, sample.folder);
  const phone = await HeadlessPhone.of(server, await server.signUp());
  await phone.account.downloader.download('maths');

  sample.write('maths/01-un.yaml', questions('un', 5, { rightAt: n => (n + 1) % 3 }));
  sample.replace('maths/figures/carre.svg', 'width="9"', 'width="8"');
  await loadContent(server.ctx.db, sample.folder);
  return { phone, version: held(phone).module.version };
}

test('An attempt is graded against the version that the pupil saw, under lasting question ids', async () => {
  const { phone, version } = await outdatedPhone();
  const { choices } = await phone.takeQuiz(QUIZ);
  await phone.account.downloader.update('maths');
  await phone.takeQuiz(QUIZ, (_, index) => choices[index]);
  await phone.sync();

  const [before, after] = await server.sql(
    `select version, score, jsonb_path_query_array(answers, '$[*].questionId') as ids
     from attempts where user_id = $1 order by version`,
    phone.account.id,
  );
  expect(before).toMatchObject({ version, score: 5 });
  expect(after).toEqual({ version: version + 1, score: 0, ids: before.ids });
});

test('A quiz under way keeps its answers and its version through an update and a restart', async () => {
  const { phone, version } = await outdatedPhone();
  const { quiz } = await openQuiz(phone.account, QUIZ);
  const saved = withAnswer({ ...beginSitting(quiz, version, 0), index: 2 }, [1], 0);
  await saveSitting(phone.account, saved);
  await phone.account.downloader.update('maths');
  await phone.restart();
  expect(await openQuiz(phone.account, QUIZ)).toMatchObject({ quiz, saved });
});

test('An update that is cut leaves the old version whole', async () => {
  const { phone, version } = await outdatedPhone();
  phone.network.fault = line => (line.includes('/media/') ? 'drop' : undefined);
  await expect(phone.account.downloader.update('maths')).rejects.toThrow('offline');
  await phone.restart();
  expect([held(phone).module.version, isComplete(held(phone))]).toEqual([version, true]);
});

test('An update on a full disk says so, and the old version and the outbox survive', async () => {
  const { phone, version } = await outdatedPhone();
  phone.network.fault = line => (line === 'POST /sync' ? 'drop' : undefined);
  const { id } = await phone.takeQuiz(QUIZ);
  phone.device.disk.fill();
  await expect(phone.account.downloader.update('maths')).rejects.toThrow('storage_full');

  await phone.restart();
  expect((await openQuiz(phone.account, QUIZ)).material.module.version).toBe(version);
  expect([isComplete(held(phone)), phone.outbox.length]).toEqual([true, 1]);
  phone.goOnline();
  await expect.poll(() => server.sql('select from attempts where id = $1', id)).toHaveLength(1);
});
