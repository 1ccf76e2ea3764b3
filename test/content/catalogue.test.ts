import { expect, test } from 'vitest';
import { findFormulas } from '../../contract/rules/markup';
import { buildPack, compressPack } from '../../server/content/pack';
import { formatProblems } from '../../server/content/problems';
import { readCurriculum } from '../../server/content/read';

const QUESTION_BYTES = 400;
const REFERENCE_BYTES = 10 * 3000 + 20 * QUESTION_BYTES;

/**
 * Ten lessons of 3 kB with 20 questions may take 17 kB, and 50 kB with 200 formulas. Part of each
 * is fixed, since short text compresses less well and the first formulas bring most glyphs.
 */
function budgetFor(textBytes, formulas) {
  return 2000 + (15_000 * textBytes) / REFERENCE_BYTES + (formulas && 3000 + 150 * formulas);
}

const { modules, problems } = await readCurriculum('content');

test('the shipped curriculum has no problems', () => {
  expect(formatProblems(problems)).toBe('');
});

test.each(modules)('$id is within budget, with every formula drawn and in words', async module => {
  const pack = await buildPack(module, 1);
  const lessons = pack.lessons.map(lesson => lesson.bodyMarkdown);
  const instructions = pack.quizzes.flatMap(quiz => quiz.paper?.instructions ?? []);
  const questions = pack.quizzes
    .flatMap(quiz => quiz.questions)
    .map(({ prompt, options, explanation }) => [prompt, ...options, explanation].join('\n'));

  const written = new Set([...lessons, ...instructions, ...questions].flatMap(findFormulas));
  expect(new Set(Object.keys(pack.maths.formulas))).toEqual(written);
  for (const { speech } of Object.values(pack.maths.formulas)) {
    expect(speech).toMatch(/^[\p{Script=Latin}\d ,;:.'’-]+$/u);
  }

  const textBytes = questions.reduce(
    (sum, question) => sum + Math.max(QUESTION_BYTES, Buffer.byteLength(question)),
    Buffer.byteLength([...lessons, ...instructions].join('')),
  );
  const budget = budgetFor(textBytes, written.size);
  expect((await compressPack(pack)).gzip.length).toBeLessThanOrEqual(budget);
});
