import type { PermissionName, PermissionStatus } from '~/domain/status';
import type { Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';

export const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  heartRate: 'heart-outline',
  notifications: 'notifications-outline',
  backgroundHeartRate: 'refresh-outline',
  exactAlarms: 'alarm-outline',
  steps: 'walk-outline',
};

export const PERMISSION_STATUS_STYLES: Record<PermissionStatus, { icon: IconName; tone: Tone }> = {
  granted: { icon: 'checkmark', tone: 'accent' },
  denied: { icon: 'alert-circle-outline', tone: 'warning' },
  blocked: { icon: 'close-circle-outline', tone: 'warning' },
};
