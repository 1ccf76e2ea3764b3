import type { ReportCard, StudentRecords } from '../../../contract/api/school';
import i18n from '../../i18n';
import { formatNumber } from '../../i18n/format';

export function termName({ term }: ReportCard): string {
  return i18n.t(term.startsWith('S') ? 'school.semester' : 'school.trimester', {
    number: term.slice(1),
  });
}

export function formatMark(mark: number | null, scale: number): string {
  return mark === null ? '—' : `${formatNumber(mark)}/${formatNumber(scale)}`;
}

/** The latest average, and which way it went since the one before. */
export function standing(
  reportCards: ReportCard[],
): { average: number; scale: number; trend: 'first' | 'up' | 'down' | 'level' } | undefined {
  const [latest, before] = reportCards
    .flatMap(({ average, scale }) => (average === null ? [] : [{ average, scale }]))
    .reverse();
  if (!latest || !before) return latest && { ...latest, trend: 'first' };
  const change = Math.round((latest.average / latest.scale - before.average / before.scale) * 1e6);
  return { ...latest, trend: change > 0 ? 'up' : change < 0 ? 'down' : 'level' };
}

export function findReportCard(
  records: StudentRecords | undefined,
  { year, term }: Pick<ReportCard, 'year' | 'term'>,
): ReportCard | undefined {
  return records?.reportCards.find(card => card.year === year && card.term === term);
}
