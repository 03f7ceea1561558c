import type { DailySummary, EventType, LogRecords, MonitorEvent, Reading } from '../records';
import type { Settings } from '../settings';
import { advanceActivity, isActivityDetected } from './activity';
import { advanceAlert } from './alert';
import { applySettingsToSummary } from './budget';
import { applyElapsedTime } from './elapsedTime';
import type { EngineState } from './engineState';
import type { MonitorInput } from './input';
import { getEffectiveLimit } from './limit';
import type { Observation } from './observation';
import { advanceRecovery } from './recovery';
import { advanceSampling, needsReadings } from './sampling';
import { advanceSensorSession } from './sensorSession';
import { advanceSignal, isSignalLost } from './signal';

export interface MonitorResult {
  state: EngineState;
  records: LogRecords;
  /** The final totals of the previous date, when the date has changed. */
  closedSummary: DailySummary | null;
}

function createReadings(state: EngineState, observation: Observation): Reading[] {
  const { input, hasNewReading, heldBpm, isActive, effectiveLimit } = observation;
  if (input.type !== 'reading' || !hasNewReading || heldBpm === null) return [];
  const reading = {
    ts: input.now.ts,
    utcOffsetMin: input.now.utcOffsetMin,
    bpm: heldBpm,
    accuracy: input.accuracy,
    continuous: state.isLiveViewVisible || Boolean(state.sampling?.continuous),
    activityActive: isActive,
    effectiveLimit,
  };
  return [reading];
}

function createEvent(
  type: EventType,
  { input, signal, effectiveLimit }: Observation,
): MonitorEvent {
  const { ts, utcOffsetMin } = input.now;
  return {
    ts,
    utcOffsetMin,
    type,
    bpm: signal.status === 'valid' ? signal.bpm : null,
    effectiveLimit,
  };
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
    effectiveLimit,
  };

  const { alert, eventType } = advanceAlert(previous.alert, observation);
  const { episode, completedEpisode } = advanceRecovery(previous.episode, observation);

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
    alert,
    episode,
    isLiveViewVisible,
    sampling,
    sensor: isSensorOn ? advanceSensorSession(previous.sensor, input) : null,
  };
  const records = {
    readings: createReadings(state, observation),
    events: eventType ? [createEvent(eventType, observation)] : [],
    episodes: completedEpisode ? [completedEpisode] : [],
  };
  return { state, records, closedSummary: elapsed.closedSummary };
}
