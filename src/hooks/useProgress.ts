import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import { validate as isUuid } from 'uuid';
import type { Attempt, Completion, Review } from '../../contract/api/learning';
import type { Outline } from '../../contract/api/modules';
import { moduleIdOf } from '../../contract/rules/outline';
import { useRecords } from './useAccount';

/** Newest first. */
export function useAttempts(moduleId?: string): Attempt[] {
  const attempts = useRecords('attempts');
  const prefix = moduleId ? `${moduleId}.` : '';
  return useMemo(
    () =>
      Object.values(attempts)
        .filter(({ quizId }) => quizId.startsWith(prefix))
        .sort((a, b) => (a.submittedAt < b.submittedAt ? 1 : -1)),
    [attempts, prefix],
  );
}

// Remembered outside the hook, because several cards of Home each ask.
const studiedModuleIds = memoizeOne(
  (
    attempts: Record<string, Attempt>,
    completions: Record<string, Completion>,
    reviews: Record<string, Review>,
  ) => {
    const latest = new Map<string, string>();
    const note = (partId: string, at: string): void => {
      if (at > (latest.get(partId) ?? '')) latest.set(partId, at);
    };
    Object.values(attempts).forEach(attempt => note(attempt.quizId, attempt.submittedAt));
    Object.values(completions).forEach(completion => note(completion.id, completion.completedAt));
    Object.values(reviews).forEach(review => note(review.itemId, review.reviewedAt));
    const owners = [...latest]
      .sort(([, a], [, b]) => (a < b ? 1 : -1))
      .map(([id]) => moduleIdOf(id));
    // A flashcard's id starts with its studio set's.
    return [...new Set(owners)].filter(id => !isUuid(id));
  },
);

/** The modules that the user has worked in, the latest first. */
export function useStudiedModuleIds(): string[] {
  return studiedModuleIds(useRecords('attempts'), useRecords('completions'), useRecords('reviews'));
}

export function useLessonProgress(lessons: Outline['lessons']): {
  done: number;
  next?: Outline['lessons'][number];
} {
  const completions = useRecords('completions');
  const left = lessons.filter(lesson => !completions[lesson.id]);
  return { done: lessons.length - left.length, next: left[0] };
}
