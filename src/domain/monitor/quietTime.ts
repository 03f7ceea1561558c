import type { Settings } from '../settings';
import { getTimeOfDayMs, MS_PER_DAY, MS_PER_HOUR, MS_PER_MIN, type ZonedTime } from '../time';

export const MUTE_DURATIONS_HOURS = [1, 2, 4] as const;

/** The longest mute, with an allowance for the difference between the two devices' clocks. */
const MAX_MUTE_MS = Math.max(...MUTE_DURATIONS_HOURS) * MS_PER_HOUR + 5 * MS_PER_MIN;

/** Returns the next time after `time` at which the local clock shows `timeOfDayMin`. */
function getNextOccurrenceTs(timeOfDayMin: number, time: ZonedTime): number {
  const offsetMs = timeOfDayMin * MS_PER_MIN - getTimeOfDayMs(time);
  return time.ts + (offsetMs > 0 ? offsetMs : offsetMs + MS_PER_DAY);
}

/** Returns the end of the quiet hours that contain `time`. Equal start and end contain nothing. */
function getQuietHoursEndTs({ quietHours }: Settings, time: ZonedTime): number | null {
  if (quietHours === null) return null;
  const endTs = getNextOccurrenceTs(quietHours.endMin, time);
  return endTs < getNextOccurrenceTs(quietHours.startMin, time) ? endTs : null;
}

/** Returns the end of the mute in force. One that a clock change has made too long is void. */
export function getMuteEndTs({ alertsMutedUntil }: Settings, now: ZonedTime): number | null {
  if (alertsMutedUntil === null) return null;
  const remainingMs = alertsMutedUntil - now.ts;
  return remainingMs > 0 && remainingMs <= MAX_MUTE_MS ? alertsMutedUntil : null;
}

/** Returns when alerts resume at the present UTC offset, or null outside quiet time. */
export function getQuietUntil(settings: Settings, now: ZonedTime): number | null {
  const muteEndTs = getMuteEndTs(settings, now);
  if (muteEndTs === null) return getQuietHoursEndTs(settings, now);
  return getQuietHoursEndTs(settings, { ...now, ts: muteEndTs }) ?? muteEndTs;
}

/** Returns the time until quiet time next begins or ends, or null when none is planned. */
export function getMsUntilQuietChange(settings: Settings, now: ZonedTime): number | null {
  const { quietHours } = settings;
  const changeTs =
    getQuietUntil(settings, now) ?? (quietHours && getNextOccurrenceTs(quietHours.startMin, now));
  return changeTs === null ? null : changeTs - now.ts;
}
