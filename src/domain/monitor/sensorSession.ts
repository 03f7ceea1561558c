import { MS_PER_SEC } from '../time';
import type { MonitorInput } from './input';
import { ACQUISITION_TIMEOUT_MS } from './samplingWindow';

const SILENCE_TIMEOUT_MS = 15 * MS_PER_SEC;

/** One period for which the heart-rate sensor is on. */
export interface SensorSession {
  startMs: number;
  /** Increases each time the sensor must be registered. */
  registrationCount: number;
  /** When the sensor is registered again unless it reports first. */
  silenceDeadlineMs: number;
}

/**
 * Some sensors report only on change, and registering again makes them report. A registration
 * restarts the warm-up, so the first report after it gets the longer acquisition timeout.
 */
export function advanceSensorSession(
  session: SensorSession | null,
  input: MonitorInput,
): SensorSession {
  const { monotonicMs } = input.now;
  if (session !== null && input.type === 'reading') {
    return { ...session, silenceDeadlineMs: monotonicMs + SILENCE_TIMEOUT_MS };
  }
  if (session !== null && monotonicMs < session.silenceDeadlineMs) return session;
  return {
    startMs: session?.startMs ?? monotonicMs,
    registrationCount: (session?.registrationCount ?? 0) + 1,
    silenceDeadlineMs: monotonicMs + ACQUISITION_TIMEOUT_MS,
  };
}
