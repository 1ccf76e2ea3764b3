import fc from 'fast-check';
import { expect, test } from 'vitest';
import { averageOf } from '../../contract/rules/marks';

const marked = (mark, scale = 20, coefficient = 1) => ({ mark, scale, coefficient });

const anySubject = fc
  .tuple(fc.nat(400), fc.constantFrom(10, 20, 40, 100), fc.integer({ min: 1, max: 9 }))
  .map(([quarters, scale, weight]) => marked((quarters % (scale * 4 + 1)) / 4, scale, weight));
const anySubjects = fc.array(anySubject, { minLength: 1, maxLength: 15 });

test('12, absent and 14 average 13', () => {
  expect(averageOf([marked(12), marked(null), marked(14)], 20)).toBe(13);
});

test('a real 0 counts', () => {
  expect(averageOf([marked(12), marked(0), marked(15)], 20)).toBe(9);
  expect(averageOf([marked(0)], 20)).toBe(0);
});

test.each([
  ['only absences', [marked(null), marked(null)]],
  ['only weights of 0', [marked(15, 20, 0)]],
  ['no subjects', []],
])('%s give no average', (_, subjects) => {
  expect(averageOf(subjects, 20)).toBeNull();
});

test('8/10 with weight 1, 10/20 with weight 2 and 3/20 with weight 0 average 12/20, or 6/10', () => {
  const subjects = [marked(8, 10, 1), marked(10, 20, 2), marked(3, 20, 0)];
  expect([averageOf(subjects, 20), averageOf(subjects, 10)]).toEqual([12, 6]);
});

test('half a hundredth rounds up', () => {
  expect(averageOf([marked(10), marked(10.01)], 20)).toBe(10.01);
  expect(averageOf([marked(9.99), marked(10)], 20)).toBe(10);
});

test('the average agrees with whole-number arithmetic', () => {
  fc.assert(
    fc.property(anySubjects, subjects => {
      let [hundredths, weight] = [0, 0];
      for (const { mark, scale, coefficient } of subjects) {
        hundredths += mark * (2000 / scale) * coefficient;
        weight += coefficient;
      }
      expect(averageOf(subjects, 20)).toBe(Math.round(hundredths / weight) / 100);
    }),
    { numRuns: 1000 },
  );
});

test('order, absences and weights of 0 change no average', () => {
  fc.assert(
    fc.property(anySubjects, anySubject, (subjects, extra) => {
      const padded = [{ ...extra, mark: null }, ...subjects, { ...extra, coefficient: 0 }];
      expect(averageOf(padded.reverse(), 20)).toBe(averageOf(subjects, 20));
    }),
  );
});
