import { attachTags, type DayAnnotation, type TaggedEpisode } from '~/domain/annotations';
import type { DayOverview } from '~/domain/dayLog';
import type { DailySummary } from '~/domain/records';
import { addDays, listDatesBetween, type LocalDate } from '~/domain/time';
import type { AnnotationReader } from '~/services/storage/annotationStore';
import type { LogReader } from '~/services/storage/logReader';

export const PERIOD_DAY_COUNTS = [14, 30, 90] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

export interface Period {
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** One entry for each date. It is null for a day that was not monitored. */
  days: readonly (DayOverview | null)[];
  /** One entry for each date. */
  annotations: readonly DayAnnotation[];
}

export function loadPeriod(
  log: Pick<LogReader, 'loadOverviews'>,
  { loadAnnotation }: Pick<AnnotationReader, 'loadAnnotation'>,
  lastDate: LocalDate,
  dayCount: number,
): Period {
  const firstDate = addDays(lastDate, 1 - dayCount);
  const overviews = log
    .loadOverviews(firstDate, lastDate)
    .filter(({ summary }) => summary.minutesMonitored > 0);
  const overviewsByDate = new Map(overviews.map((overview) => [overview.summary.date, overview]));
  const dates = listDatesBetween(firstDate, lastDate);
  const days = dates.map((date) => overviewsByDate.get(date) ?? null);
  return { firstDate, lastDate, days, annotations: dates.map(loadAnnotation) };
}

export function listSummaries({ days }: Period): DailySummary[] {
  return days.flatMap((day) => day?.summary ?? []);
}

export function listTaggedEpisodes({ days, annotations }: Period): TaggedEpisode[] {
  return annotations.flatMap((annotation, index) =>
    attachTags(days[index]?.episodes ?? [], annotation),
  );
}
