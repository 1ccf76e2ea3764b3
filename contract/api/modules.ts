import { z } from 'zod';
import { exams, languages, lmdLevels, moduleKinds, subjects } from '../schooling';
import { byContentId, bytes, contentId, page, searchText } from './fields';
import type { Routes } from './route';

const module = z.object({
  id: z.string(),
  version: z.int(),
  title: z.string(),
  summary: z.string(),
  kind: z.enum(moduleKinds),
  subject: z.enum(subjects),
  language: z.enum(languages),
  grade: z.int().nullable(),
  exam: z.enum(exams).nullable(),
  lmdLevel: z.enum(lmdLevels).nullable(),
  adapted: z.boolean(),
  creditCost: z.int(),
  lessonCount: z.int(),
  questionCount: z.int(),
});

const listedModule = module.extend({
  /** What a download costs in data: the compressed text and the media. */
  sizeBytes: z.int(),
  mediaBytes: z.int(),
});

const lesson = z.object({
  id: z.string(),
  moduleId: z.string(),
  order: z.int(),
  title: z.string(),
  bodyMarkdown: z.string(),
  mediaKeys: z.array(z.string()),
});

export const question = z.object({
  id: z.string(),
  parentId: z.string(),
  lessonId: z.string().nullable(),
  type: z.enum(['single', 'multi']),
  prompt: z.string(),
  options: z.array(z.string()),
  correct: z.array(z.int()),
  explanation: z.string(),
});

const quiz = z.object({
  id: z.string(),
  title: z.string(),
  lessonId: z.string().nullable(),
  /** Set on a mock exam. `topics` gives the title of each lesson that its questions test. */
  paper: z
    .object({
      minutes: z.int(),
      instructions: z.string(),
      topics: z.record(z.string(), z.string()),
    })
    .optional(),
  questions: z.array(question),
});

/** Lengths are in hundredths of an em, from the left end of the baseline, with y pointing up. */
const formula = z.object({
  /** Width, height above the baseline, depth below it. */
  size: z.tuple([z.number(), z.number(), z.number()]),
  /** Each is `[glyph, x, y, scaleX = 1, scaleY = scaleX]`. */
  marks: z.array(z.array(z.number())),
  /** Filled bars, each `[x, y, width, height]`. */
  bars: z.array(z.array(z.number())).optional(),
  speech: z.string(),
});

const maths = z.object({
  /** SVG path data in thousandths of an em, shared by the pack's formulas. */
  glyphs: z.array(z.string()),
  /** Keyed by the formula as written, dollar signs included. */
  formulas: z.record(z.string(), formula),
});

const medium = z.object({
  key: z.string(),
  sizeBytes: z.int(),
  width: z.number(),
  height: z.number(),
});

const pack = z.object({
  module,
  lessons: z.array(lesson),
  quizzes: z.array(quiz),
  media: z.array(medium),
  maths,
});

const outline = z.object({
  lessons: z.array(lesson.pick({ id: true, title: true })),
  quizzes: z.array(
    quiz
      .pick({ id: true, title: true, lessonId: true })
      .extend({ questionIds: z.array(z.string()), minutes: z.int().optional() }),
  ),
});

const moduleFilter = z.object({
  grade: z.coerce.number<number>().int().min(1).max(12).optional(),
  exam: z.enum(exams).optional(),
  lmdLevel: z.enum(lmdLevels).optional(),
  language: z.enum(languages).optional(),
  subject: z.enum(subjects).optional(),
  kind: z.enum(moduleKinds).optional(),
  adapted: z.stringbool().optional(),
  q: searchText.optional(),
});

export type Module = z.output<typeof module>;
export type ListedModule = z.output<typeof listedModule>;
export type Lesson = z.output<typeof lesson>;
export type Question = z.output<typeof question>;
export type Quiz = z.output<typeof quiz>;
export type Formula = z.output<typeof formula>;
export type Maths = z.output<typeof maths>;
export type Medium = z.output<typeof medium>;
export type Pack = z.output<typeof pack>;
export type Outline = z.output<typeof outline>;
export type ModuleFilter = z.output<typeof moduleFilter>;

export const moduleRoutes = {
  'GET /modules': {
    summary: 'List the catalogue',
    query: moduleFilter.extend({ cursor: contentId.optional() }),
    reply: page(listedModule),
  },
  'GET /modules/:id': {
    summary: 'Outline a module',
    params: byContentId,
    reply: outline.extend({ module: listedModule }),
  },
  'GET /modules/:id/pack': {
    summary: 'Download all the text of a module',
    params: byContentId,
    reply: pack,
  },
  'GET /modules/:id/media/:key': {
    summary: 'Download one figure of a module',
    params: byContentId.extend({ key: contentId }),
    produces: 'image/*',
    reply: bytes,
  },
} satisfies Routes;
