import fc from 'fast-check';
import { expect, test } from 'vitest';
import { moveStep, orderedSteps, removeStep, tryTrack } from '../../contract/rules/path';

const track = { id: 'lycee', steps: ['Ask', 'Visit', 'Enrol'] };
const titles = path => path.map(step => step.title);

function edited(path, edits) {
  const steps = Object.fromEntries(path.map(step => [step.id, step]));
  for (const { id, fields } of edits) steps[id] = { ...steps[id], ...fields, id };
  return orderedSteps(Object.values(steps));
}

const tried = edited([], tryTrack([], track));

test('A track’s steps follow those already there, and trying it again adds nothing', () => {
  const own = [{ id: 'own', title: 'Think', order: 7.5 }];
  const path = edited(own, tryTrack(own, track));
  expect(titles(path)).toEqual(['Think', 'Ask', 'Visit', 'Enrol']);
  expect(tryTrack(path, track)).toEqual([]);
});

test('Trying a track again brings back only its deleted steps', () => {
  const path = edited(tried, removeStep(tried[0]));
  expect(titles(path)).toEqual(['Visit', 'Enrol']);
  expect(titles(edited(path, tryTrack(path, track)))).toEqual(['Visit', 'Enrol', 'Ask']);
});

test('A move edits that step alone, and a move to nowhere edits nothing', () => {
  expect(moveStep(tried, 2, 1).map(edit => edit.id)).toEqual(['lycee.3']);
  expect([-1, 0, 3].flatMap(to => moveStep(tried, 0, to))).toEqual([]);
});

test('A step lands where it was dropped, even among steps that two phones gave one place', () => {
  const orders = fc.array(fc.integer({ min: -2, max: 2 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(orders, fc.array(fc.tuple(fc.nat(), fc.nat())), (places, moves) => {
      let path = orderedSteps(places.map((order, n) => ({ id: `s${n}`, title: `${n}`, order })));
      for (const move of moves) {
        const [from, to] = move.map(place => place % path.length);
        const expected = titles(path).toSpliced(from, 1).toSpliced(to, 0, path[from].title);
        path = edited(path, moveStep(path, from, to));
        expect(titles(path)).toEqual(expected);
      }
    }),
  );
});

test('Steps can be moved into the same gap without end', () => {
  let path = tried;
  for (let moves = 0; moves < 200; moves++) {
    const [first, second, third] = titles(path);
    path = edited(path, moveStep(path, 2, 1));
    expect(titles(path)).toEqual([first, third, second]);
  }
});

test('An unsent tick shows no blank step while the path is still being fetched', () => {
  expect(edited([], [{ id: 'lycee.1', fields: { done: true } }])).toEqual([]);
});
