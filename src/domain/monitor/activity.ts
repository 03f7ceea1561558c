import { MS_PER_MIN, MS_PER_SEC } from '../time';
import type { MonitorInput } from './input';

const MIN_STEP_COUNT = 12;
const STEP_INTERVAL_MS = 15 * MS_PER_SEC;
const ACTIVITY_TIMEOUT_MS = 2 * MS_PER_MIN;

export interface ActivityState {
  recentSteps: readonly { monotonicMs: number; stepCount: number }[];
  /** When the current activity ends; null without activity. */
  endMs: number | null;
}

export const NO_ACTIVITY: ActivityState = { recentSteps: [], endMs: null };

export function isActivityDetected(activity: ActivityState): boolean {
  return activity.endMs !== null;
}

/** Activity starts at 12 steps within 15 s, and ends 2 min after that last held. */
export function advanceActivity(activity: ActivityState, input: MonitorInput): ActivityState {
  const { monotonicMs } = input.now;
  const endMs = activity.endMs !== null && monotonicMs < activity.endMs ? activity.endMs : null;
  if (input.type !== 'steps') return { recentSteps: activity.recentSteps, endMs };

  const recentSteps = [
    ...activity.recentSteps.filter((steps) => monotonicMs - steps.monotonicMs <= STEP_INTERVAL_MS),
    { monotonicMs, stepCount: input.stepCount },
  ];
  const stepCount = recentSteps.reduce((sum, steps) => sum + steps.stepCount, 0);
  return {
    recentSteps,
    endMs: stepCount >= MIN_STEP_COUNT ? monotonicMs + ACTIVITY_TIMEOUT_MS : endMs,
  };
}
