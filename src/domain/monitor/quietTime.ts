import type { Settings } from '../settings';
import {
  getLocalDate,
  getTimeOfDayMs,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MIN,
  type ZonedTime,
} from '../time';

export const MUTE_DURATIONS_HOURS = [1, 2, 4] as const;

/** The longest mute, with an allowance for the difference between the two devices' clocks. */
const MAX_MUTE_MS = Math.max(...MUTE_DURATIONS_HOURS) * MS_PER_HOUR + 5 * MS_PER_MIN;

/** The monitor's view of `alertsMutedUntil`. */
export interface MuteState {
  /** The value of the setting that `endTs` was derived from. */
  settingTs: number | null;
  /** Null once the mute has ended. */
  endTs: number | null;
}

/** Returns the next time after `time` at which the local clock shows `timeOfDayMin`. */
function getNextOccurrenceTs(timeOfDayMin: number, time: ZonedTime): number {
  const offsetMs = timeOfDayMin * MS_PER_MIN - getTimeOfDayMs(time);
  return time.ts + (offsetMs > 0 ? offsetMs : offsetMs + MS_PER_DAY);
}

/** Returns the end of the quiet hours that contain `time`. Equal start and end contain nothing. */
function getQuietHoursEndTs(
  { quietHours, skippedQuietHoursDate }: Settings,
  time: ZonedTime,
): number | null {
  if (quietHours === null) return null;
  const endTs = getNextOccurrenceTs(quietHours.endMin, time);
  if (endTs >= getNextOccurrenceTs(quietHours.startMin, time)) return null;
  return getLocalDate({ ...time, ts: endTs }) === skippedQuietHoursDate ? null : endTs;
}

/** Returns `endTs` if a mute that ends then is in force. One longer than the maximum is void. */
function getMuteEndTs(endTs: number | null, now: ZonedTime): number | null {
  return endTs !== null && endTs > now.ts && endTs - now.ts <= MAX_MUTE_MS ? endTs : null;
}

/** The end moves with the wall clock, so a clock change neither extends nor restarts a mute. */
export function advanceMute(
  mute: MuteState,
  { alertsMutedUntil }: Settings,
  now: ZonedTime,
  clockShiftMs: number,
): MuteState {
  const shiftedEndTs = mute.endTs === null ? null : mute.endTs + clockShiftMs;
  const endTs = alertsMutedUntil === mute.settingTs ? shiftedEndTs : alertsMutedUntil;
  return { settingTs: alertsMutedUntil, endTs: getMuteEndTs(endTs, now) };
}

/** Returns when alerts resume at the present UTC offset, or null outside quiet time. */
export function getQuietUntil(
  settings: Settings,
  now: ZonedTime,
  muteEndTs = getMuteEndTs(settings.alertsMutedUntil, now),
): number | null {
  if (muteEndTs === null) return getQuietHoursEndTs(settings, now);
  return getQuietHoursEndTs(settings, { ...now, ts: muteEndTs }) ?? muteEndTs;
}

/** Returns the changes that end the present quiet time and keep the quiet hours of later days. */
export function getQuietEndChanges(settings: Settings, now: ZonedTime): Partial<Settings> {
  const endTs = getQuietHoursEndTs(settings, now);
  if (endTs === null) return { alertsMutedUntil: null };
  return { alertsMutedUntil: null, skippedQuietHoursDate: getLocalDate({ ...now, ts: endTs }) };
}

/** Returns the time until quiet time next begins or ends, or null when none is planned. */
export function getMsUntilQuietChange(
  { quietHours }: Settings,
  now: ZonedTime,
  quietUntil: number | null,
): number | null {
  const changeTs = quietUntil ?? (quietHours && getNextOccurrenceTs(quietHours.startMin, now));
  return changeTs === null ? null : changeTs - now.ts;
}
