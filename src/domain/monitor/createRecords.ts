import type { EventType, MonitorEvent, Reading } from '../records';
import type { EngineState } from './engineState';
import type { Observation } from './observation';

/** Returns the record of the input if it is a valid reading. */
export function createReading(state: EngineState, observation: Observation): Reading | null {
  const { input, heldBpm, isActive, effectiveLimit } = observation;
  if (input.type !== 'reading' || heldBpm === null) return null;
  return {
    ts: input.now.ts,
    utcOffsetMin: input.now.utcOffsetMin,
    bpm: heldBpm,
    accuracy: input.accuracy,
    continuous: state.isLiveViewVisible || Boolean(state.sampling?.continuous),
    activityActive: isActive,
    effectiveLimit,
  };
}

export function createEvent(type: EventType, observation: Observation): MonitorEvent {
  const { input, signal, effectiveLimit } = observation;
  const bpm = signal.status === 'valid' ? signal.bpm : null;
  return { ts: input.now.ts, utcOffsetMin: input.now.utcOffsetMin, type, bpm, effectiveLimit };
}
