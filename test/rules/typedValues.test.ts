import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calendarDay, decimal, oneOf } from '../../contract/api/typedValues';

const problem = (schema, typed) => schema.safeParse(typed).error?.issues[0].message;
const anyDay = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map(date => date.toISOString().slice(0, 10));

test('a number reads the same as text, with a point or a comma', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.constantFrom('.', ','), (hundredths, separator) => {
      const value = hundredths / 100;
      expect(decimal(0, 20).parse(` ${value.toFixed(2).replace('.', separator)} `)).toBe(value);
    }),
  );
});

test('both bounds of a number are allowed', () => {
  expect([0, '20'].map(typed => decimal(0, 20).parse(typed))).toEqual([0, 20]);
});

test.each([-0.01, '20,01', '', '12/20', '1,2,3', '1e1', '0x10', 'douze', null, true])(
  '%j is not a number from 0 to 20',
  typed => expect(problem(decimal(0, 20), typed)).toBeDefined(),
);

test.each([
  [' 2026-10-05 ', '2026-10-05'],
  ['2026/1/5', '2026-01-05'],
  ['2026-10-05T23:30:00-02:00', '2026-10-05'],
  ['25.10.2026 08:00', '2026-10-25'],
  ['10/25/2026', '2026-10-25'],
  ['5/5/2026', '2026-05-05'],
  ['29-02-2028', '2028-02-29'],
])('%j is the day %s', (typed, day) => expect(calendarDay.parse(typed)).toBe(day));

test('a year-last date is read rightly, or refused because day and month could be swapped', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom('/', '-', '.'), fc.boolean(), (iso, separator, french) => {
      const [year, month, day] = iso.split('-');
      const typed = (french ? [day, month, year] : [month, day, year]).join(separator);
      if (Number(day) > 12 || day === month) expect(calendarDay.parse(typed)).toBe(iso);
      else expect(problem(calendarDay, typed)).toContain(`"${typed}" could be day or month first`);
    }),
  );
});

test.each(['', 'hier', '2026-02-29', '31/04/2026', '25/10/26', '46300', '2026-10', '1999-12-31'])(
  '%j is not a day',
  typed => expect(problem(calendarDay, typed)).toMatch(/^Expected a/),
);

test('the hour is never taken for the day when the month is a word', () => {
  expect([undefined, '2026-10-05']).toContain(calendarDay.safeParse('2026-Oct-05 08:00').data);
});

test('a word is matched in any case and accents, and a miss lists the choices', () => {
  const season = oneOf({ summer: /^ete$/, winter: /^hiver$/ });
  expect(season.parse(' ÉTÉ ')).toBe('summer');
  expect(problem(season, 'automne')).toBe('Expected one of summer, winter');
});
