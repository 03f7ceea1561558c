import type { PermissionName, PermissionStatus } from '~/domain/status';
import type { WatchPermissionsModule } from '../../modules/watch-permissions';
import type { Permissions } from './permissions';

const WEAR_OS_4_API_LEVEL = 33;
const WEAR_OS_6_API_LEVEL = 36;
const APP_SETTINGS_ACTION = 'android.settings.APPLICATION_DETAILS_SETTINGS';
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

/** Returns the runtime permission behind each name. A missing name has no dialog at `apiLevel`. */
function getRuntimePermissions(apiLevel: number): Partial<Record<PermissionName, string>> {
  const wearOs3 = {
    heartRate: 'android.permission.BODY_SENSORS',
    steps: 'android.permission.ACTIVITY_RECOGNITION',
  };
  if (apiLevel < WEAR_OS_4_API_LEVEL) return wearOs3;

  const wearOs4 = {
    ...wearOs3,
    backgroundHeartRate: 'android.permission.BODY_SENSORS_BACKGROUND',
    notifications: 'android.permission.POST_NOTIFICATIONS',
  };
  if (apiLevel < WEAR_OS_6_API_LEVEL) return wearOs4;

  return {
    ...wearOs4,
    heartRate: 'android.permission.health.READ_HEART_RATE',
    backgroundHeartRate: 'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  };
}

export function createPermissions(
  watchPermissions: Pick<
    WatchPermissionsModule,
    | 'getApiLevel'
    | 'getPermissionStatus'
    | 'areNotificationsEnabled'
    | 'canScheduleExactAlarms'
    | 'requestPermission'
    | 'openSettings'
  >,
): Permissions {
  const runtimePermissions = getRuntimePermissions(watchPermissions.getApiLevel());

  function getStatus(name: PermissionName): PermissionStatus {
    const permission = runtimePermissions[name];
    if (permission !== undefined) return watchPermissions.getPermissionStatus(permission);
    if (name === 'exactAlarms' && !watchPermissions.canScheduleExactAlarms()) return 'blocked';
    if (name === 'notifications' && !watchPermissions.areNotificationsEnabled()) return 'blocked';
    return 'granted';
  }

  async function openSettings(name: PermissionName): Promise<void> {
    // Some watches have no page for exact alarms.
    if (
      name === 'exactAlarms' &&
      (await watchPermissions.openSettings(EXACT_ALARM_SETTINGS_ACTION))
    ) {
      return;
    }
    const isOpened = await watchPermissions.openSettings(APP_SETTINGS_ACTION);
    if (!isOpened) throw new Error(`No activity handles ${APP_SETTINGS_ACTION}`);
  }

  async function requestPermission(name: PermissionName): Promise<void> {
    // Android refuses background access until foreground access is granted.
    if (name === 'backgroundHeartRate') {
      await requestPermission('heartRate');
      if (getStatus('heartRate') !== 'granted') return;
    }

    const status = getStatus(name);
    const permission = runtimePermissions[name];
    if (status === 'granted') return;
    if (status === 'blocked' || permission === undefined) await openSettings(name);
    else await watchPermissions.requestPermission(permission);
  }

  return {
    getStatuses: () => ({
      heartRate: getStatus('heartRate'),
      notifications: getStatus('notifications'),
      backgroundHeartRate: getStatus('backgroundHeartRate'),
      exactAlarms: getStatus('exactAlarms'),
      steps: getStatus('steps'),
    }),
    requestPermission,
  };
}
