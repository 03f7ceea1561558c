import { createEmitter } from '~/services/platform/emitter';
import { createSensors } from '~watch/services/sensorsAdapter';
import type { NativeInput } from '../../../watch/modules/monitor-service';

const NOW_MS = 100_000;
const HEART_RATE_INPUT = {
  type: 'heartRate',
  bpm: 82,
  sensorAccuracy: 3,
  monotonicMs: NOW_MS,
} as const;

function setUpSensors() {
  const monitorService = {
    hasHeartRateSensor: jest.fn(() => true),
    startHeartRate: jest.fn(),
    stopHeartRate: jest.fn(),
    isWorn: jest.fn(() => true),
  };
  const inputs = createEmitter<NativeInput>();
  const clock = { getNow: jest.fn(() => ({ ts: 0, utcOffsetMin: 0, monotonicMs: NOW_MS })) };
  const sensors = createSensors(monitorService, inputs.subscribe, clock);
  const reports: object[] = [];
  sensors.onHeartRate((sample) => reports.push(sample));
  sensors.onSteps((stepCount) => reports.push({ stepCount }));
  sensors.onWornChange((isWorn) => reports.push({ isWorn }));
  return { monitorService, clock, inputs, sensors, reports };
}

describe('createSensors', () => {
  it.each([
    [-1, 'low'],
    [0, 'low'],
    [1, 'low'],
    [2, 'medium'],
    [3, 'high'],
  ])('reports sensor accuracy %i as %s', (sensorAccuracy, accuracy) => {
    const { inputs, reports } = setUpSensors();

    inputs.emit({ ...HEART_RATE_INPUT, sensorAccuracy });

    expect(reports).toEqual([{ bpm: 82, accuracy }]);
  });

  it.each([
    [10_000, 1],
    [10_001, 0],
  ])('reports a heart rate that is %i ms old %i times', (ageMs, expectedReportCount) => {
    const { inputs, reports } = setUpSensors();

    inputs.emit({ ...HEART_RATE_INPUT, monotonicMs: NOW_MS - ageMs });

    expect(reports).toHaveLength(expectedReportCount);
  });

  it.each([0, -1])('drops the empty value %i while the sensor warms up', (bpm) => {
    const { inputs, sensors, reports } = setUpSensors();
    sensors.startHeartRate();

    inputs.emit({ ...HEART_RATE_INPUT, bpm });

    expect(reports).toEqual([]);
  });

  it.each([
    [24_999, []],
    [25_000, [{ bpm: 82, accuracy: 'low' }]],
  ])('reports an unreliable value %i ms after the start as %j', (elapsedMs, expectedReports) => {
    const { clock, inputs, sensors, reports } = setUpSensors();
    clock.getNow.mockReturnValueOnce({ ts: 0, utcOffsetMin: 0, monotonicMs: NOW_MS - elapsedMs });
    sensors.startHeartRate();

    inputs.emit({ ...HEART_RATE_INPUT, sensorAccuracy: 0 });

    expect(reports).toEqual(expectedReports);
  });

  it('reports an empty value once the sensor has found the pulse', () => {
    const { inputs, sensors, reports } = setUpSensors();
    sensors.startHeartRate();
    inputs.emit(HEART_RATE_INPUT);

    inputs.emit({ ...HEART_RATE_INPUT, bpm: 0, sensorAccuracy: -1 });

    expect(reports.at(-1)).toEqual({ bpm: 0, accuracy: 'low' });
  });

  it.each([
    [15_000, [{ stepCount: 4 }]],
    [15_001, []],
  ])('reports steps that are %i ms old as %j', (ageMs, expectedReports) => {
    const { inputs, reports } = setUpSensors();

    inputs.emit({ type: 'steps', stepCount: 4, monotonicMs: NOW_MS - ageMs });

    expect(reports).toEqual(expectedReports);
  });

  it('reports that the watch was taken off', () => {
    const { inputs, reports } = setUpSensors();

    inputs.emit({ type: 'worn', isWorn: false });

    expect(reports).toEqual([{ isWorn: false }]);
  });

  it.each(['startHeartRate', 'stopHeartRate'] as const)(
    'passes %s to the module',
    (functionName) => {
      const { monitorService, sensors } = setUpSensors();

      sensors[functionName]();

      expect(monitorService[functionName]).toHaveBeenCalledTimes(1);
    },
  );

  it.each(['hasHeartRateSensor', 'isWorn'] as const)('reads %s from the module', (functionName) => {
    const { monitorService, sensors } = setUpSensors();

    monitorService[functionName].mockReturnValue(false);

    expect(sensors[functionName]()).toBe(false);
  });
});
