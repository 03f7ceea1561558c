import { DEFAULT_SETTINGS } from '~/domain/settings';
import type { WatchPermissions } from '~/domain/status';
import { getSetupStep } from '~watch/features/live/setup';
import { WATCHING_MONITOR } from '../../../support/monitorFixtures';

describe('getSetupStep', () => {
  const permissions: WatchPermissions = {
    heartRate: 'granted',
    notifications: 'denied',
    backgroundHeartRate: 'denied',
    exactAlarms: 'denied',
    steps: 'denied',
  };
  const source = {
    monitor: { ...WATCHING_MONITOR, phase: 'off' as const },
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
    const step = getSetupStep({ ...source, settings: DEFAULT_SETTINGS, monitor: WATCHING_MONITOR });

    expect(step).toBeNull();
  });
});
