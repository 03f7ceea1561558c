import { getOverBudgetMin } from '~/domain/monitor/budget';
import type { DailySummary } from '~/domain/records';
import { SEC_PER_MIN } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';

/**
 * Rounds `minutesAbove` as the budget gauge does: down within the budget and up beyond it. A value
 * under one minute is unchanged.
 */
export function roundMinutesAbove(summary: DailySummary): number {
  const { minutesAbove } = summary;
  if (minutesAbove < 1) return minutesAbove;
  return getOverBudgetMin(summary) > 0 ? Math.ceil(minutesAbove) : Math.floor(minutesAbove);
}

/** Uses seconds under a minute, so that a short time never reads as `0 min`. */
export function formatTotal(
  durationMin: number,
  { formatMinutes, formatSeconds }: Localizer,
): string {
  const isUnderOneMinute = durationMin > 0 && durationMin < 1;
  return isUnderOneMinute ? formatSeconds(durationMin * SEC_PER_MIN) : formatMinutes(durationMin);
}
