import { isStale, type SurfaceKind } from '~/domain/monitor/staleness';
import type { Reading } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import type { MonitorState, Phase } from '~/domain/status';
import type { ZonedTime } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';

const NEAR_LIMIT_RATIO = 0.9;

/** A phase, or the reason why the phase cannot be shown as live. */
export type LiveStatus = Phase | 'acquiring' | 'noReading' | 'stale';

export const STATUS_STYLES: Record<LiveStatus, { icon: IconName; tone: Tone }> = {
  off: { icon: 'power', tone: 'neutral' },
  watching: { icon: 'pulse', tone: 'accent' },
  above: { icon: 'arrow-up', tone: 'alert' },
  nudging: { icon: 'notifications', tone: 'alert' },
  alarm: { icon: 'alarm', tone: 'alert' },
  snoozed: { icon: 'moon', tone: 'info' },
  acquiring: { icon: 'heart-outline', tone: 'accent' },
  noReading: { icon: 'watch-outline', tone: 'neutral' },
  stale: { icon: 'time-outline', tone: 'neutral' },
};

export interface LiveSource {
  monitor: MonitorState;
  latestReading: Reading | null;
  settings: Settings;
  now: ZonedTime;
  surface: SurfaceKind;
}

/** What every surface of both devices shows about the present moment. */
export interface LiveView {
  status: LiveStatus;
  label: string;
  icon: IconName;
  tone: Tone;
  /** The reading that may be shown as current, if there is one. */
  reading: Reading | null;
  /** `fraction` is bpm divided by the effective limit, from 0 to 1. */
  ring: { fraction: number; tone: Tone };
}

function getCurrentReading({
  monitor,
  latestReading,
  settings,
  now,
  surface,
}: LiveSource): Reading | null {
  if (monitor.phase === 'off' || monitor.sensorStatus !== 'valid' || latestReading === null)
    return null;
  return isStale(now.ts - latestReading.ts, settings.samplingMode, surface) ? null : latestReading;
}

function getLiveStatus({ monitor, now }: LiveSource, reading: Reading | null): LiveStatus {
  if (monitor.phase === 'off') return 'off';
  if (monitor.snoozeUntil !== null) return now.ts <= monitor.snoozeUntil ? 'snoozed' : 'stale';
  if (monitor.sensorStatus === 'acquiring') return 'acquiring';
  if (monitor.sensorStatus !== 'valid') return 'noReading';
  return reading === null ? 'stale' : monitor.phase;
}

function getLabel(
  status: LiveStatus,
  { monitor, now, surface }: LiveSource,
  localizer: Localizer,
): string {
  const { t, formatCountdown } = localizer;
  // A snapshot is not redrawn every second, so a countdown on it would be wrong.
  if (status === 'snoozed' && monitor.snoozeUntil !== null && surface === 'screen') {
    return t('monitor.snoozedCountdown', {
      countdown: formatCountdown(monitor.snoozeUntil - now.ts),
    });
  }
  return t(`monitor.status.${status}`);
}

function presentRing(reading: Reading | null, effectiveLimit: number): LiveView['ring'] {
  if (reading === null) return { fraction: 0, tone: 'neutral' };
  const ratio = reading.bpm / effectiveLimit;
  if (ratio > 1) return { fraction: 1, tone: 'alert' };
  return { fraction: ratio, tone: ratio >= NEAR_LIMIT_RATIO ? 'warning' : 'accent' };
}

export function presentLiveView(source: LiveSource, localizer: Localizer): LiveView {
  const reading = getCurrentReading(source);
  const status = getLiveStatus(source, reading);
  return {
    status,
    label: getLabel(status, source, localizer),
    ...STATUS_STYLES[status],
    reading,
    ring: presentRing(reading, source.monitor.effectiveLimit),
  };
}
