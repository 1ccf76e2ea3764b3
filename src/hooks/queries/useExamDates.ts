import dayjs from 'dayjs';
import type { ExamDate } from '../../../contract/api/exams';
import { OTHER_COUNTRY } from '../../../contract/countries';
import { DAY, MINUTE } from '../../../contract/time';
import { useUser } from '../useAccount';
import { useNow } from '../useNow';
import { useStudiedModuleIds } from '../useProgress';
import { useApiQuery } from './useApiQuery';

/** The user's exam if it is still to come, or without one all those of their country. */
export function useUpcomingExams(): (ExamDate & { daysLeft: number })[] {
  const { country, targetExam } = useUser();
  const today = dayjs(useNow(MINUTE)).startOf('day');
  const enabled = useStudiedModuleIds().length > 0;
  const { data } = useApiQuery(
    'GET /exam-dates',
    { query: { country: country ?? OTHER_COUNTRY } },
    { keep: true, staleTime: 3 * DAY, enabled },
  );
  return (data?.items ?? [])
    .map(dated => ({ ...dated, daysLeft: dayjs(dated.date).diff(today, 'day') }))
    .filter(({ exam, daysLeft }) => daysLeft >= 0 && (!targetExam || exam === targetExam));
}
