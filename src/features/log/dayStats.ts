import type { DayLog } from '~/domain/dayLog';
import type { Localizer } from '~/i18n/localizer';
import { formatTotal, roundMinutesAbove } from './totals';

export function isDayEmpty({ summary, events, buckets }: DayLog): boolean {
  return !summary?.minutesMonitored && events.length === 0 && buckets.every((bucket) => !bucket);
}

export function presentDayStats(
  { summary, events }: Pick<DayLog, 'summary' | 'events'>,
  localizer: Localizer,
): { label: string; value: string }[] {
  const { t } = localizer;
  const minutesAbove = summary ? roundMinutesAbove(summary) : 0;
  const minutesMonitored = summary?.minutesMonitored ?? 0;
  const nudgeCount = events.filter(({ type }) => type === 'nudge').length;
  return [
    { label: t('log.stats.above'), value: formatTotal(minutesAbove, localizer) },
    { label: t('log.stats.nudges'), value: String(nudgeCount) },
    { label: t('log.stats.monitored'), value: formatTotal(minutesMonitored, localizer) },
  ];
}
