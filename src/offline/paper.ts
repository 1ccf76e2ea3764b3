import type { A11y } from '../../contract/api/accounts';
import type { Question } from '../../contract/api/modules';
import type { Sitting } from './sitting';

/** A mock exam under way. It carries its own marking key, so it can be handed in from anywhere. */
export interface Paper extends Sitting {
  title: string;
  begunAt: number;
  allowedMs: number;
  /** The candidate has handed it in, but the outbox may not have it yet. */
  closed?: boolean;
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
 * its ticks see through a date turned back, so the larger counts. Time left never grows, and a date
 * that a flat battery reset costs nothing when the network puts it right.
 */
export function withTimePassed(paper: Paper, now: number, tickedMs: number): Paper {
  const { begunAt, touchedAt, spentMs, allowedMs } = paper;
  const byDate = now >= begunAt ? now - begunAt : spentMs + now - touchedAt;
  return {
    ...paper,
    touchedAt: now,
    spentMs: Math.min(Math.max(byDate, spentMs + tickedMs), allowedMs),
  };
}
