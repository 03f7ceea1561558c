import { PERMISSION_NAMES, type WatchPermissions } from '~/domain/status';
import type { Localizer } from '~/i18n/localizer';

/** `steps` is requested later, when a setting needs it. */
export const FIRST_RUN_PERMISSIONS = PERMISSION_NAMES.filter((name) => name !== 'steps');

/** `permissions` is null until the watch has reported them. */
export function presentPermissionsStep(permissions: WatchPermissions | null, { t }: Localizer) {
  if (permissions === null) {
    return { body: t('firstRun.permissions.unknown'), isHeartRateMissing: false };
  }
  const areAllGranted = FIRST_RUN_PERMISSIONS.every((name) => permissions[name] === 'granted');
  return {
    body: t(areAllGranted ? 'firstRun.permissions.allGranted' : 'firstRun.permissions.body'),
    isHeartRateMissing: permissions.heartRate !== 'granted',
  };
}
