import type { DayOverview } from '~/domain/dayLog';
import { addDays, listDatesBetween, type LocalDate } from '~/domain/time';
import type { LogReader } from '~/services/storage/logReader';

export const PERIOD_DAY_COUNTS = [14, 30, 90] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

export interface Period {
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** One entry for each date. It is null for a day that was not monitored. */
  days: readonly (DayOverview | null)[];
}

export function loadPeriod(
  log: Pick<LogReader, 'loadOverviews'>,
  lastDate: LocalDate,
  dayCount: number,
): Period {
  const firstDate = addDays(lastDate, 1 - dayCount);
  const overviews = log
    .loadOverviews(firstDate, lastDate)
    .filter(({ summary }) => summary.minutesMonitored > 0);
  const overviewsByDate = new Map(overviews.map((overview) => [overview.summary.date, overview]));
  const days = listDatesBetween(firstDate, lastDate).map(
    (date) => overviewsByDate.get(date) ?? null,
  );
  return { firstDate, lastDate, days };
}
