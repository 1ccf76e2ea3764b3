import { beforeAll, expect, test } from 'vitest';
import { exams, grades, languages, lmdLevels, subjects } from '../../contract/schooling';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const YEAR = new Date().getFullYear() + 1;
const server = serverForFile();
let agent, pupil;

beforeAll(async () => {
  agent = await Staff.enrol(server, 'agent');
  pupil = await server.signUp();
});

const datesIn = async country => (await pupil.call(`GET /exam-dates?country=${country}`)).items;
const modules = async filter =>
  (await pupil.call(`GET /modules?${new URLSearchParams(filter)}`)).items;

test('Staff set, move and remove a country’s dates, which are listed soonest first', async () => {
  await agent.submit('/exams', { country: 'BF', exam: 'BEPC', date: `${YEAR}-06-02` });
  await agent.submit('/exams', { country: 'BF', exam: 'BAC', date: `${YEAR}-06-20` });
  await agent.submit('/exams', { country: 'SN', exam: 'BAC', date: `${YEAR}-07-01` });
  await agent.submit('/exams', { country: 'BF', exam: 'BEPC', date: ` 25/6/${YEAR} ` });
  expect(await datesIn('BF')).toMatchObject([
    { exam: 'BAC', date: `${YEAR}-06-20` },
    { exam: 'BEPC', date: `${YEAR}-06-25` },
  ]);

  await agent.submit('/exams/BF/BAC/remove');
  expect(await datesIn('BF')).toMatchObject([{ exam: 'BEPC' }]);
  expect((await agent.get('/exams')).text).toContain(`${YEAR}-07-01`);
});

test.each([
  [{ date: '2020-06-02' }, /already passed/],
  [{ date: `02/06/${YEAR}` }, /day or month first/],
  [{ date: `${YEAR}-02-30` }, /Expected a date/],
  [{ exam: 'CAP' }, /exam/],
  [{ country: 'Mali' }, /country/],
])('A bad form is refused with its cause (%#)', async (typed, cause) => {
  const form = { country: 'ML', exam: 'BAC', date: `${YEAR}-06-20`, ...typed };
  expect((await agent.post('/exams', form)).text).toMatch(cause);
  expect(await datesIn('ML')).toEqual([]);
});

test.each(exams)('The %s has two mocks of 30 questions or more, one of them free', async exam => {
  const mocks = (await modules({ exam })).filter(module => module.lessonCount === 0);
  expect(mocks.map(mock => mock.creditCost === 0).sort()).toEqual([false, true]);
  for (const mock of mocks) expect(mock.questionCount).toBeGreaterThanOrEqual(30);
});

test.each([
  ['grade', grades],
  ['exam', exams],
  ['lmdLevel', lmdLevels],
  ['subject', subjects],
  ['language', languages],
  ['adapted', [true]],
])('Every choice of the catalogue’s %s filter leads to something', async (field, choices) => {
  for (const choice of choices)
    expect(await modules({ [field]: choice }), String(choice)).not.toEqual([]);
});
