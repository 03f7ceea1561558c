import { getEarliestDeadline } from '~/domain/deadline';
import { getMaxReadingAgeMs } from '~/domain/monitor/staleness';
import { getTimeOfDayMs, MS_PER_MIN } from '~/domain/time';
import { getReportedQuietUntil, type LiveSource, type LiveView } from './presentation';

/** A network time correction of up to this size does not make a snapshot stale. */
const CLOCK_CORRECTION_MS = MS_PER_MIN;

interface SnapshotValidity {
  /** An earlier time means that the clock was set back. */
  validFromTs: number;
  /** When the first part of the view stops being current. Null if no part ages. */
  expiryTs: number | null;
}

/**
 * Returns the period in which the tile, the complication or the widget may show `view`.
 * `reportTs` is the last time at which `monitor` was known to be current.
 */
export function getSnapshotValidity(
  { status, reading }: LiveView,
  { monitor, settings, now }: Pick<LiveSource, 'monitor' | 'settings' | 'now'>,
  reportTs: number,
): SnapshotValidity {
  const maxAgeMs = getMaxReadingAgeMs(settings.samplingMode, 'snapshot');
  const dayStartTs = now.ts - getTimeOfDayMs(now);
  return {
    validFromTs: (reading?.ts ?? dayStartTs) - CLOCK_CORRECTION_MS,
    expiryTs: getEarliestDeadline([
      reading === null ? null : reading.ts + maxAgeMs,
      status === 'acquiring' ? reportTs + maxAgeMs : null,
      status === 'snoozed' ? monitor.snoozeUntil : null,
      getReportedQuietUntil(monitor, now),
    ]),
  };
}
