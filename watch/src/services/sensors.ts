import type { Accuracy } from '~/domain/records';
import type { Subscribe } from '~/services/platform/emitter';

/** What the sensor measures now. The monitor decides whether it is valid. */
export interface HeartRateSample {
  bpm: number;
  accuracy: Accuracy;
}

/** The step and off-body sensors report for as long as the foreground service runs. */
export interface Sensors {
  hasHeartRateSensor: () => boolean;
  /** Registers the heart-rate sensor. When it is already on, registers it again. */
  startHeartRate: () => void;
  stopHeartRate: () => void;
  onHeartRate: Subscribe<HeartRateSample>;
  /** Reports the number of steps since the previous report. */
  onSteps: Subscribe<number>;
  /** Returns the last known state; true while it is unknown. */
  isWorn: () => boolean;
  onWornChange: Subscribe<boolean>;
}
