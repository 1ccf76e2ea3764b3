import dayjs from 'dayjs';
import { useMemo } from 'react';
import { MINUTE } from '../../contract/time';
import { answerHistory, dayOf } from '../offline/revision/history';
import { memoriesFrom, type Memories } from '../offline/revision/memory';
import { planDay, type Plan, type PlannedItem, type Situation } from '../offline/revision/plan';
import { useUpcomingExams } from './queries/useExamDates';
import { useAccount, useRecords, useUser } from './useAccount';
import { useDownloads } from './useDownloads';
import { useNow } from './useNow';
import { useStudiedModuleIds } from './useProgress';

export interface Knowledge {
  memories: Memories;
  today: number;
  /** The day on which an ISO time falls. */
  dayAt(time: string): number;
}

/** Derived from the answer history alone, so any phone that has synced finds the same. */
export function useKnowledge(): Knowledge {
  const attempts = useRecords('attempts');
  const reviews = useRecords('reviews');
  const now = useNow(MINUTE);
  const offset = dayjs(now).utcOffset() * MINUTE;
  const today = dayOf(now, offset);
  return useMemo(
    () => ({
      today,
      memories: memoriesFrom(
        answerHistory(Object.values(attempts), Object.values(reviews)),
        offset,
      ),
      dayAt: time => dayOf(Date.parse(time), offset),
    }),
    [attempts, reviews, offset, today],
  );
}

function useSituation(): Situation {
  const { id: userId } = useAccount();
  const { memories, today, dayAt } = useKnowledge();
  const studied = useStudiedModuleIds();
  const downloads = useDownloads();
  const completions = useRecords('completions');
  const sets = useRecords('studioSets');
  const reviews = useRecords('reviews');
  const { targetExam } = useUser();
  const daysLeft = useUpcomingExams().find(({ exam }) => exam === targetExam)?.daysLeft;

  return useMemo(
    () => ({
      memories,
      today,
      downloads: downloads.filter(
        ({ module, holders }) => holders.includes(userId) || studied.includes(module.id),
      ),
      flashcards: Object.values(sets).flatMap(set =>
        set.cards.map(({ id }) => ({ id, parentId: set.id })),
      ),
      isCompleted: lessonId => lessonId in completions,
      revisedToday: new Set(
        Object.values(reviews)
          .filter(review => dayAt(review.reviewedAt) === today)
          .map(review => review.itemId),
      ).size,
      examDay: daysLeft === undefined ? undefined : today + daysLeft,
    }),
    [memories, today, dayAt, downloads, userId, studied, sets, completions, reviews, daysLeft],
  );
}

export function usePlan(): Plan {
  const situation = useSituation();
  return useMemo(() => planDay(situation), [situation]);
}

/** The notebook: what is on the phone and was last answered wrong. */
export function useMistakes(): PlannedItem[] {
  const { downloads, flashcards, memories } = useSituation();
  return [...downloads.flatMap(download => download.items), ...flashcards]
    .filter(({ id }) => memories.get(id)?.lastRight === false)
    .map(item => ({ ...item, why: 'mistake' }));
}
