import fc from 'fast-check';
import { expect, test } from 'vitest';
import { correctTimes, laterFields } from '../../contract/rules/merging';

const time = fc.integer({ min: 0, max: 1e12 });

test('An edit wins the fields that were last changed before it, and only those', () => {
  const edit = { name: 'Awa', grade: 8, targetExam: null, country: undefined };
  expect(laterFields(edit, 20, { name: 30, grade: 10 })).toEqual({
    grade: 8,
    targetExam: null,
    editTimes: { name: 30, grade: 20, targetExam: 20 },
  });
});

test('Edits give the same record in whatever order they arrive', () => {
  const fields = fc.record({ name: fc.string(), grade: fc.nat() }, { requiredKeys: [] });
  const edits = fc.uniqueArray(fc.record({ fields, at: time }), { selector: edit => edit.at });
  fc.assert(
    fc.property(edits, arrived => {
      const { editTimes, ...merged } = arrived.reduce(
        (record, edit) => ({ ...record, ...laterFields(edit.fields, edit.at, record.editTimes) }),
        { editTimes: {} },
      );
      const inOrder = arrived.toSorted((a, b) => a.at - b.at).map(edit => edit.fields);
      expect(merged).toEqual(Object.assign({}, ...inOrder));
    }),
  );
});

test("A steady error in the phone's clock is cancelled exactly", () => {
  fc.assert(
    fc.property(fc.integer(), error => {
      const clocks = { sentAt: 900 + error, receivedAt: 900, notBefore: 0 };
      expect(correctTimes([100 + error, 500 + error], clocks)).toEqual([100, 500]);
    }),
  );
});

test('Whatever the clock did, work stays in order, after earlier work and out of the future', () => {
  const clocks = fc.record({ sentAt: time, receivedAt: time, notBefore: time });
  fc.assert(
    fc.property(fc.array(time), clocks, (times, at) => {
      const line = [
        Math.min(at.notBefore, at.receivedAt),
        ...correctTimes(times, at),
        at.receivedAt,
      ];
      expect(line).toEqual(line.toSorted((a, b) => a - b));
    }),
  );
});
