import { median } from 'd3-array';
import { hasNote } from '~/domain/annotations';
import type { Range } from '~/domain/range';
import type { Localizer } from '~/i18n/localizer';
import { formatTotal, roundMinutesAbove } from '../log/totals';
import { listPemDayIndexes } from '../trends/pemDays';
import { listSummaries, type Period } from '../trends/period';
import { presentRestingRate } from '../trends/restingRate';

export interface KeyFact {
  label: string;
  /** Null when the period has no data for it. */
  figure: { value: string; detail: string } | null;
}

function formatBpmRange({ min, max }: Range, { t }: Localizer): string {
  return min === max ? t('summary.page.unchanged') : t('summary.page.bpmRange', { min, max });
}

/** Returns the figures at the top of the page. */
export function listKeyFacts(period: Period, localizer: Localizer): KeyFact[] {
  const { t } = localizer;
  const summaries = listSummaries(period);
  const lastSummary = summaries.at(-1) ?? null;
  const limitsBpm = summaries.map((summary) => summary.limitBpm);
  const limitRange = { min: Math.min(...limitsBpm), max: Math.max(...limitsBpm) };
  const medianMonitoredMin = median(summaries, (summary) => summary.minutesMonitored) ?? 0;
  const medianAboveMin = median(summaries, roundMinutesAbove) ?? 0;
  const restingRate = presentRestingRate(period, localizer);

  return [
    {
      label: t('summary.page.monitored'),
      figure: lastSummary && {
        value: formatTotal(medianMonitoredMin, localizer),
        detail: t('summary.page.monitoredDays', {
          monitoredCount: summaries.length,
          count: period.days.length,
        }),
      },
    },
    {
      label: t('summary.page.limit'),
      figure: lastSummary && {
        value: t('common.bpmValue', { bpm: lastSummary.limitBpm }),
        detail: formatBpmRange(limitRange, localizer),
      },
    },
    {
      label: t('summary.page.restingRate'),
      figure: restingRate && {
        value: t('common.bpmValue', { bpm: restingRate.medianBpm }),
        detail: formatBpmRange(restingRate.rangeBpm, localizer),
      },
    },
    {
      label: t('summary.page.timeAbove'),
      figure: lastSummary && {
        value: formatTotal(medianAboveMin, localizer),
        detail: t('summary.page.timeAboveDetail'),
      },
    },
    {
      label: t('summary.contents.crashDays'),
      figure: {
        value: String(listPemDayIndexes(period).length),
        detail: t('summary.page.crashDaysDetail'),
      },
    },
  ];
}

/** Counts what a summary of `period` will contain. */
export function presentSummaryContents(period: Period, { t }: Localizer) {
  const counts = [
    { label: t('summary.contents.monitored'), count: listSummaries(period).length },
    { label: t('summary.contents.crashDays'), count: listPemDayIndexes(period).length },
    { label: t('summary.contents.notes'), count: period.annotations.filter(hasNote).length },
  ];
  return {
    stats: counts.map(({ label, count }) => ({ label, value: String(count) })),
    isEmpty: counts.every(({ count }) => count === 0),
  };
}
