import type { Accuracy } from '~/domain/records';
import { MS_PER_SEC } from '~/domain/time';
import type { Clock } from '~/services/platform/clock';
import type { Subscribe } from '~/services/platform/emitter';
import type { MonitorServiceModule, NativeInput } from '../../modules/monitor-service';
import type { Sensors } from './sensors';

/** The monitor takes each input as current, but a sensor's first event can be a cached one. */
const MAX_HEART_RATE_AGE_MS = 10 * MS_PER_SEC;
/** Android allows the step counter a latency of 10 s. */
const MAX_STEP_AGE_MS = 15 * MS_PER_SEC;

/** The values of `SensorManager.SENSOR_STATUS_ACCURACY_*`. Lower ones include "no contact". */
const ACCURACIES: Record<number, Accuracy> = { 2: 'medium', 3: 'high' };

export function createSensors(
  monitorService: Pick<
    MonitorServiceModule,
    'hasHeartRateSensor' | 'startHeartRate' | 'stopHeartRate' | 'isWorn'
  >,
  onInput: Subscribe<NativeInput>,
  clock: Clock,
): Sensors {
  const getAgeMs = (monotonicMs: number) => clock.getNow().monotonicMs - monotonicMs;
  let isWarmingUp = false;

  return {
    hasHeartRateSensor: () => monitorService.hasHeartRateSensor(),
    startHeartRate() {
      isWarmingUp = true;
      monitorService.startHeartRate();
    },
    stopHeartRate: () => monitorService.stopHeartRate(),
    onHeartRate: (handler) =>
      onInput((input) => {
        if (input.type !== 'heartRate') return;
        if (getAgeMs(input.monotonicMs) > MAX_HEART_RATE_AGE_MS) return;
        // A sensor reports 0 until it has found the pulse, which would mean "No reading" each window.
        if (isWarmingUp && input.bpm <= 0) return;
        isWarmingUp = false;
        handler({ bpm: input.bpm, accuracy: ACCURACIES[input.sensorAccuracy] ?? 'low' });
      }),
    onSteps: (handler) =>
      onInput((input) => {
        if (input.type !== 'steps') return;
        if (getAgeMs(input.monotonicMs) <= MAX_STEP_AGE_MS) handler(input.stepCount);
      }),
    isWorn: () => monitorService.isWorn(),
    onWornChange: (handler) =>
      onInput((input) => {
        if (input.type === 'worn') handler(input.isWorn);
      }),
  };
}
