import sharp from 'sharp';
import { expect, test } from 'vitest';
import { moduleRoutes } from '../../contract/api/modules';
import { buildPack } from '../../server/content/pack';
import { files, sampleCurriculum } from './fixture';

test('a folder becomes a pack with stable ids, media keys and formulas', async () => {
  const pack = await buildPack(await sampleCurriculum().module(), 3);

  expect(moduleRoutes['GET /modules/:id/pack'].reply.parse(pack)).toEqual(pack);
  expect(pack.module).toMatchObject({ id: 'maths', version: 3, lessonCount: 4, questionCount: 20 });
  expect(pack.media).toMatchObject([{ width: 320, height: 200 }]);
  const { key } = pack.media[0];
  expect(key).toMatch(/^[0-9a-f]{12}\.svg$/);
  const [lesson] = pack.lessons;
  expect(lesson).toMatchObject({ id: 'maths.un', order: 1, title: 'L’étape un', mediaKeys: [key] });
  expect(lesson.bodyMarkdown).toMatch(/^::: aim\n/);
  expect(lesson.bodyMarkdown).toContain(`![Un carré.](${key})`);
  expect(pack.quizzes[0]).toMatchObject({ id: 'maths.un.quiz', title: 'L’étape un' });
  expect(pack.quizzes[0].questions[1]).toEqual({
    id: 'maths.un-1',
    parentId: 'maths.un.quiz',
    lessonId: 'maths.un',
    type: 'single',
    prompt: 'Question un 1\u00A0?',
    options: ['aa', 'bb', 'cc'],
    correct: [1],
    explanation: 'Parce que.',
  });
  expect(pack.maths.formulas).toMatchObject({ '$\\sqrt{49}$': { speech: 'racine carrée de 49' } });
});

test('a mock exam names the lessons that it tests', async () => {
  const [quiz] = (await sampleCurriculum().module('blanc')).quizzes;
  expect(quiz).toMatchObject({ id: 'blanc.paper', title: 'BEPC blanc', lessonId: null });
  expect(quiz.paper).toMatchObject({ minutes: 60, topics: { 'maths.un': 'L’étape un' } });
  expect(quiz.questions[0].lessonId).toBe('maths.un');
});

test('two right options make a multiple-answer question', async () => {
  const sample = sampleCurriculum();
  sample.replace('maths/01-un.yaml', 'wrong: cc', 'right: cc');
  const [question] = (await sample.module()).quizzes[0].questions;
  expect(question).toMatchObject({ type: 'multi', correct: [0, 2] });
});

test('the way an editor saves files changes nothing', async () => {
  const sample = sampleCurriculum();
  const { fingerprint } = await sample.module();
  for (const [name, text] of Object.entries(files)) {
    sample.write(name, `\uFEFF\n${text}\n\n`.normalize('NFD').replaceAll('\n', ' \t\r\n'));
  }
  for (const stray of [
    '.DS_Store',
    'maths/.DS_Store',
    'maths/01-un.md~',
    'maths/figures/Thumbs.db',
  ]) {
    sample.write(stray, '\0');
  }
  expect((await sample.module()).fingerprint).toBe(fingerprint);
});

test.each(['3,50', '007', '1.0', 'no', 'null', '~', '1e3', '0x10', '2027-01-08', 'Aa'])(
  'the option %s stays as typed',
  async typed => {
    const sample = sampleCurriculum();
    sample.replace('maths/01-un.yaml', 'bb', typed);
    expect((await sample.module()).quizzes[0].questions[0].options[1]).toBe(typed);
  },
);

test.each([
  'Il ___ et elle ___ **$2*3*4$**.',
  '3 < 4 et 5 * 2, \\*étoile, |x| = 3',
  '| $|x|$ | b |\n| :--- | ---: |\n| 1 | |',
  '```\na = b ** 2 # <b>\n```',
  '$$\n\\begin{aligned} a &= 1 \\\\\n- b &= 2 \\end{aligned}\n$$',
])('sound Markdown passes: %s', async markdown => {
  const sample = sampleCurriculum();
  sample.replace('maths/01-un.md', 'TEXTE', markdown);
  expect(await sample.problems()).toBe('');
});

test.each(['png', 'jpg', 'webp'])('a %s figure is judged by its bytes and size', async format => {
  const sample = sampleCurriculum();
  const name = `maths/figures/photo.${format}`;
  const create = { width: 40, height: 30, channels: 3, background: 'red' };
  sample.replace('maths/01-un.md', 'TEXTE', `![Du rouge.](figures/photo.${format})`);
  sample.write(name, await sharp({ create }).toFormat(format).toBuffer());
  expect((await sample.module()).figures[1]).toMatchObject({ width: 40, height: 30 });

  sample.write(name, 'not a picture');
  expect(await sample.problems()).toContain(`${name}:1: The file is not the image/`);
  sample.write(name, Buffer.alloc(200_001));
  expect(await sample.problems()).toContain('200 kB at most');
});
