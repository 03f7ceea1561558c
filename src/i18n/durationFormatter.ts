import type { TFunction } from 'i18next';
import {
  MIN_PER_HOUR,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MIN,
  MS_PER_SEC,
  SEC_PER_MIN,
} from '~/domain/time';

const JUST_NOW_MS = 5 * MS_PER_SEC;

/** Formats the time left as `09:12`, rounded up to a second. */
function formatCountdown(remainingMs: number): string {
  const totalSec = Math.max(0, Math.ceil(remainingMs / MS_PER_SEC));
  const parts = [Math.floor(totalSec / SEC_PER_MIN), totalSec % SEC_PER_MIN];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function createDurationFormatter(t: TFunction) {
  /** Formats as `24 min`, `23 h` or `18 h 40 min`, rounded to a minute. */
  function formatMinutes(durationMin: number): string {
    const totalMin = Math.round(durationMin);
    const minutes = t('common.minutes', { count: totalMin % MIN_PER_HOUR });
    if (totalMin < MIN_PER_HOUR) return minutes;
    const hours = t('common.hours', { count: Math.floor(totalMin / MIN_PER_HOUR) });
    return totalMin % MIN_PER_HOUR === 0 ? hours : `${hours} ${minutes}`;
  }

  /** Formats as `45 s`, `1 min` or `2 min 10 s`, rounded to a second. */
  function formatSeconds(durationSec: number): string {
    const totalSec = Math.round(durationSec);
    const seconds = t('common.seconds', { count: totalSec % SEC_PER_MIN });
    if (totalSec < SEC_PER_MIN) return seconds;
    const minutes = formatMinutes(Math.floor(totalSec / SEC_PER_MIN));
    return totalSec % SEC_PER_MIN === 0 ? minutes : `${minutes} ${seconds}`;
  }

  /** Formats in the largest whole unit: `20 s`, `5 min`, `3 h` or `2 days`. */
  function formatElapsed(durationMs: number): string {
    const countUnits = (unitMs: number) => ({ count: Math.floor(durationMs / unitMs) });
    if (durationMs < MS_PER_MIN) return t('common.seconds', countUnits(MS_PER_SEC));
    if (durationMs < MS_PER_HOUR) return t('common.minutes', countUnits(MS_PER_MIN));
    if (durationMs < MS_PER_DAY) return t('common.hours', countUnits(MS_PER_HOUR));
    return t('common.days', countUnits(MS_PER_DAY));
  }

  function formatAge(ageMs: number): string {
    if (ageMs < JUST_NOW_MS) return t('common.justNow');
    return t('common.ago', { duration: formatElapsed(ageMs) });
  }

  return { formatMinutes, formatSeconds, formatElapsed, formatAge, formatCountdown };
}
