import type { PermissionStatus } from '~/domain/status';
import { createPermissions } from '~watch/services/permissionsAdapter';

const APP_SETTINGS = 'android.settings.APPLICATION_DETAILS_SETTINGS';
const EXACT_ALARM_SETTINGS = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

/** Nothing is granted at first, and each dialog ends in `dialogResult`. */
function setUpPermissions(apiLevel: number, dialogResult: PermissionStatus = 'granted') {
  const requested: string[] = [];
  const watchPermissions = {
    getApiLevel: () => apiLevel,
    getPermissionStatus: (permission: string) =>
      requested.includes(permission) ? dialogResult : 'denied',
    areNotificationsEnabled: jest.fn(() => true),
    canScheduleExactAlarms: () => apiLevel === 30,
    requestPermission: jest.fn(async (permission: string) => {
      requested.push(permission);
    }),
    openSettings: jest.fn().mockResolvedValue(true),
  };
  return { watchPermissions, requested, permissions: createPermissions(watchPermissions) };
}

describe('getStatuses', () => {
  it('reports the permissions that API 30 does not have as granted', () => {
    const { permissions } = setUpPermissions(30);

    expect(permissions.getStatuses()).toEqual({
      heartRate: 'denied',
      notifications: 'granted',
      backgroundHeartRate: 'granted',
      exactAlarms: 'granted',
      steps: 'denied',
    });
  });

  it('reports every permission as missing after a fresh install on API 34', () => {
    const { permissions } = setUpPermissions(34);

    expect(permissions.getStatuses()).toEqual({
      heartRate: 'denied',
      notifications: 'denied',
      backgroundHeartRate: 'denied',
      exactAlarms: 'blocked',
      steps: 'denied',
    });
  });

  it('reports notifications that were turned off on API 30 as blocked', () => {
    const { watchPermissions, permissions } = setUpPermissions(30);

    watchPermissions.areNotificationsEnabled.mockReturnValue(false);

    expect(permissions.getStatuses().notifications).toBe('blocked');
  });
});

describe('requestPermission', () => {
  it.each([
    ['heartRate', 30, ['BODY_SENSORS']],
    ['heartRate', 35, ['BODY_SENSORS']],
    ['heartRate', 36, ['health.READ_HEART_RATE']],
    ['backgroundHeartRate', 33, ['BODY_SENSORS', 'BODY_SENSORS_BACKGROUND']],
    [
      'backgroundHeartRate',
      36,
      ['health.READ_HEART_RATE', 'health.READ_HEALTH_DATA_IN_BACKGROUND'],
    ],
    ['notifications', 30, []],
    ['notifications', 33, ['POST_NOTIFICATIONS']],
    ['steps', 36, ['ACTIVITY_RECOGNITION']],
  ] as const)('requests %s on API %i as %j', async (name, apiLevel, expectedSuffixes) => {
    const { permissions, requested } = setUpPermissions(apiLevel);

    await permissions.requestPermission(name);

    expect(requested).toEqual(expectedSuffixes.map((suffix) => `android.permission.${suffix}`));
  });

  it('does not request background access after foreground access was refused', async () => {
    const { permissions, requested } = setUpPermissions(34, 'denied');

    await permissions.requestPermission('backgroundHeartRate');

    expect(requested).toEqual(['android.permission.BODY_SENSORS']);
  });

  it('opens the system settings at the next request after a permanent denial', async () => {
    const { watchPermissions, permissions } = setUpPermissions(34, 'blocked');
    await permissions.requestPermission('heartRate');

    await permissions.requestPermission('heartRate');

    expect(watchPermissions.openSettings.mock.calls).toEqual([[APP_SETTINGS]]);
  });

  it('opens the settings page for exact alarms', async () => {
    const { watchPermissions, permissions } = setUpPermissions(34);

    await permissions.requestPermission('exactAlarms');

    expect(watchPermissions.openSettings.mock.calls).toEqual([[EXACT_ALARM_SETTINGS]]);
  });

  it('opens the app settings when the watch has no page for exact alarms', async () => {
    const { watchPermissions, permissions } = setUpPermissions(34);
    watchPermissions.openSettings.mockResolvedValueOnce(false);

    await permissions.requestPermission('exactAlarms');

    expect(watchPermissions.openSettings).toHaveBeenLastCalledWith(APP_SETTINGS);
  });

  it('rejects when no settings page opens', async () => {
    const { watchPermissions, permissions } = setUpPermissions(34);
    watchPermissions.openSettings.mockResolvedValue(false);

    await expect(permissions.requestPermission('exactAlarms')).rejects.toThrow(
      `No activity handles ${APP_SETTINGS}`,
    );
  });

  it('rejects when the module cannot show the dialog', async () => {
    const { watchPermissions, permissions } = setUpPermissions(34);
    watchPermissions.requestPermission.mockRejectedValue(new Error('MissingActivity'));

    await expect(permissions.requestPermission('heartRate')).rejects.toThrow('MissingActivity');
  });
});
