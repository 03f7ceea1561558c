import { ACQUISITION_TIMEOUT_MS } from '~/domain/monitor/samplingWindow';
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
/**
 * Ends before the monitor would take the sensor for silent and register it again, which would
 * restart a warm-up that is slow because the wearer is moving.
 */
const MAX_WARM_UP_MS = ACQUISITION_TIMEOUT_MS - 5 * MS_PER_SEC;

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
  let warmUpEndMs = -Infinity;

  return {
    hasHeartRateSensor: () => monitorService.hasHeartRateSensor(),
    startHeartRate() {
      warmUpEndMs = clock.getNow().monotonicMs + MAX_WARM_UP_MS;
      monitorService.startHeartRate();
    },
    stopHeartRate: () => monitorService.stopHeartRate(),
    onHeartRate: (handler) =>
      onInput((input) => {
        if (input.type !== 'heartRate') return;
        if (getAgeMs(input.monotonicMs) > MAX_HEART_RATE_AGE_MS) return;
        const accuracy = ACCURACIES[input.sensorAccuracy] ?? 'low';
        // Every warm-up produces such values, which would mean "No reading" in each window.
        const isUnreliable = input.bpm <= 0 || accuracy === 'low';
        if (isUnreliable && input.monotonicMs < warmUpEndMs) return;
        warmUpEndMs = -Infinity;
        handler({ bpm: input.bpm, accuracy });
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
