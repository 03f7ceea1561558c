import { getEarliestDeadline } from '../deadline';
import type { Settings } from '../settings';
import { getMsUntilMidnight } from '../time';
import { isActivityDetected } from './activity';
import { getMsUntilEscalationChange } from './alert';
import type { EngineState } from './engineState';
import { getMsUntilQuietChange } from './quietTime';
import { getMsUntilRecovery } from './recovery';
import { getSamplingDeadline } from './sampling';
import { getSignalDeadline } from './signal';

/** Returns when `state` next changes without an input, on the monotonic clock; null while off. */
export function getNextDeadline(state: EngineState, settings: Settings): number | null {
  const { now, signal, activity, alert, episode, sampling, sensor } = state;
  if (sampling === null) return null;

  const isActive = isActivityDetected(activity);
  const hasValidReading = signal.status === 'valid';
  const getDeadlineAfter = (remainingMs: number | null) =>
    remainingMs === null ? null : now.monotonicMs + remainingMs;
  const escalationMs = getDeadlineAfter(getMsUntilEscalationChange(alert, settings, isActive));
  const recoveryMs = getDeadlineAfter(getMsUntilRecovery(episode));

  return getEarliestDeadline([
    // These two countdowns pause without a valid reading.
    hasValidReading ? escalationMs : null,
    hasValidReading ? recoveryMs : null,
    alert.phase === 'snoozed' ? alert.endMs : null,
    getSignalDeadline(signal, sensor?.startMs ?? sampling.nextWindowMs, now.monotonicMs),
    signal.status === 'offWrist' ? null : getSamplingDeadline(sampling, isActive),
    sensor?.silenceDeadlineMs ?? null,
    // With the sensor off, the end of activity matters only when it lowers the limit.
    sensor !== null || settings.activityAware ? activity.endMs : null,
    getDeadlineAfter(getMsUntilQuietChange(settings, now, state.quietUntil)),
    getDeadlineAfter(getMsUntilMidnight(now)),
  ]);
}
