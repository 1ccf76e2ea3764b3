import { fsrs, Rating, type FSRSState } from 'ts-fsrs';
import { sum } from '../../../contract/rules/numbers';
import { dayOf, type PastAnswer } from './history';

const scheduler = fsrs({ enable_fuzz: false, enable_short_term: false });

/** How well one question or flashcard is known. */
export interface Memory {
  strength: FSRSState;
  lastDay: number;
  lastRight: boolean;
  /** It was missed on its last day, even if then put right. */
  missed: boolean;
}

export type Memories = ReadonlyMap<string, Memory>;

export function memoriesFrom(history: readonly PastAnswer[], utcOffsetMs: number): Memories {
  const memories = new Map<string, Memory>();
  for (const { itemId, right, at } of history) {
    const day = dayOf(at, utcOffsetMs);
    const before = memories.get(itemId);
    if (before?.lastDay === day) {
      // Having just seen the correction proves nothing, so only a day's first answer is rated.
      before.lastRight = right;
      before.missed ||= !right;
    } else {
      const strength = scheduler.next_state(
        before?.strength ?? null,
        day - (before?.lastDay ?? day),
        right ? Rating.Good : Rating.Again,
      );
      memories.set(itemId, { strength, lastDay: day, lastRight: right, missed: !right });
    }
  }
  return memories;
}

/** The chance of answering right today, from 0 to 1. */
export function recall({ strength, lastDay }: Memory, today: number): number {
  return scheduler.forgetting_curve(Math.max(today - lastDay, 0), strength.stability);
}

const SHARE_OF_TIME_TO_EXAM = 0.75;
// What was known this close to the exam needs no further review.
const LAST_DAYS = 3;

export function dueDay({ strength, lastDay, missed }: Memory, examDay: number = Infinity): number {
  if (missed) return lastDay + 1;
  const due = lastDay + scheduler.next_interval(strength.stability, 0);
  return due < examDay || examDay - lastDay <= LAST_DAYS
    ? due
    : lastDay + Math.floor((examDay - lastDay) * SHARE_OF_TIME_TO_EXAM);
}

/** From 0 to 1. What was never seen, or last answered wrong, counts for nothing. */
export function masteryOf(itemIds: readonly string[], memories: Memories, today: number): number {
  const known = itemIds
    .map(id => memories.get(id))
    .map(memory => (memory?.lastRight ? recall(memory, today) : 0));
  return sum(known) / (itemIds.length || 1);
}
