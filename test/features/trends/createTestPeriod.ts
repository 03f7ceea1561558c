import { EMPTY_ANNOTATION, type DayAnnotation } from '~/domain/annotations';
import type { DayOverview } from '~/domain/dayLog';
import { createSummary } from '~/domain/monitor/budget';
import type { DailySummary } from '~/domain/records';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import { addDays, type LocalDate } from '~/domain/time';
import { loadPeriod, type Period } from '~/features/trends/period';

const LAST_DATE = '2027-01-09';

interface TestDay extends Partial<DailySummary> {
  /** The `peakRecoverySec` of each episode. Every episode ends at 12:00 UTC. */
  recoveriesSec?: number[];
  rollingMedianSec?: number;
}

function createOverview(
  date: LocalDate,
  { recoveriesSec = [], rollingMedianSec, ...summary }: TestDay,
): DayOverview {
  return {
    summary: { ...createSummary(date, DEFAULT_SETTINGS, null), minutesMonitored: 600, ...summary },
    episodes: recoveriesSec.map((peakRecoverySec, index) => ({
      id: `${date}-${index}`,
      startAbove: Date.parse(`${date}T10:00:00Z`),
      backUnder: Date.parse(`${date}T12:00:00Z`),
      utcOffsetMin: 0,
      peakBpm: 120,
      recoverySec: 60,
      aboveSec: peakRecoverySec,
      peakRecoverySec,
    })),
    rollingMedianSec: rollingMedianSec ?? null,
  };
}

/** Creates a period that ends on 2027-01-09. A null entry is a day without an overview. */
export function createTestPeriod(
  days: (TestDay | null)[],
  annotationsByDate: Record<LocalDate, Partial<DayAnnotation>> = {},
): Period {
  const overviews = days.flatMap((day, index) =>
    day === null ? [] : createOverview(addDays(LAST_DATE, index + 1 - days.length), day),
  );
  const loadAnnotation = (date: LocalDate) => ({ ...EMPTY_ANNOTATION, ...annotationsByDate[date] });
  return loadPeriod({ loadOverviews: () => overviews }, { loadAnnotation }, LAST_DATE, days.length);
}
