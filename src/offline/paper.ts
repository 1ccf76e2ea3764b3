import type { A11y } from '../../contract/api/accounts';
import type { Question } from '../../contract/api/modules';
import type { Sitting } from './sitting';

/** A mock exam under way. It carries its own marking key, so it can be handed in from anywhere. */
export interface Paper extends Sitting {
  title: string;
  allowedMs: number;
  flagged: number[];
  questions: Pick<Question, 'id' | 'correct'>[];
}

export function allowedMinutes(minutes: number, { extraTime }: A11y): number {
  return extraTime ? Math.ceil((minutes * 4) / 3) : minutes;
}

export function timeLeft({ allowedMs, spentMs }: Paper): number {
  return Math.max(allowedMs - spentMs, 0);
}

/**
 * Counts the time since the paper was last touched. The phone's date sees sleep and restarts, and
 * its ticks see through a date turned back, so the larger counts. Time left never grows.
 */
export function withTimePassed(paper: Paper, now: number, tickedMs: number): Paper {
  return {
    ...paper,
    touchedAt: now,
    spentMs: Math.min(
      paper.spentMs + Math.max(now - paper.touchedAt, tickedMs, 0),
      paper.allowedMs,
    ),
  };
}
