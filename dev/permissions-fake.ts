import type { PermissionName, PermissionStatus, WatchPermissions } from '~/domain/status';

/** `Permissions` that start as granted. `setRequestOutcome` decides the result of a request. */
export function createFakePermissions() {
  let statuses: WatchPermissions = {
    heartRate: 'granted',
    notifications: 'granted',
    backgroundHeartRate: 'granted',
    exactAlarms: 'granted',
    steps: 'granted',
  };
  let requestOutcome: PermissionStatus = 'granted';

  function setStatuses(changes: Partial<WatchPermissions>): void {
    statuses = { ...statuses, ...changes };
  }

  return {
    getStatuses: () => statuses,
    requestPermission: (name: PermissionName) => {
      setStatuses({ [name]: requestOutcome });
      return Promise.resolve();
    },
    /** Android sends no event for a change, so the runtime detects it at its next refresh. */
    setStatuses,
    setRequestOutcome: (outcome: PermissionStatus) => {
      requestOutcome = outcome;
    },
  };
}
