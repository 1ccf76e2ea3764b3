import dayjs from 'dayjs';
import 'dayjs/locale/fr';
import i18n from '.';

type Moment = string | number;

function format(moment: Moment, pattern: string): string {
  return dayjs(moment).locale(i18n.language).format(pattern);
}

export const formatDate = (moment: Moment): string => format(moment, 'D MMM YYYY');
export const formatDay = (moment: Moment): string => format(moment, 'dddd D MMMM');
export const formatShortDate = (moment: Moment): string => format(moment, 'D MMM');
export const formatTime = (moment: Moment): string => format(moment, 'HH:mm');
export const formatDateTime = (moment: Moment): string => format(moment, 'D MMM YYYY, HH:mm');

export function formatNumber(value: number, maximumFractionDigits: number = 2): string {
  // Metropolis has no narrow no-break space.
  return value
    .toLocaleString(i18n.language, { maximumFractionDigits })
    .replace(/\u202f/g, '\u00a0');
}

export function formatBytes(bytes: number): string {
  return bytes < 1e6
    ? i18n.t('common.kilobytes', { size: Math.ceil(bytes / 1e3) })
    : i18n.t('common.megabytes', { size: formatNumber(bytes / 1e6, 1) });
}

export function formatDuration(seconds: number): string {
  return seconds < 60
    ? i18n.t('common.seconds', { count: seconds })
    : i18n.t('common.minutes', { count: Math.round(seconds / 60) });
}

/** Joins the details of a row, leaving out those that it lacks. */
export function details(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatCountdown(milliseconds: number): string {
  const seconds = Math.ceil(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
