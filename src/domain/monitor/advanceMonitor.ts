import type { DailySummary, LogRecords } from '../records';
import type { Settings } from '../settings';
import { advanceActivity, isActivityDetected } from './activity';
import { advanceAlert } from './alert';
import { applySettingsToSummary } from './budget';
import { createEvent, createReading } from './createRecords';
import { applyElapsedTime } from './elapsedTime';
import type { EngineState } from './engineState';
import type { MonitorInput } from './input';
import { getEffectiveLimit } from './limit';
import type { Observation } from './observation';
import { advanceMute, getQuietUntil } from './quietTime';
import { advanceRecovery } from './recovery';
import { advanceSampling, needsReadings } from './sampling';
import { advanceSensorSession } from './sensorSession';
import { advanceSignal, isSignalLost } from './signal';
import { getStatusVibration, type StatusVibration } from './statusVibration';

export interface MonitorResult {
  state: EngineState;
  records: LogRecords;
  /** The final totals of the previous date, when the date has changed. */
  closedSummary: DailySummary | null;
  statusVibration: StatusVibration | null;
}

/** Applies one input to the monitor. Inputs must arrive in the order of `now.monotonicMs`. */
export function advanceMonitor(
  previous: EngineState,
  input: MonitorInput,
  settings: Settings,
): MonitorResult {
  const elapsed = applyElapsedTime(previous, input);
  const summary = applySettingsToSummary(elapsed.summary, settings);

  const signal = advanceSignal(elapsed.signal, input, {
    isRunning: previous.sampling !== null,
    isSensorOn: previous.sensor !== null,
  });
  const activity = advanceActivity(previous.activity, input);
  const isActive = isActivityDetected(activity);
  const effectiveLimit = getEffectiveLimit(settings, summary.limitBpm, isActive);
  const isFromThisSession =
    previous.sensor !== null && signal.lastValidMs >= previous.sensor.startMs;
  const heldBpm = signal.status === 'valid' && isFromThisSession ? signal.bpm : null;
  const mute = advanceMute(previous.mute, settings, input.now, elapsed.clockShiftMs);
  const quietUntil = getQuietUntil(settings, input.now, mute.endTs);
  const observation: Observation = {
    input,
    settings,
    signal,
    hasNewReading: input.type === 'reading' && heldBpm !== null,
    heldBpm,
    wasSignalLost: isSignalLost(elapsed.signal, input.now.monotonicMs),
    monitoredMs: elapsed.monitoredMs,
    clockShiftMs: elapsed.clockShiftMs,
    isActive,
    isQuiet: quietUntil !== null,
    effectiveLimit,
  };

  const { alert, eventType } = advanceAlert(previous.alert, observation);
  const { episode, completedEpisode } = advanceRecovery(previous.episode, alert.phase, observation);

  const isWorn = signal.status !== 'offWrist';
  const isResuming = eventType === 'resume' || (isWorn && previous.signal.status === 'offWrist');
  const sampling = advanceSampling(
    previous.sampling,
    { phase: alert.phase, isResuming },
    observation,
  );
  const isLiveViewVisible =
    input.type === 'liveView' ? input.isVisible : previous.isLiveViewVisible;
  const isSensorOn = sampling !== null && isWorn && (isLiveViewVisible || needsReadings(sampling));

  const state: EngineState = {
    now: input.now,
    signal,
    activity,
    effectiveLimit,
    isAbove: heldBpm !== null && heldBpm > effectiveLimit,
    summary,
    mute,
    quietUntil,
    alert,
    episode,
    isLiveViewVisible,
    sampling,
    sensor: isSensorOn ? advanceSensorSession(previous.sensor, input) : null,
  };
  const reading = createReading(state, observation);
  const records = {
    readings: reading ? [reading] : [],
    events: eventType ? [createEvent(eventType, observation)] : [],
    episodes: completedEpisode ? [completedEpisode] : [],
  };
  const statusVibration = getStatusVibration(
    previous,
    state,
    completedEpisode !== undefined,
    settings,
  );
  return { state, records, closedSummary: elapsed.closedSummary, statusVibration };
}
