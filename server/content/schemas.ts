import { z } from 'zod';
import { grade, line, text } from '../../contract/api/fields';
import { exams, languages, lmdLevels, moduleKinds, subjects } from '../../contract/schooling';
import { setTypography } from './typography';

export const slug = z
  .string()
  .regex(/^[a-z0-9-]{1,60}$/, 'An id is made of a-z, 0-9 and hyphens, 60 at most');

const wholeNumber = z.string().regex(/^\d+$/, 'Expected a whole number').transform(Number);

export const moduleFile = z
  .strictObject({
    title: line(45).overwrite(setTypography),
    summary: line(140).overwrite(setTypography),
    kind: z.enum(moduleKinds),
    subject: z.enum(subjects),
    language: z.enum(languages),
    grade: wholeNumber.pipe(grade).nullable().default(null),
    exam: z.enum(exams).nullable().default(null),
    lmdLevel: z.enum(lmdLevels).nullable().default(null),
    adapted: z.stringbool().default(false),
    creditCost: wholeNumber.pipe(z.int().max(1000)).default(0),
  })
  .superRefine((module, context) => {
    const fieldOfKind = { grade: 'grade', exam: 'exam', lmd: 'lmdLevel' } as const;
    if (module.kind !== 'language' && module[fieldOfKind[module.kind]] === null) {
      const message = `This kind of module needs "${fieldOfKind[module.kind]}"`;
      context.addIssue({ code: 'custom', path: ['kind'], message });
    }
  });

const option = z
  .strictObject({ right: text(500).optional(), wrong: text(500).optional() })
  .refine(({ right, wrong }) => !right !== !wrong, 'An option is either "right" or "wrong"');

const question = z.strictObject({
  id: slug,
  prompt: text(3000),
  options: z.array(option),
  explanation: text(3000),
});

export const questionsFile = z.array(question);

export const paperFile = z.strictObject({
  minutes: wholeNumber.pipe(z.int().min(1).max(360)),
  instructions: text(3000),
  questions: z.array(
    question.extend({
      lesson: z.string().regex(/^[a-z0-9-]+\/[a-z0-9-]+$/, 'Expected <module-id>/<lesson-id>'),
    }),
  ),
});

export type ModuleFields = z.output<typeof moduleFile>;
export type WrittenQuestion = z.output<typeof question> & { lesson?: string };
