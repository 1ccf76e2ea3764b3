import { v4 as newId } from 'uuid';
import type { AttemptWork } from '../../contract/api/learning';
import type { Quiz } from '../../contract/api/modules';
import { MINUTE, SECOND } from '../../contract/time';

/** A quiz under way. Its id becomes the attempt's, so submitting twice makes one attempt. */
export interface Sitting {
  id: string;
  quizId: string;
  version: number;
  index: number;
  choices: number[][];
  answeredAt: number[];
  spentMs: number;
  touchedAt: number;
}

// A longer gap between two taps is a break, not time spent on the quiz.
const LONGEST_THINK = 5 * MINUTE;

export function beginSitting(
  quiz: Pick<Quiz, 'id' | 'questions'>,
  version: number,
  now: number,
): Sitting {
  return {
    id: newId(),
    quizId: quiz.id,
    version,
    index: 0,
    choices: quiz.questions.map(() => []),
    answeredAt: quiz.questions.map(() => now),
    spentMs: 0,
    touchedAt: now,
  };
}

export function withThinkingTime(sitting: Sitting, now: number): Sitting {
  const gap = Math.min(Math.max(now - sitting.touchedAt, 0), LONGEST_THINK);
  return { ...sitting, spentMs: sitting.spentMs + gap, touchedAt: now };
}

export function withAnswer<S extends Sitting>(sitting: S, choices: number[], now: number): S {
  const put = <T>(values: T[], value: T): T[] =>
    values.map((old, index) => (index === sitting.index ? value : old));
  return {
    ...sitting,
    choices: put(sitting.choices, choices),
    answeredAt: put(sitting.answeredAt, now),
  };
}

export function attemptOf(
  { quizId, version, choices, answeredAt, spentMs }: Sitting,
  now: number,
): AttemptWork {
  const seconds = (ms: number): number => Math.min(Math.max(Math.round(ms / SECOND), 0), 1e9);
  return {
    kind: 'attempt',
    quizId,
    version,
    choices,
    secondsBeforeEnd: answeredAt.map(at => seconds(now - at)),
    durationSec: seconds(spentMs),
  };
}
