import { beforeAll, beforeEach, expect, test } from 'vitest';
import { limits } from '../../contract/limits';
import { loadContent } from '../../server/content/load';
import { sampleCurriculum } from '../content/fixture';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const server = serverForFile({ template: 'template0' });
let agent, pupil, sample, question;

beforeAll(async () => {
  agent = await Staff.enrol(server, 'agent');
  pupil = await server.signUp();
});
beforeEach(async () => {
  await server.sql('delete from reports');
  sample = sampleCurriculum();
  await loadContent(server.ctx.db, sample.folder);
  [question] = (await pupil.call('GET /modules/maths/pack')).quizzes[0].questions;
});

const queue = async () => (await agent.get('/mistakes')).text;

async function report(subjectId, note = '') {
  const { results } = await pupil.sync({ kind: 'mistake', subjectId, reason: 'wrong', note });
  return results[0].refusal;
}

test('Staff see the reported question with its key, and the note as text, but not who wrote it', async () => {
  await report(question.id, '<b>faux</b>');
  await report('maths.deux');
  const page = await queue();
  expect(page).toContain(question.prompt);
  expect(page).toContain('<dt>Right answer</dt><dd>aa</dd>');
  expect(page).toContain('étape deux');
  expect(page).toContain('&lt;b&gt;faux&lt;/b&gt;');
  expect(page).not.toContain(pupil.user.name);
});

test('A report sent twice waits once, leaves when dealt with, and returns if made again', async () => {
  await report(question.id);
  await report(question.id);
  const paths = (await queue()).match(/\/mistakes\/[\w-]+\/resolve/g);
  expect(paths).toHaveLength(1);
  await agent.submit(paths[0]);
  expect(await queue()).toContain('No mistake has been reported.');
  await report(question.id, 'Toujours faux');
  expect(await queue()).toContain('Toujours faux');
});

test('A report outlives the question that a newer version dropped', async () => {
  sample.replace('maths/01-un.yaml', 'id: un-0', 'id: autre');
  await loadContent(server.ctx.db, sample.folder);
  expect(await report(question.id)).toBeUndefined();
  expect(await queue()).toContain('no longer published');
});

test('A report on an unknown module, or with too long a note, is refused', async () => {
  expect(await report('inconnu.un')).toBe('not_found');
  expect(await report(question.id, 'a'.repeat(limits.messageLength + 1))).toBeDefined();
  expect(await queue()).toContain('No mistake has been reported.');
});
