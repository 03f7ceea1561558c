import type { Reading } from '~/domain/records';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import type { MonitorState, WatchPermissions } from '~/domain/status';
import { getSetupStep, presentReadout } from '~watch/features/live/presentation';
import { createTestLocalizer } from '../../../support/createTestLocalizer';

const monitor: MonitorState = {
  phase: 'watching',
  aboveSince: null,
  nudgeCount: 0,
  snoozeUntil: null,
  quietUntil: null,
  sensorStatus: 'valid',
  effectiveLimit: 100,
};

describe('getSetupStep', () => {
  const permissions: WatchPermissions = {
    heartRate: 'granted',
    notifications: 'denied',
    backgroundHeartRate: 'denied',
    exactAlarms: 'denied',
    steps: 'denied',
  };
  const source = {
    monitor: { ...monitor, phase: 'off' as const },
    hasHeartRateSensor: true,
    permissions,
    settings: { ...DEFAULT_SETTINGS, disclaimerAcceptedAt: 1 },
  };

  it('needs no permission other than heart rate', () => {
    expect(getSetupStep(source)).toBeNull();
  });

  it.each([
    ['denied', 'permissionDenied'],
    ['blocked', 'permissionBlocked'],
  ] as const)('asks for heart rate access that is %s', (heartRate, expectedStep) => {
    const step = getSetupStep({ ...source, permissions: { ...permissions, heartRate } });

    expect(step).toBe(expectedStep);
  });

  it('shows the disclaimer before it asks for access', () => {
    const step = getSetupStep({
      ...source,
      settings: DEFAULT_SETTINGS,
      permissions: { ...permissions, heartRate: 'denied' },
    });

    expect(step).toBe('disclaimer');
  });

  it('reports a missing sensor before the disclaimer', () => {
    const step = getSetupStep({ ...source, settings: DEFAULT_SETTINGS, hasHeartRateSensor: false });

    expect(step).toBe('noSensor');
  });

  it('does not cover a running monitor with the disclaimer', () => {
    expect(getSetupStep({ ...source, settings: DEFAULT_SETTINGS, monitor })).toBeNull();
  });
});

describe('presentReadout', () => {
  const localizer = createTestLocalizer();
  const latestReading: Reading = {
    ts: 0,
    utcOffsetMin: 0,
    bpm: 82,
    accuracy: 'high',
    continuous: false,
    activityActive: false,
    effectiveLimit: 100,
  };
  const source = { monitor, latestReading, settings: DEFAULT_SETTINGS, isStartBlocked: false };

  it.each([
    [14_999, 'bpm · limit 100'],
    [15_000, '15 s ago · limit 100'],
    [240_000, '4 min ago · limit 100'],
  ])('describes a reading that is %i ms old as "%s"', (ts, expectedDetail) => {
    const readout = presentReadout(source, { ts, utcOffsetMin: 0 }, localizer);

    expect(readout.detail).toBe(expectedDetail);
  });

  it('shows neither the value nor the age of a stale reading', () => {
    const readout = presentReadout(source, { ts: 240_001, utcOffsetMin: 0 }, localizer);

    expect(readout).toMatchObject({
      reading: null,
      label: 'Out of date',
      detail: 'bpm · limit 100',
    });
  });

  it('asks for a tap when the system blocked a start from the background', () => {
    const readout = presentReadout({ ...source, isStartBlocked: true }, latestReading, localizer);

    expect(readout.detail).toBe('Tap Start to continue');
  });
});
