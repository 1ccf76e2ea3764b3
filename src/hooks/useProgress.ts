import { useMemo } from 'react';
import { validate as isUuid } from 'uuid';
import type { Attempt } from '../../contract/api/learning';
import type { Outline } from '../../contract/api/modules';
import { moduleIdOf } from '../../contract/rules/outline';
import { useRecords } from './useAccount';

/** Newest first. */
export function useAttempts(moduleId?: string): Attempt[] {
  const attempts = useRecords('attempts');
  return useMemo(
    () =>
      Object.values(attempts)
        .filter(({ quizId }) => !moduleId || moduleIdOf(quizId) === moduleId)
        .sort((a, b) => (a.submittedAt < b.submittedAt ? 1 : -1)),
    [attempts, moduleId],
  );
}

/** The modules that the user has worked in, the latest first. */
export function useStudiedModuleIds(): string[] {
  const attempts = useRecords('attempts');
  const completions = useRecords('completions');
  const reviews = useRecords('reviews');
  return useMemo(() => {
    const work = [
      ...Object.values(attempts).map(({ quizId, submittedAt }) => ({
        partId: quizId,
        at: submittedAt,
      })),
      ...Object.values(completions).map(({ id, completedAt }) => ({ partId: id, at: completedAt })),
      ...Object.values(reviews).map(({ itemId, reviewedAt }) => ({
        partId: itemId,
        at: reviewedAt,
      })),
    ];
    const latest = new Map<string, string>();
    for (const { partId, at } of work) {
      const moduleId = moduleIdOf(partId);
      if (at > (latest.get(moduleId) ?? '')) latest.set(moduleId, at);
    }
    // A flashcard's id starts with its studio set's.
    const modules = [...latest].filter(([id]) => !isUuid(id));
    return modules.sort(([, a], [, b]) => (a < b ? 1 : -1)).map(([id]) => id);
  }, [attempts, completions, reviews]);
}

export function useLessonProgress(lessons: Outline['lessons']): {
  done: number;
  next?: Outline['lessons'][number];
} {
  const completions = useRecords('completions');
  const left = lessons.filter(lesson => !completions[lesson.id]);
  return { done: lessons.length - left.length, next: left[0] };
}
