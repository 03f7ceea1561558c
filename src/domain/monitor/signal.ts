import { getEarliestDeadline } from '../deadline';
import type { Accuracy } from '../records';
import { MS_PER_MIN, MS_PER_SEC } from '../time';
import type { MonitorInput } from './input';

const MIN_VALID_BPM = 25;
const MAX_VALID_BPM = 250;
const READING_HOLD_MS = 30 * MS_PER_SEC;
const SIGNAL_LOSS_TIMEOUT_MS = 2 * MS_PER_MIN;
const NOTICE_TIMEOUT_MS = 10 * MS_PER_MIN;

/**
 * Whether a heart rate is known. `lastValidMs` is the time of the last valid reading or, when that
 * is later, of Start or of putting the watch on.
 */
export type SignalState =
  | { status: 'acquiring'; lastValidMs: number; missingSinceMs: number }
  | { status: 'valid'; lastValidMs: number; bpm: number }
  | { status: 'noReading' | 'offWrist'; lastValidMs: number; missingSinceMs: number };

export function createSignal(monotonicMs: number): SignalState {
  return { status: 'acquiring', lastValidMs: monotonicMs, missingSinceMs: monotonicMs };
}

function isValidSample({ bpm, accuracy }: { bpm: number; accuracy: Accuracy }): boolean {
  return accuracy !== 'low' && bpm >= MIN_VALID_BPM && bpm <= MAX_VALID_BPM;
}

function markMissing(
  signal: SignalState,
  status: 'noReading' | 'offWrist',
  monotonicMs: number,
): SignalState {
  const missingSinceMs = signal.status === 'valid' ? monotonicMs : signal.missingSinceMs;
  return { status, lastValidMs: signal.lastValidMs, missingSinceMs };
}

/** Returns when "No reading" begins if a sensor that starts at `sensorStartMs` reports nothing. */
export function getSignalExpiryMs(signal: SignalState, sensorStartMs: number): number {
  return Math.max(signal.lastValidMs, sensorStartMs) + READING_HOLD_MS;
}

/** Returns `signal` as it stands at `monotonicMs` if nothing has arrived since the last input. */
export function expireSignal(
  signal: SignalState,
  expiryMs: number,
  monotonicMs: number,
): SignalState {
  if (signal.status === 'offWrist' || monotonicMs < expiryMs) return signal;
  return markMissing(signal, 'noReading', expiryMs);
}

export function advanceSignal(
  signal: SignalState,
  input: MonitorInput,
  { isRunning, isSensorOn }: { isRunning: boolean; isSensorOn: boolean },
): SignalState {
  const { monotonicMs } = input.now;
  if (signal.status === 'offWrist') {
    if (input.type !== 'wrist' || !input.isWorn) return signal;
    return { status: 'acquiring', lastValidMs: monotonicMs, missingSinceMs: signal.missingSinceMs };
  }

  switch (input.type) {
    case 'start':
    case 'restore':
      return isRunning ? signal : createSignal(monotonicMs);
    case 'wrist':
      return input.isWorn ? signal : markMissing(signal, 'offWrist', monotonicMs);
    case 'reading':
      if (!isSensorOn) return signal;
      if (!isValidSample(input)) return markMissing(signal, 'noReading', monotonicMs);
      return { status: 'valid', lastValidMs: monotonicMs, bpm: Math.round(input.bpm) };
    default:
      return signal;
  }
}

/** Returns whether readings have been missing for so long that an alert or episode is discarded. */
export function isSignalLost(signal: SignalState, monotonicMs: number): boolean {
  return signal.status !== 'valid' && monotonicMs >= signal.missingSinceMs + SIGNAL_LOSS_TIMEOUT_MS;
}

/** Returns whether the watch has been worn without a valid reading for `NOTICE_TIMEOUT_MS`. */
export function isNoReadingNoticeDue(signal: SignalState, monotonicMs: number): boolean {
  return signal.status === 'noReading' && monotonicMs >= signal.lastValidMs + NOTICE_TIMEOUT_MS;
}

/** Returns when `signal` next expires, counts as lost or calls for the notice, without an input. */
export function getSignalDeadline(
  signal: SignalState,
  sensorStartMs: number,
  monotonicMs: number,
): number | null {
  const expiryMs = getSignalExpiryMs(signal, sensorStartMs);
  if (signal.status === 'valid') return expiryMs;

  const deadlines = [
    signal.missingSinceMs + SIGNAL_LOSS_TIMEOUT_MS,
    signal.status === 'acquiring' ? expiryMs : null,
    signal.status === 'noReading' ? signal.lastValidMs + NOTICE_TIMEOUT_MS : null,
  ];
  return getEarliestDeadline(
    deadlines.filter((deadline) => deadline !== null && deadline > monotonicMs),
  );
}
