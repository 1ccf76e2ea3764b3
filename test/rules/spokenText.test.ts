import { expect, test } from 'vitest';
import { splitLesson } from '../../contract/rules/markup';
import { spokenText } from '../../src/utils/spokenText';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const maths = { formulas: { '$|x|$': { speech: 'valeur absolue de x' } } };

test.each([
  ['formula', 'Calcule $|x|$.', 'Calcule valeur absolue de x.'],
  ['blank', 'Awa ____ au marché.', 'Awa (à compléter) au marché.'],
  ['figure', '![Le segment [AB].](figures/a.svg)', 'Figure : Le segment [AB].'],
  [
    'table',
    '| | $|x|$ |\n|---|---|\n| Awa | 3 |\n| Issa | ___ |',
    'Awa, valeur absolue de x : 3. Issa, valeur absolue de x : (à compléter).',
  ],
  ['list under a heading', '## Titre\n- **un**\n- *deux*', 'Titre un deux'],
  ['word stressed within a quotation', '*He **left** Kano.*', 'He left Kano.'],
  ['product or a price', '2*3*4, 2 * 3, 5 $ ou 6 $', '2*3*4, 2 * 3, 5 $ ou 6 $'],
])('A %s has a spoken form', (_, markdown, heard) => {
  expect(spokenText(markdown, 'fr', maths).replace(/\s/g, ' ')).toBe(heard);
});

test('A blank is named in the content’s language', () => {
  expect(spokenText('She ___ home.', 'en')).toBe('She (blank) home.');
});

test('The whole catalogue is spoken without markup, and no two options are worded alike', async () => {
  const pupil = await server.signUp();
  await server.sql('update modules set credit_cost = 0');
  const { items } = await pupil.call('GET /modules');
  expect(items).not.toEqual([]);
  for (const { id, language } of items) {
    const pack = await pupil.call(`GET /modules/${id}/pack`);
    const spoken = markdown => spokenText(markdown, language, pack.maths);
    const questions = pack.quizzes.flatMap(quiz => quiz.questions);
    const heard = [
      ...pack.lessons.flatMap(lesson => splitLesson(lesson.bodyMarkdown)).map(box => box.markdown),
      ...questions.flatMap(({ prompt, options, explanation }) => [prompt, ...options, explanation]),
    ].map(spoken);
    expect(heard.filter(text => !text || /[$\\|*_`#]|!\[|:::|^>/m.test(text))).toEqual([]);
    expect(
      questions.filter(({ options }) => new Set(options.map(spoken)).size < options.length),
    ).toEqual([]);
  }
});
