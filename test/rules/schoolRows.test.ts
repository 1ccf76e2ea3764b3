import fc from 'fast-check';
import { expect, test } from 'vitest';
import { studentNumber } from '../../contract/api/school';
import { attendanceRow, reportCardRow } from '../../contract/api/schoolRows';
import { reportCard } from '../support/school';

const read = fields => reportCardRow.parse(reportCard(fields));
const faultyField = fields => reportCardRow.safeParse(reportCard(fields)).error?.issues[0].path[0];
const maths = (fields, count = 1) => ({
  subjects: Array(count).fill({ name: 'Maths', ...fields }),
});

test('a student number loses its case and surrounding spaces, and keeps its zeros', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^0{0,3}[A-Z0-9/-]{1,12}$/), number => {
      expect(studentNumber.parse(`\u00a0 ${number.toLowerCase()}\t`)).toBe(number);
    }),
  );
});

test.each(['2026-2027', '2026/27', ' 2026 – 2027 '])('%j is the school year 2026-2027', year => {
  expect(read({ year }).year).toBe('2026-2027');
});

test('a school year is two years that follow each other', () => {
  const years = ['2026', '2026-2028', '2027-2026', '2026-10'];
  expect(years.filter(year => faultyField({ year }) !== 'year')).toEqual([]);
});

test.each([
  ['t1', 'T1'],
  ['1er trimestre', 'T1'],
  ['2ème Trimestre', 'T2'],
  ['Trim. 2', 'T2'],
  ['TROISIÈME TRIMESTRE', 'T3'],
  ['3rd term', 'T3'],
  ['Semestre 1', 'S1'],
  ['second semestre', 'S2'],
])('%j is the term %s', (term, expected) => expect(read({ term }).term).toBe(expected));

test.each([null, undefined, '', ' ', '-', 'ABS', 'abs.', 'Absente'])('%j is no mark', mark => {
  expect(read(maths({ mark })).subjects[0].mark).toBeNull();
});

test.each([0, '0', '00,00'])('%j is a real 0', mark => {
  expect(read(maths({ mark })).subjects[0].mark).toBe(0);
});

test('a subject takes the scale of its card and a weight of 1', () => {
  expect(read({ scale: 10, ...maths({ mark: '7,5' }) }).subjects).toEqual([
    { name: 'Maths', mark: 7.5, scale: 10, coefficient: 1 },
  ]);
});

test('a blank optional cell counts as left out', () => {
  const blanks = [{ average: '' }, { rank: '' }, { classSize: '' }, { fileKey: '' }];
  expect(blanks.filter(faultyField)).toEqual([]);
  expect(read({ scale: ' ', ...maths({ scale: '', coefficient: '' }) }).subjects).toMatchObject([
    { scale: 20, coefficient: 1 },
  ]);
});

test.each([
  ['subjects', maths({ mark: 20 }), maths({ mark: 20.25 })],
  ['subjects', maths({ mark: 10, scale: 10 }), maths({ mark: 11, scale: 10 })],
  ['subjects', maths({ mark: 0 }), maths({ mark: -1 })],
  ['subjects', maths({ coefficient: 0 }), maths({ coefficient: -1 })],
  ['subjects', maths({}, 40), maths({}, 41)],
  ['average', { average: 20 }, { average: '20,01' }],
  ['rank', { rank: 62, classSize: 62 }, { rank: 63, classSize: 62 }],
  ['rank', { rank: 1 }, { rank: 0 }],
  ['term', { term: 'S2' }, { term: 'S3' }],
  ['term', { term: 'T1' }, { term: '1' }],
  ['studentNumber', { studentNumber: '1'.repeat(40) }, { studentNumber: '1'.repeat(41) }],
  ['studentNumber', { studentNumber: '417' }, { studentNumber: 417 }],
])('a card names its %s once past the limit, and not before (%#)', (field, within, past) => {
  expect([faultyField(within), faultyField(past)]).toEqual([undefined, field]);
});

test.each([
  ['Présente', 'present'],
  [' ABSENT ', 'absent'],
  ['En retard', 'late'],
])('the attendance %j is %s', (status, expected) => {
  const day = { studentNumber: '1', date: '2026-10-05', status };
  expect(attendanceRow.parse(day).status).toBe(expected);
});

test('no value in any cell makes reading a card throw', () => {
  const anyField = fc.constantFrom(...Object.keys(reportCard()), 'average', 'scale', 'rank');
  fc.assert(
    fc.property(anyField, fc.jsonValue(), (field, value) => {
      expect(() => faultyField({ [field]: value })).not.toThrow();
    }),
    { numRuns: 500 },
  );
});
