import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY } from '../../contract/time';
import { memoriesFrom } from '../../src/offline/revision/memory';
import { DAILY_ITEMS, planDay } from '../../src/offline/revision/plan';

/** Six lessons, `maths.1` to `maths.6`, with the questions `maths.1a` to `maths.6e`. */
function download(id) {
  const lessons = [...'123456'].map(number => ({ id: `${id}.${number}`, title: number }));
  const items = lessons.flatMap(lesson =>
    [...'abcde'].map(letter => ({ id: lesson.id + letter, parentId: `${lesson.id}.quiz` })),
  );
  return { lessons, items };
}

const [maths, svt] = [download('maths'), download('svt')];
const everyId = [...maths.items, ...svt.items].map(({ id }) => id);
const answer = (itemId, day, right) => ({ itemId, right, at: day * DAY });
const quizzesOf = ({ items }) => [...new Set(items.map(item => item.parentId))];

const plan = (today, history, situation) =>
  planDay({
    today,
    memories: memoriesFrom(history, 0),
    downloads: [maths, svt],
    flashcards: [],
    isCompleted: () => false,
    revisedToday: 0,
    ...situation,
  });

test('Yesterday’s mistakes come first, then what is due, then the weakest module’s next lesson', () => {
  const history = [
    answer('maths.1a', 0, true),
    answer('svt.1a', 2, false),
    answer('svt.1b', 9, false),
  ];
  expect(plan(10, history).items.slice(0, 4)).toMatchObject([
    { id: 'svt.1b', why: 'mistake' },
    { id: 'svt.1a', why: 'mistake' },
    { id: 'maths.1a', why: 'due' },
    { id: 'svt.1c', why: 'new' },
  ]);
});

test('With nothing due, the modules take turns to fill one sitting, and that ends the day', () => {
  const evening = plan(0, []);
  expect(quizzesOf(evening)).toEqual(['maths.1.quiz', 'svt.1.quiz', 'maths.2.quiz']);
  const answers = evening.items.map(({ id }) => answer(id, 0, id.startsWith('maths')));
  expect(plan(0, answers, { revisedToday: answers.length })).toMatchObject({
    items: [],
    nextLesson: { id: 'svt.2' },
  });
});

test('A lesson that was read is asked about before those that were not', () => {
  expect(quizzesOf(plan(0, [], { isCompleted: id => id === 'maths.4' }))[0]).toBe('maths.4.quiz');
});

test('A missed fortnight gives ordinary days, which clear what piled up', () => {
  const history = everyId.map(id => answer(id, 0, true));
  const asked = [15, 16, 17, 18].flatMap(today => {
    const ids = plan(today, history).items.map(({ id }) => id);
    expect(ids).toHaveLength(DAILY_ITEMS);
    history.push(...ids.map(id => answer(id, today, true)));
    return ids;
  });
  expect(asked.sort()).toEqual(everyId);
});

test('Flashcards join the same queue', () => {
  const flashcards = ['set.1', 'set.2'].map(id => ({ id, parentId: 'set' }));
  expect(plan(1, [answer('set.2', 0, false)], { flashcards }).items.slice(0, 2)).toMatchObject([
    { id: 'set.2', why: 'mistake' },
    { id: 'set.1', why: 'new' },
  ]);
});

test('An exam date brings in a review that would have fallen after it', () => {
  const known = [0, 3, 17].map(day => answer('maths.1a', day, true));
  expect(plan(28, known).items[0].why).toBe('new');
  expect(plan(28, known, { examDay: 30 }).items[0]).toMatchObject({ id: 'maths.1a', why: 'due' });
});

test.each([
  [28, 3],
  [70, 1],
  [2, 10],
  [0, 10],
])('%i days before the exam, ten lessons left make %i a week', (daysLeft, pace) => {
  const situation = { examDay: 100 + daysLeft, isCompleted: id => id.endsWith('.1') };
  expect(plan(100, [], situation).lessonsPerWeek).toBe(pace);
});

test('A plan fills the day with distinct questions from the phone, whatever the order of its downloads', () => {
  const past = fc.tuple(fc.constantFrom('maths.dropped', ...everyId), fc.nat(20), fc.boolean());
  fc.assert(
    fc.property(
      fc.array(past, { maxLength: 40, size: 'max' }),
      fc.nat(20),
      (given, revisedToday) => {
        const history = given.map(parts => answer(...parts)).sort((a, b) => a.at - b.at);
        const day = plan(20, history, { revisedToday });
        const ids = day.items.map(({ id }) => id);
        expect(ids).toHaveLength(Math.max(DAILY_ITEMS - revisedToday, 0));
        expect(everyId.filter(id => ids.includes(id))).toEqual(ids.sort());
        expect(plan(20, history, { revisedToday, downloads: [svt, maths] })).toEqual(day);
      },
    ),
  );
});
