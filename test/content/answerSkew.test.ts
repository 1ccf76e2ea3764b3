import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findAnswerSkews } from '../../server/content/answerSkew';

const keyed = positions =>
  positions.map(position => ({ options: ['a', 'bb', 'ccc', 'dddd'], correct: [position] }));

test('answers placed by chance seldom count as skewed', () => {
  const positions = fc.array(fc.nat(3), { minLength: 25, maxLength: 25 });
  const modules = fc.sample(positions, { seed: 1, numRuns: 1000, unbiased: true });
  expect(modules.filter(module => findAnswerSkews(keyed(module)).length).length).toBeLessThan(20);
});

test('a position that is never right is a skew too', () => {
  expect(findAnswerSkews(keyed(Array.from({ length: 30 }, (_, n) => n % 3)))).toEqual([
    'Option 4 is right in 0 of 30 questions, where chance gives about 8',
  ]);
});
