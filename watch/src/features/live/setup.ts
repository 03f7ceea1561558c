import { listMissingPermissions } from '~/domain/permissions';
import type { PermissionName } from '~/domain/status';
import type { WatchState } from '../../state/watchRuntime';

/** An unmet precondition of Start. */
export type SetupStep = 'noSensor' | 'disclaimer' | 'permissionDenied' | 'permissionBlocked';

type SetupSource = Pick<WatchState, 'monitor' | 'hasHeartRateSensor' | 'permissions' | 'settings'>;

/** Returns the step that the Live page shows in place of the dial, or null for the dial. */
export function getSetupStep(source: SetupSource): SetupStep | null {
  const { monitor, hasHeartRateSensor, permissions, settings } = source;
  if (!hasHeartRateSensor) return 'noSensor';
  if (monitor.phase === 'off' && settings.disclaimerAcceptedAt === null) return 'disclaimer';
  if (permissions.heartRate === 'denied') return 'permissionDenied';
  if (permissions.heartRate === 'blocked') return 'permissionBlocked';
  return null;
}

/**
 * Returns the permissions to ask for when the app opens with `source`. They follow a setup step,
 * so that one that was declined is not asked for at every launch.
 */
export function listSetupPermissions(source: SetupSource): PermissionName[] {
  if (getSetupStep(source) === null) return [];
  return listMissingPermissions(source.permissions, source.settings);
}

/** Returns the first of `names` that is still missing. No prompt covers a running monitor. */
export function getNextPermission(
  { monitor, permissions }: SetupSource,
  names: PermissionName[],
): PermissionName | null {
  if (monitor.phase !== 'off') return null;
  return names.find((name) => permissions[name] !== 'granted') ?? null;
}
