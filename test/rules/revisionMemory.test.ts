import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../contract/time';
import { answerHistory } from '../../src/offline/revision/history';
import { dueDay, masteryOf, memoriesFrom } from '../../src/offline/revision/memory';

const answer = (day, right = true) => ({ itemId: 'q', right, at: day * DAY });
const memoryOf = (answers, offset = 0) => memoriesFrom(answers, offset).get('q');

/** The days on which a question comes back when it is always answered right. */
function returns(count, examDay) {
  const answers = [answer(0)];
  while (answers.length <= count) answers.push(answer(dueDay(memoryOf(answers), examDay)));
  return answers.slice(1).map(({ at }) => at / DAY);
}

test('A question that is known waits longer each time', () => {
  const [first, second, third] = returns(3);
  expect(first).toBeGreaterThan(1);
  expect(second - first).toBeGreaterThan(first);
  expect(third - second).toBeGreaterThan(second - first);
});

test('A miss returns the next day, however well it was known, and even if put right at once', () => {
  const known = [0, ...returns(2)].map(day => answer(day));
  expect(dueDay(memoryOf([...known, answer(100, false), answer(100.1)]))).toBe(101);
});

test('Answering again on the same day does not push a question further away', () => {
  expect(memoryOf([answer(0), answer(0.1), answer(0.2)])).toEqual(memoryOf([answer(0)]));
});

test('The day changes at the phone’s midnight', () => {
  const late = [answer(23.5 / 24, false)];
  expect([dueDay(memoryOf(late)), dueDay(memoryOf(late, HOUR))]).toEqual([1, 2]);
});

test('A known question returns in the last three days before the exam, and not on every one', () => {
  fc.assert(
    fc.property(fc.integer({ min: 4, max: 300 }), examDay => {
      const last = returns(12, examDay).filter(day => day >= examDay - 3 && day <= examDay);
      expect(last).toHaveLength(1);
      expect(last[0]).toBeLessThan(examDay);
    }),
  );
});

test('Mastery fades, and gives nothing for what is unseen or wrong', () => {
  const memories = memoriesFrom([answer(0), { ...answer(0, false), itemId: 'wrong' }], 0);
  expect(masteryOf(['q', 'wrong', 'unseen'], memories, 0)).toBeCloseTo(1 / 3);
  expect(masteryOf(['q'], memories, 30)).toBeLessThan(masteryOf(['q'], memories, 3));
  expect(masteryOf([], memories, 0)).toBe(0);
});

test('The history has each answer at its own time, and leaves out blanks', () => {
  const answers = [
    { questionId: 'q', choices: [1], right: true, secondsBeforeEnd: DAY / 1000 },
    { questionId: 'blank', choices: [], right: false, secondsBeforeEnd: 0 },
  ];
  const review = { itemId: 'q', right: false, reviewedAt: new Date(4.5 * DAY).toISOString() };
  const attempt = { answers, submittedAt: new Date(5 * DAY).toISOString() };
  expect(answerHistory([attempt], [review])).toEqual([answer(4), answer(4.5, false)]);
});

test('The order in which answers reach a phone changes nothing', () => {
  const review = fc.record({
    itemId: fc.constantFrom('a', 'b'),
    right: fc.boolean(),
    reviewedAt: fc.nat(8).map(halfDays => new Date((halfDays * DAY) / 2).toISOString()),
  });
  const from = reviews => memoriesFrom(answerHistory([], reviews), 0);
  fc.assert(
    fc.property(fc.array(review), reviews => {
      expect(from(reviews.toReversed())).toEqual(from(reviews));
    }),
  );
});
