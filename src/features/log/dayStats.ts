import type { DayLog } from '~/domain/dayLog';
import { SEC_PER_MIN } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';

export function isDayEmpty({ summary, events, buckets }: DayLog): boolean {
  return !summary?.minutesMonitored && events.length === 0 && buckets.every((bucket) => !bucket);
}

/** Uses seconds under a minute, so that a short time never reads as `0 min`. */
export function formatTotal(
  durationMin: number,
  { formatMinutes, formatSeconds }: Localizer,
): string {
  const isUnderOneMinute = durationMin > 0 && durationMin < 1;
  return isUnderOneMinute ? formatSeconds(durationMin * SEC_PER_MIN) : formatMinutes(durationMin);
}

export function presentDayStats(
  { summary, events }: Pick<DayLog, 'summary' | 'events'>,
  localizer: Localizer,
): { label: string; value: string }[] {
  const { t } = localizer;
  const { minutesAbove = 0, minutesMonitored = 0 } = summary ?? {};
  const nudgeCount = events.filter(({ type }) => type === 'nudge').length;
  return [
    { label: t('log.stats.above'), value: formatTotal(minutesAbove, localizer) },
    { label: t('log.stats.nudges'), value: String(nudgeCount) },
    { label: t('log.stats.monitored'), value: formatTotal(minutesMonitored, localizer) },
  ];
}
