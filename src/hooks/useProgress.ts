import { useMemo } from 'react';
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
  return useMemo(() => {
    const work = [
      ...Object.values(attempts).map(({ quizId, submittedAt }) => ({
        partId: quizId,
        at: submittedAt,
      })),
      ...Object.values(completions).map(({ id, completedAt }) => ({ partId: id, at: completedAt })),
    ];
    return [
      ...new Set(
        work.sort((a, b) => (a.at < b.at ? 1 : -1)).map(({ partId }) => moduleIdOf(partId)),
      ),
    ];
  }, [attempts, completions]);
}

export function useLessonProgress(lessons: Outline['lessons']): {
  done: number;
  next?: Outline['lessons'][number];
} {
  const completions = useRecords('completions');
  const left = lessons.filter(lesson => !completions[lesson.id]);
  return { done: lessons.length - left.length, next: left[0] };
}
