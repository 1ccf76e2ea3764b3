import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gradeAttempt, isRight } from '../../contract/rules/grading';

const options = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 1 });
const questions = [
  { id: 'single', correct: [1] },
  { id: 'multi', correct: [0, 2] },
];
const work = { quizId: 'quiz', version: 3, durationSec: 40, secondsBeforeEnd: [30, 5] };

test.each([
  ['both right options, in any order', [2, 0], true],
  ['half of them', [0], false],
  ['one too many', [0, 1, 2], false],
  ['nothing', [], false],
])('Picking %s (%j) is marked %s', (_, choices, right) => {
  expect(isRight(choices, [0, 2])).toBe(right);
});

test('An answer is right exactly when it is the set of right options', () => {
  fc.assert(
    fc.property(options, options, (choices, correct) => {
      expect(isRight(choices, correct)).toBe(`${choices.toSorted()}` === `${correct.toSorted()}`);
    }),
  );
});

test('A graded attempt keeps each answer with its question and its time', () => {
  expect(gradeAttempt({ ...work, choices: [[1], [0]] }, questions)).toEqual({
    quizId: 'quiz',
    version: 3,
    durationSec: 40,
    score: 1,
    answers: [
      { questionId: 'single', choices: [1], right: true, secondsBeforeEnd: 30 },
      { questionId: 'multi', choices: [0], right: false, secondsBeforeEnd: 5 },
    ],
  });
});

test.each([1, 3])('An attempt with %i answers to two questions is refused, not graded', count => {
  const choices = Array(count).fill([1]);
  expect(() => gradeAttempt({ ...work, choices }, questions)).toThrow('answers_mismatch');
});
