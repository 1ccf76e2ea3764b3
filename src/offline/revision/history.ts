import type { Attempt, Review } from '../../../contract/api/learning';
import { DAY, SECOND } from '../../../contract/time';

export interface PastAnswer {
  itemId: string;
  right: boolean;
  at: number;
}

/** Days since 1970, changing at the phone's midnight. */
export function dayOf(at: number, utcOffsetMs: number): number {
  return Math.floor((at + utcOffsetMs) / DAY);
}

/** Every answer ever given, in an order on which all of a user's phones agree. */
export function answerHistory(
  attempts: readonly Attempt[],
  reviews: readonly Review[],
): PastAnswer[] {
  const history = reviews.map(({ itemId, right, reviewedAt }) => ({
    itemId,
    right,
    at: Date.parse(reviewedAt),
  }));
  for (const { answers, submittedAt } of attempts) {
    const end = Date.parse(submittedAt);
    for (const { questionId, choices, right, secondsBeforeEnd } of answers) {
      if (choices.length > 0)
        history.push({ itemId: questionId, right, at: end - secondsBeforeEnd * SECOND });
    }
  }
  return history.sort((a, b) => a.at - b.at || Number(a.right) - Number(b.right));
}
