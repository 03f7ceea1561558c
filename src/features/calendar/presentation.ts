import { getOverBudgetMin } from '~/domain/monitor/budget';
import type { DailySummary } from '~/domain/records';
import { getDayDifference, type LocalDate } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';

const MAX_DAYS_WITHOUT_YEAR = 180;

export const DAY_STATUSES = ['within', 'over', 'unmonitored'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

export function getDayStatus(summary: DailySummary | null): DayStatus {
  if (summary === null || summary.minutesMonitored === 0) return 'unmonitored';
  return getOverBudgetMin(summary) > 0 ? 'over' : 'within';
}

/** Formats a recent date with its weekday, and an older one with its year. */
export function formatDayTitle(
  date: LocalDate,
  todayDate: LocalDate,
  { formatDate }: Localizer,
): string {
  const isRecent = getDayDifference(date, todayDate) <= MAX_DAYS_WITHOUT_YEAR;
  return formatDate(date, isRecent ? 'full' : 'withYear');
}
