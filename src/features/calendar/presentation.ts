import { getOverBudgetMin } from '~/domain/monitor/budget';
import type { DailySummary } from '~/domain/records';
import { getDayDifference, type LocalDate } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { LegendEntry } from '../charts/model';
import { PEM_MARK } from '../trends/pemDays';

const MAX_DAYS_WITHOUT_YEAR = 180;

const DAY_STATUSES = ['within', 'over', 'unmonitored'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

export const DAY_STATUS_MARKS: Record<DayStatus, Omit<LegendEntry, 'label'>> = {
  within: { symbol: 'circle', color: 'accent' },
  over: { symbol: 'triangle', color: 'alert' },
  unmonitored: { symbol: 'dash', color: 'textMuted' },
};

export function listCalendarLegendEntries({ t }: Localizer): LegendEntry[] {
  const statusEntries = DAY_STATUSES.map((status) => ({
    label: t(`log.calendar.status.${status}`),
    ...DAY_STATUS_MARKS[status],
  }));
  return [...statusEntries, { label: t('annotations.crashDay'), ...PEM_MARK }];
}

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
