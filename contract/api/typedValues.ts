import { z } from 'zod';
import { fold } from '../rules/text';

/** A number, or its text with a point or a comma. */
export function decimal(min: number, max: number): z.ZodType<number, number | string> {
  const written = z
    .string()
    .trim()
    .regex(/^\d+([.,]\d+)?$/)
    .transform(digits => Number(digits.replace(',', '.')));
  return z.union([z.number(), written], 'Expected a number').pipe(z.number().min(min).max(max));
}

/** An optional cell, which counts as left out when it is blank. */
export function orBlank<Cell extends z.ZodType>(cell: Cell): z.ZodType<z.output<Cell>> {
  return z.preprocess(
    typed => (typeof typed === 'string' && !typed.trim() ? undefined : typed),
    cell,
  );
}

// No word comes between them, and the last is not an hour.
const threeNumbers = /^(\d+)\W+(\d+)\W+(\d+)(?![\d:h])/;

/** A day, as `YYYY-MM-DD`. A year-last date is taken only when day and month can't be confused. */
export const calendarDay = z
  .string()
  .transform((typed, context) => {
    const parts = threeNumbers.exec(typed.trim())?.slice(1) ?? [];
    const [first = '', second = '', third = ''] = parts.map(part => part.padStart(2, '0'));
    if (first.length === 4) return `${first}-${second}-${third}`;
    const [month = '', day = ''] = [first, second].sort();
    if (third && day <= '12' && day !== month)
      context.addIssue(`"${typed}" could be day or month first: write it as YYYY-MM-DD`);
    return `${third}-${month}-${day}`;
  })
  .pipe(
    z.iso.date('Expected a date, as YYYY-MM-DD').regex(/^2/, 'Expected a year from 2000 to 2999'),
  );

/** One of a few words, in any case and with or without accents. */
export function oneOf<Value extends string>(
  spellings: Record<Value, RegExp>,
): z.ZodType<Value, string> {
  const values = Object.keys(spellings) as Value[];
  return z.string().transform((typed, context) => {
    const value = values.find(candidate => spellings[candidate].test(fold(typed)));
    if (!value) context.addIssue(`Expected one of ${values.join(', ')}`);
    return value ?? z.NEVER;
  });
}
