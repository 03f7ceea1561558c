import type { Settings } from '../settings';
import { advanceActivity, isActivityDetected } from './activity';
import { applySettingsToSummary } from './budget';
import { applyElapsedTime } from './elapsedTime';
import type { EngineState } from './engineState';
import type { MonitorInput } from './input';
import { getEffectiveLimit } from './limit';
import type { Observation } from './observation';
import { advanceMute, getQuietUntil } from './quietTime';
import type { SensorSession } from './sensorSession';
import { advanceSignal, isSignalLost, type SignalState } from './signal';

/** A reading holds only within the sensor session that delivered it. */
function getHeldBpm(signal: SignalState, sensor: SensorSession | null): number | null {
  if (signal.status !== 'valid' || sensor === null) return null;
  return signal.lastValidMs >= sensor.startMs ? signal.bpm : null;
}

/** Applies the time since the previous input, and then `input` itself, to what is measured. */
export function observeInput(
  previous: EngineState,
  input: MonitorInput,
  settings: Settings,
): Observation {
  const elapsed = applyElapsedTime(previous, input);
  const summary = applySettingsToSummary(elapsed.summary, settings);
  const signal = advanceSignal(elapsed.signal, input, {
    isRunning: previous.sampling !== null,
    isSensorOn: previous.sensor !== null,
  });
  const heldBpm = getHeldBpm(signal, previous.sensor);
  const activity = advanceActivity(previous.activity, input);
  const isActive = isActivityDetected(activity);
  const mute = advanceMute(previous.mute, settings, input.now, elapsed.clockShiftMs);

  return {
    input,
    settings,
    signal,
    hasNewReading: input.type === 'reading' && heldBpm !== null,
    heldBpm,
    wasSignalLost: isSignalLost(elapsed.signal, input.now.monotonicMs),
    monitoredMs: elapsed.monitoredMs,
    clockShiftMs: elapsed.clockShiftMs,
    activity,
    isActive,
    effectiveLimit: getEffectiveLimit(settings, summary.limitBpm, isActive),
    mute,
    quietUntil: getQuietUntil(settings, input.now, mute.endTs),
    summary,
    closedSummary: elapsed.closedSummary,
  };
}
