import { getTimeOfDayMs, type LocalDate, type ZonedTime } from '~/domain/time';
import type { LocaleSource } from '~/services/platform/localeSource';

const DATE_STYLES = {
  /** Saturday 9 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 9 January 2027 */
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 9 January */
  long: { day: 'numeric', month: 'long' },
  /** 9 Jan */
  short: { day: 'numeric', month: 'short' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Sat */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats dates and times in the device's locale and its 12- or 24-hour setting. */
export function createDateFormatter(localeSource: LocaleSource) {
  // Constructing a format is slow on Hermes, where it calls into Java.
  const formatCache = new Map<string, Intl.DateTimeFormat>();

  function formatAsUtc(epochMs: number, options: Intl.DateTimeFormatOptions): string {
    const languageTag = localeSource.getLanguageTag();
    const cacheKey = JSON.stringify([languageTag, options]);
    const format =
      formatCache.get(cacheKey) ??
      new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    formatCache.set(cacheKey, format);
    return format.format(epochMs);
  }

  function formatTimeOfDay(timeOfDayMs: number): string {
    return formatAsUtc(
      timeOfDayMs,
      localeSource.uses24HourClock()
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    );
  }

  return {
    formatTimeOfDay,
    formatTime: (time: ZonedTime) => formatTimeOfDay(getTimeOfDayMs(time)),
    formatDate: (date: LocalDate, style: keyof typeof DATE_STYLES) =>
      formatAsUtc(Date.parse(date), DATE_STYLES[style]),
  };
}
