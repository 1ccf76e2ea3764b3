import { z } from 'zod';
import { line, optionalText, uuid } from './fields';
import { studentNumber } from './school';
import { calendarDay, decimal, oneOf, orBlank } from './typedValues';

const year = z
  .string()
  .trim()
  .regex(/^20\d\d\D+(20)?\d\d$/, 'Expected a school year, such as 2026-2027')
  .transform(typed => `${typed.slice(0, 4)}-20${typed.slice(-2)}`)
  .refine(
    years => Number(years.slice(5)) === Number(years.slice(0, 4)) + 1,
    'Expected two years that follow each other',
  );

function termSpelling(period: string, number: number): RegExp {
  const ordinal = `(${number}(er|e|eme|nd|st|rd)?|${['premier', 'deuxieme|second', 'troisieme'][number - 1]})`;
  return new RegExp(`^((${period}) ?${number}|${ordinal} (${period}))$`);
}

const trimester = 't|trim|trimestre|trimester|term';
const semester = 's|sem|semestre|semester';
const term = oneOf({
  T1: termSpelling(trimester, 1),
  T2: termSpelling(trimester, 2),
  T3: termSpelling(trimester, 3),
  S1: termSpelling(semester, 1),
  S2: termSpelling(semester, 2),
});

const scale = decimal(1, 1000);
const noMark = z
  .string()
  .regex(/^\s*(abs(ente?)?\.?|-)?\s*$/i)
  .nullable()
  .transform(() => null);
const mark = z
  .union([noMark, decimal(0, 1000)], 'Expected a mark of 0 or more, or null')
  .default(null);
const remark = optionalText(500).nullish();
const place = orBlank(decimal(1, 100_000).pipe(z.int()).nullish());
const optionalFile = orBlank(uuid.nullish());

const subject = z.object({
  name: line(80),
  mark,
  scale: orBlank(scale.optional()),
  coefficient: orBlank(decimal(0, 100).default(1)),
  remark,
});

export const reportCardRow = z
  .object({
    studentNumber,
    year,
    term,
    subjects: z.array(subject).max(40),
    average: mark,
    scale: orBlank(scale.default(20)),
    rank: place,
    classSize: place,
    remark,
    fileKey: optionalFile,
  })
  .transform(card => ({
    ...card,
    subjects: card.subjects.map(marked => ({ ...marked, scale: marked.scale ?? card.scale })),
  }))
  .refine(card => card.subjects.every(marked => (marked.mark ?? 0) <= marked.scale), {
    path: ['subjects'],
    message: 'A mark is above its scale',
  })
  .refine(card => (card.average ?? 0) <= card.scale, {
    path: ['average'],
    message: 'The average is above its scale',
  })
  .refine(card => (card.rank ?? 0) <= (card.classSize ?? Infinity), {
    path: ['rank'],
    message: 'The rank is above the class size',
  });

export const attendanceRow = z.object({
  studentNumber,
  date: calendarDay,
  status: oneOf({ present: /^presente?$/, absent: /^absente?$/, late: /^(late|(en )?retard)$/ }),
});

export const studentCardRow = z.object({
  studentNumber,
  name: line(80),
  className: line(40),
  validUntil: calendarDay,
  photoKey: optionalFile,
});

const reference = line(80);
export const documentRow = z.object({
  studentNumber,
  reference,
  title: line(120),
  kind: orBlank(z.enum(['certificate', 'other']).default('other')),
  fileKey: uuid,
});

export const recordKey = z.discriminatedUnion('record', [
  z.object({ record: z.literal('reportCard'), studentNumber, year, term }),
  z.object({ record: z.literal('attendance'), studentNumber, date: calendarDay }),
  z.object({ record: z.literal('studentCard'), studentNumber }),
  z.object({ record: z.literal('document'), studentNumber, reference }),
]);
