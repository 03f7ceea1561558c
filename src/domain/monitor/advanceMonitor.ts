import type { DailySummary, LogRecords } from '../records';
import type { Settings } from '../settings';
import { advanceAlert } from './alert';
import { createEvent, createReading } from './createRecords';
import type { EngineState } from './engineState';
import type { MonitorInput } from './input';
import { observeInput } from './observeInput';
import { advanceRecovery } from './recovery';
import { advanceSampling, needsReadings } from './sampling';
import { advanceSensorSession } from './sensorSession';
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
  const observation = observeInput(previous, input, settings);
  const { signal, heldBpm, effectiveLimit, closedSummary } = observation;

  const { alert, eventType } = advanceAlert(previous.alert, observation);
  const { episode, completedEpisode } = advanceRecovery(previous.episode, alert.phase, observation);

  const isWorn = signal.status !== 'offWrist';
  const isResuming = eventType === 'resume' || (isWorn && previous.signal.status === 'offWrist');
  const sampling = advanceSampling(previous.sampling, alert.phase, isResuming, observation);
  const isLiveViewVisible =
    input.type === 'liveView' ? input.isVisible : previous.isLiveViewVisible;
  const isSensorOn = sampling !== null && isWorn && (isLiveViewVisible || needsReadings(sampling));

  const state: EngineState = {
    now: input.now,
    signal,
    activity: observation.activity,
    effectiveLimit,
    isAbove: heldBpm !== null && heldBpm > effectiveLimit,
    summary: observation.summary,
    mute: observation.mute,
    quietUntil: observation.quietUntil,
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
  const hasRecovered = completedEpisode !== undefined;
  const statusVibration = getStatusVibration(previous, state, hasRecovered, settings);
  return { state, records, closedSummary, statusVibration };
}
