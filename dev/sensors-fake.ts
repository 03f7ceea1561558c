import type { Accuracy } from '~/domain/records';
import { MS_PER_SEC } from '~/domain/time';
import { createEmitter } from '~/services/platform/emitter';
import { TIMER_PRIORITIES, type Timeline } from './timeline';

const WALKING_STEPS_PER_SEC = 2;

/** The simulated wearer and the behaviour of the sensor hardware. */
export interface Wrist {
  bpm: number;
  accuracy: Accuracy;
  isWorn: boolean;
  isWalking: boolean;
  hasHeartRateSensor: boolean;
  /** The sensor accepts a registration but reports nothing. */
  isSensorSilent: boolean;
  warmUpMs: number;
  reportIntervalMs: number;
}

const DEFAULT_WRIST: Wrist = {
  bpm: 72,
  accuracy: 'high',
  isWorn: true,
  isWalking: false,
  hasHeartRateSensor: true,
  isSensorSilent: false,
  warmUpMs: 5 * MS_PER_SEC,
  reportIntervalMs: MS_PER_SEC,
};

/** `Sensors` that report the heart rate only while they are on, after a warm-up. */
export function createFakeSensors(timeline: Timeline) {
  const heartRates = createEmitter<Pick<Wrist, 'bpm' | 'accuracy'>>();
  const steps = createEmitter<number>();
  const wornChanges = createEmitter<boolean>();
  let wrist = DEFAULT_WRIST;
  let registration: { ts: number; cancelReport: () => void } | null = null;
  let cancelStep: (() => void) | undefined;
  let completedOnMs = 0;
  let startCount = 0;

  function scheduleReport(delayMs: number): () => void {
    return timeline.setTimer(delayMs, TIMER_PRIORITIES.sensor, reportHeartRate);
  }

  /** Reports at once if the sensor is on and warm, and restarts the report interval. */
  function reportHeartRate(): void {
    if (registration === null || timeline.getTs() < registration.ts + wrist.warmUpMs) return;
    registration.cancelReport();
    registration.cancelReport = scheduleReport(wrist.reportIntervalMs);
    // Like a real sensor, it also reports a plausible rate off the wrist.
    if (!wrist.isSensorSilent) heartRates.emit({ bpm: wrist.bpm, accuracy: wrist.accuracy });
  }

  function scheduleStep(): void {
    cancelStep = timeline.setTimer(MS_PER_SEC, TIMER_PRIORITIES.steps, () => {
      scheduleStep();
      steps.emit(WALKING_STEPS_PER_SEC);
    });
  }

  function getOnDurationMs(): number {
    return completedOnMs + (registration === null ? 0 : timeline.getTs() - registration.ts);
  }

  function stopHeartRate(): void {
    completedOnMs = getOnDurationMs();
    registration?.cancelReport();
    registration = null;
  }

  function startHeartRate(): void {
    stopHeartRate();
    startCount += 1;
    registration = { ts: timeline.getTs(), cancelReport: scheduleReport(wrist.warmUpMs) };
  }

  function setWrist(changes: Partial<Wrist>): void {
    const previous = wrist;
    wrist = { ...previous, ...changes };
    if (wrist.isWalking && !previous.isWalking) scheduleStep();
    if (!wrist.isWalking) cancelStep?.();
    if (wrist.isWorn !== previous.isWorn) wornChanges.emit(wrist.isWorn);
  }

  return {
    hasHeartRateSensor: () => wrist.hasHeartRateSensor,
    startHeartRate,
    stopHeartRate,
    onHeartRate: heartRates.subscribe,
    onSteps: steps.subscribe,
    isWorn: () => wrist.isWorn,
    onWornChange: wornChanges.subscribe,
    getWrist: () => wrist,
    setWrist,
    reportHeartRate,
    reportSteps: steps.emit,
    isHeartRateOn: () => registration !== null,
    /** Returns the total time for which the heart-rate sensor has been on, warm-up included. */
    getOnDurationMs,
    getStartCount: () => startCount,
  };
}

export type FakeSensors = ReturnType<typeof createFakeSensors>;
