import { clampToRange } from '../range';
import { NUMERIC_SETTINGS, type Settings } from '../settings';
import type { LocalDate } from '../time';
import { getBaseLimit } from './limit';

const LIMIT_REDUCTION_BPM = 10;

/** Returns the limit of `date` without the activity margin: 10 bpm lower on `reducedLimitDate`. */
export function getDayLimit(
  settings: Settings,
  date: LocalDate,
  restingBpm: number | null,
): number {
  const baseLimit = getBaseLimit(settings, restingBpm);
  if (settings.reducedLimitDate !== date) return baseLimit;
  return clampToRange(baseLimit - LIMIT_REDUCTION_BPM, NUMERIC_SETTINGS.limitBpm);
}

/** Returns the budget of `date`: on `reducedLimitDate`, half of it, rounded up to a minute. */
export function getDayBudgetMin(
  { dailyBudgetMin, reducedLimitDate }: Settings,
  date: LocalDate,
): number {
  return reducedLimitDate === date ? Math.ceil(dailyBudgetMin / 2) : dailyBudgetMin;
}
