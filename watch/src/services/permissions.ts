import type { PermissionName, WatchPermissions } from '~/domain/status';

export interface Permissions {
  getStatuses: () => WatchPermissions;
  /**
   * Shows the system's dialog, or its settings page when the permission is blocked or has no
   * dialog. Needs the app on screen. Resolves when the dialog closes or the page has opened.
   */
  requestPermission: (name: PermissionName) => Promise<void>;
}
