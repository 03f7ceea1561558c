import type { DailySummary } from '../records';
import type { Settings } from '../settings';
import { isSilenced, type EngineState } from './engineState';

const BUDGET_WARNING_FRACTION = 0.75;

export type StatusVibration = 'recovered' | 'budgetWarning' | 'budgetExhausted';

function hasCrossedBudget(
  previous: DailySummary,
  summary: DailySummary,
  fraction: number,
): boolean {
  const thresholdMin = summary.budgetMin * fraction;
  return (
    previous.date === summary.date &&
    previous.minutesAbove < thresholdMin &&
    summary.minutesAbove >= thresholdMin
  );
}

/** Returns the optional vibration that the step from `previous` to `state` calls for. */
export function getStatusVibration(
  previous: EngineState,
  state: EngineState,
  hasRecovered: boolean,
  { statusVibrations }: Settings,
): StatusVibration | null {
  if (isSilenced(state)) return null;
  if (statusVibrations.recovery && hasRecovered && previous.episode?.hasNudge) return 'recovered';
  if (!statusVibrations.budget) return null;
  if (hasCrossedBudget(previous.summary, state.summary, 1)) return 'budgetExhausted';
  return hasCrossedBudget(previous.summary, state.summary, BUDGET_WARNING_FRACTION)
    ? 'budgetWarning'
    : null;
}
