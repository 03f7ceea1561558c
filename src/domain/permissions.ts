import type { Settings } from './settings';
import { PERMISSION_NAMES, type PermissionName, type WatchPermissions } from './status';

/** Returns what to request, most important first. Steps count only if a setting needs them. */
export function listMissingPermissions(
  permissions: WatchPermissions,
  settings: Settings,
): PermissionName[] {
  const needsSteps = settings.activityAware || settings.isTriggeredSamplingEnabled;
  return PERMISSION_NAMES.filter(
    (name) => permissions[name] !== 'granted' && (name !== 'steps' || needsSteps),
  );
}
