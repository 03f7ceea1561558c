import { isStale, type SurfaceKind } from '~/domain/monitor/staleness';
import type { Reading } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import { isAlerting, type MonitorState, type Phase } from '~/domain/status';
import type { ZonedTime } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { formatQuietEnd } from './quietTime';

const NEAR_LIMIT_RATIO = 0.9;

/** A phase, the reason why it has no output, or the reason why it cannot be shown as live. */
export type LiveStatus = Phase | 'quiet' | 'hysteresis' | 'acquiring' | 'noReading' | 'stale';

export const STATUS_STYLES: Record<LiveStatus, { icon: IconName; tone: Tone }> = {
  off: { icon: 'power', tone: 'neutral' },
  watching: { icon: 'pulse', tone: 'accent' },
  above: { icon: 'arrow-up', tone: 'alert' },
  nudging: { icon: 'notifications', tone: 'alert' },
  alarm: { icon: 'alarm', tone: 'alert' },
  snoozed: { icon: 'moon', tone: 'info' },
  quiet: { icon: 'notifications-off', tone: 'info' },
  hysteresis: { icon: 'arrow-down', tone: 'accent' },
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
  /** The formatted end of quiet time, also while another status is shown. Null outside it. */
  quietEndTime: string | null;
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

/** Returns the end of the quiet time that `monitor` reports, or null once it has passed. */
export function getReportedQuietUntil(monitor: MonitorState, now: ZonedTime): number | null {
  const { phase, quietUntil } = monitor;
  return phase !== 'off' && quietUntil !== null && now.ts < quietUntil ? quietUntil : null;
}

function getLiveStatus(
  { monitor, settings, now }: LiveSource,
  reading: Reading | null,
): LiveStatus {
  if (monitor.phase === 'off') return 'off';
  if (monitor.snoozeUntil !== null) return now.ts <= monitor.snoozeUntil ? 'snoozed' : 'stale';
  if (monitor.sensorStatus === 'acquiring') return 'acquiring';
  if (monitor.sensorStatus !== 'valid') return 'noReading';
  if (reading === null) return 'stale';
  if (getReportedQuietUntil(monitor, now) !== null) return 'quiet';

  const isAlertUnderLimit = isAlerting(monitor.phase) && reading.bpm <= monitor.effectiveLimit;
  return settings.isHysteresisEnabled && isAlertUnderLimit ? 'hysteresis' : monitor.phase;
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
  const { monitor, now } = source;
  const reading = getCurrentReading(source);
  const status = getLiveStatus(source, reading);
  return {
    status,
    label: getLabel(status, source, localizer),
    ...STATUS_STYLES[status],
    reading,
    quietEndTime: formatQuietEnd(getReportedQuietUntil(monitor, now), now, localizer),
    ring: presentRing(reading, monitor.effectiveLimit),
  };
}
