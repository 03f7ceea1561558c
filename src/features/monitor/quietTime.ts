import {
  getQuietEndChanges,
  getQuietUntil,
  MUTE_DURATIONS_HOURS,
} from '~/domain/monitor/quietTime';
import type { Settings } from '~/domain/settings';
import { MS_PER_HOUR, type ZonedTime } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';

interface QuietTimeView {
  /** Null outside quiet time. */
  current: { endTime: string; endLabel: string; endChanges: Partial<Settings> } | null;
  muteOptions: { durationHours: number; label: string; endTime: string }[];
}

export function createMute(durationHours: number, now: ZonedTime): Partial<Settings> {
  return { alertsMutedUntil: now.ts + durationHours * MS_PER_HOUR };
}

export function formatQuietEnd(
  quietUntil: number | null,
  { utcOffsetMin }: ZonedTime,
  { formatTime }: Localizer,
): string | null {
  return quietUntil === null ? null : formatTime({ ts: quietUntil, utcOffsetMin });
}

/** Returns the quiet time controls. A mute that ends within the current quiet hours is omitted. */
export function presentQuietTime(
  settings: Settings,
  now: ZonedTime,
  localizer: Localizer,
): QuietTimeView {
  const { t } = localizer;
  const formatEndWith = (changes: Partial<Settings>) =>
    formatQuietEnd(getQuietUntil({ ...settings, ...changes }, now), now, localizer);

  const quietHoursEndTime = formatEndWith({ alertsMutedUntil: null });
  const muteOptions = MUTE_DURATIONS_HOURS.flatMap((durationHours) => {
    const muteEndTime = formatEndWith(createMute(durationHours, now));
    if (muteEndTime === null || muteEndTime === quietHoursEndTime) return [];
    const label = t('monitor.quiet.mute', { count: durationHours });
    return { durationHours, label, endTime: muteEndTime };
  });

  const endTime = formatEndWith({});
  if (endTime === null) return { current: null, muteOptions };

  const endLabel = t('monitor.quiet.end');
  return {
    current: { endTime, endLabel, endChanges: getQuietEndChanges(settings, now) },
    muteOptions,
  };
}
