import type { DayBuckets } from '~/domain/dayLog';
import type { Localizer } from '~/i18n/localizer';
import { getBpmRange } from '../log/dayGraph';

interface DayStatsSource {
  buckets: DayBuckets;
  restingBpm: number | null;
  minutesMonitored: number;
}

/** Returns the figures under today's graph, or null before the day's first reading. */
export function presentDayStats(
  { buckets, restingBpm, minutesMonitored }: DayStatsSource,
  { t, formatMinutes }: Localizer,
) {
  const bpmRange = getBpmRange(buckets);
  if (bpmRange === null) return null;
  return [
    {
      label: t('today.graph.resting'),
      value:
        restingBpm === null
          ? t('today.graph.restingUnknown')
          : t('common.bpmValue', { bpm: restingBpm }),
    },
    { label: t('today.graph.highest'), value: t('common.bpmValue', { bpm: bpmRange.max }) },
    { label: t('today.graph.monitored'), value: formatMinutes(minutesMonitored) },
  ];
}
