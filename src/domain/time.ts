export const MS_PER_SEC = 1000;
export const SEC_PER_MIN = 60;
export const MIN_PER_HOUR = 60;
export const MS_PER_MIN = SEC_PER_MIN * MS_PER_SEC;
export const MS_PER_HOUR = MIN_PER_HOUR * MS_PER_MIN;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/**
 * A wall-clock time with the UTC offset of the device that read it. Local dates derive from this
 * offset and never from `Date`'s own zone, which Hermes caches across a time-zone change.
 */
export interface ZonedTime {
  /** Milliseconds since the Unix epoch. */
  ts: number;
  /** Minutes ahead of UTC: 60 in a Berlin winter. */
  utcOffsetMin: number;
}

/** One moment on both clocks of a device. */
export interface Instant extends ZonedTime {
  /** Milliseconds since boot. Durations use this clock, which a clock change does not move. */
  monotonicMs: number;
}

function getLocalMs({ ts, utcOffsetMin }: ZonedTime): number {
  return ts + utcOffsetMin * MS_PER_MIN;
}

function formatTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** It runs for every reading, and `toISOString` takes two to three times as long. */
function formatUtcDate(epochMs: number): LocalDate {
  const date = new Date(epochMs);
  const month = formatTwoDigits(date.getUTCMonth() + 1);
  return `${date.getUTCFullYear()}-${month}-${formatTwoDigits(date.getUTCDate())}`;
}

export function getLocalDate(time: ZonedTime): LocalDate {
  return formatUtcDate(getLocalMs(time));
}

/** Returns the time of day on the local clock, as milliseconds after 00:00. */
export function getTimeOfDayMs(time: ZonedTime): number {
  return getLocalMs(time) % MS_PER_DAY;
}

export function getMsUntilMidnight(time: ZonedTime): number {
  return MS_PER_DAY - getTimeOfDayMs(time);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Returns `endDate` minus `startDate` in days. */
export function getDayDifference(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns every date from `firstDate` to `lastDate`, both included. */
export function listDatesBetween(firstDate: LocalDate, lastDate: LocalDate): LocalDate[] {
  const length = getDayDifference(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

/** Formats `time` as ISO 8601 in whole seconds with its offset: `2027-01-09T19:42:05+01:00`. */
export function formatIsoTime(time: ZonedTime): string {
  const localTime = new Date(getLocalMs(time)).toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
  const offsetMin = Math.abs(time.utcOffsetMin);
  const hours = formatTwoDigits(Math.floor(offsetMin / MIN_PER_HOUR));
  const minutes = formatTwoDigits(offsetMin % MIN_PER_HOUR);
  return `${localTime}${time.utcOffsetMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}
