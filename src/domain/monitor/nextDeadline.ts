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
  const getCountdownEndMs = (remainingMs: number | null) =>
    remainingMs === null || signal.status !== 'valid' ? null : now.monotonicMs + remainingMs;

  return getEarliestDeadline([
    getCountdownEndMs(getMsUntilEscalationChange(alert, settings, isActive)),
    getCountdownEndMs(getMsUntilRecovery(episode)),
    alert.phase === 'snoozed' ? alert.endMs : null,
    getSignalDeadline(signal, sensor?.startMs ?? sampling.nextWindowMs, now.monotonicMs),
    signal.status === 'offWrist' ? null : getSamplingDeadline(sampling, isActive),
    sensor && sensor.silenceDeadlineMs,
    // With the sensor off, the end of activity matters only when it lowers the limit.
    sensor !== null || settings.activityAware ? activity.endMs : null,
    now.monotonicMs +
      Math.min(
        getMsUntilMidnight(now),
        getMsUntilQuietChange(settings, now, state.quietUntil) ?? Infinity,
      ),
  ]);
}
