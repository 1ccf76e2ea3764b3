import { z } from 'zod';
import { limits } from '../limits';
import { reportReasons } from '../reports';
import { contentId, instant, optionalText } from './fields';

const seconds = z.int().min(0).max(1e9);
export const version = z.int().min(1).max(1e6);
export const choices = z.array(z.int().min(0).max(9)).max(10);

/** Answers are listed in the order of the questions in the version that the learner saw. */
export const attemptWork = z.object({
  kind: z.literal('attempt'),
  quizId: contentId,
  version,
  choices: z.array(choices).max(200),
  secondsBeforeEnd: z.array(seconds).max(200),
  durationSec: seconds,
});

export const completionWork = z.object({ kind: z.literal('completion'), lessonId: contentId });

export const reviewWork = z.object({
  kind: z.literal('review'),
  itemId: contentId,
  right: z.boolean(),
});

export const mistakeWork = z.object({
  kind: z.literal('mistake'),
  subjectId: contentId,
  reason: z.enum(reportReasons.content),
  note: optionalText(limits.messageLength),
});

const answer = z.object({
  questionId: z.string(),
  choices,
  right: z.boolean(),
  /** When it was given, counted back from `submittedAt`. */
  secondsBeforeEnd: z.int(),
});

export const attempt = z.object({
  id: z.string(),
  quizId: z.string(),
  version: z.int(),
  answers: z.array(answer),
  /** The number of right answers. */
  score: z.int(),
  durationSec: z.int(),
  submittedAt: instant,
});

/** Its id is the lesson's. */
export const completion = z.object({ id: z.string(), completedAt: instant });

export const review = z.object({
  id: z.string(),
  itemId: z.string(),
  right: z.boolean(),
  reviewedAt: instant,
});

export type Review = z.output<typeof review>;
export type AttemptWork = z.output<typeof attemptWork>;
export type Answer = z.output<typeof answer>;
export type Attempt = z.output<typeof attempt>;
export type Completion = z.output<typeof completion>;
