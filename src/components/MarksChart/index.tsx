import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../../contract/api/learning';
import { formatShortDate } from '../../i18n/format';
import Section from '../Section';
import TrendChart, { MOST_POINTS } from '../TrendChart';

export const PRACTICE_SCALE = 20;

export function markOf({ score, answers }: Attempt): number {
  return Math.round((score / answers.length) * PRACTICE_SCALE * 10) / 10;
}

/** Takes attempts newest first. */
export default function MarksChart({ attempts }: { attempts: Attempt[] }): ReactNode {
  const points = attempts
    .slice(0, MOST_POINTS)
    .map(attempt => ({ label: formatShortDate(attempt.submittedAt), value: markOf(attempt) }));
  return (
    <Section title={useTranslation().t('exam.pastMarks')}>
      <TrendChart points={points.reverse()} scale={PRACTICE_SCALE} />
    </Section>
  );
}
