import { z } from 'zod';
import { opportunityTypes } from '../guidance';
import { limits } from '../limits';
import { reportReasons } from '../reports';
import { languages } from '../schooling';
import { drillLevels, studioKinds } from '../studio';
import { user } from './accounts';
import { debitFields } from './credits';
import { byUuid, contentId, instant, line, nothing, numberedPages, page, text } from './fields';
import { question } from './modules';
import type { Routes } from './route';

export const coachOutcomes = ['answered', 'declined', 'help'] as const;

const source = z.object({
  id: z.string(),
  type: z.enum(['track', ...opportunityTypes]),
  title: z.string(),
});

/** A question with the coach's answer. */
const exchange = z.object({
  id: z.string(),
  question: z.string(),
  answer: z.string(),
  outcome: z.enum(coachOutcomes),
  sources: z.array(source),
});

const coachQuestion = z.object({
  ...debitFields,
  text: text(limits.messageLength, { empty: 'text_empty', tooLong: 'text_too_long' }),
});

const flashcard = z.object({ id: z.string(), front: z.string(), back: z.string() });

export const studioSet = z.object({
  id: z.string(),
  kind: z.enum(studioKinds),
  title: z.string(),
  language: z.enum(languages),
  cards: z.array(flashcard),
  questions: z.array(question),
  createdAt: instant,
});

const practiceKind = z.enum(['flashcards', 'exercises']);
const topic = line(limits.topicLength, { empty: 'text_empty', tooLong: 'topic_too_long' });

const studioOrder = z.discriminatedUnion('kind', [
  z
    .object({ kind: practiceKind, topic: topic.optional(), lessonId: contentId.optional() })
    .refine(order => order.topic ?? order.lessonId, 'text_empty'),
  z.object({ kind: z.literal('drill'), language: z.enum(languages), level: z.enum(drillLevels) }),
]);

export type Source = z.output<typeof source>;
export type Exchange = z.output<typeof exchange>;
export type CoachQuestion = z.output<typeof coachQuestion>;
export type Flashcard = z.output<typeof flashcard>;
export type StudioSet = z.output<typeof studioSet>;
export type StudioOrder = z.output<typeof studioOrder>;

/** A streamed route sends `delta` events of `{text}`, then `done` with its reply, or `error`. */
const produces = 'text/event-stream';

export const aiRoutes = {
  'GET /coach/history': {
    summary: 'List my questions and their answers',
    query: numberedPages,
    reply: page(exchange),
  },
  'GET /coach/allowance': {
    summary: 'Count my free questions left today',
    reply: z.object({ freeLeft: z.int(), available: z.boolean() }),
  },
  'POST /coach/ask': {
    summary: 'Ask the coach',
    produces,
    body: coachQuestion,
    reply: exchange.extend({ freeLeft: z.int(), user }),
  },
  'POST /coach/answers/:id/report': {
    summary: 'Report an answer',
    params: byUuid,
    body: z.object({ reason: z.enum(reportReasons.answer) }),
    reply: nothing,
  },
  'POST /studio/sets': {
    summary: 'Generate a practice set',
    produces,
    body: z.object({ ...debitFields, order: studioOrder }),
    reply: z.object({ set: studioSet, user }),
  },
} satisfies Routes;
