import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import packageJson from '../package.json';
import { lightColors } from '../src/theme/colors';

type Device = 'phone' | 'watch';

/** Expo's template and libraries declare these, and Lento uses none of them. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Google Play needs distinct codes: version 1.2.3 is 102030 on the phone and 102031 on the watch. */
export function getVersionCode(version: string, device: Device): number {
  if (!/^\d{1,2}\.\d{1,2}\.\d{1,2}$/.test(version)) {
    throw new RangeError(`version (${version}) must be three numbers from 0 to 99`);
  }
  const digits = version.split('.').map((part) => part.padStart(2, '0'));
  return Number(`${digits.join('')}${device === 'phone' ? 0 : 1}`);
}

/** Returns the config that both apps share. The device link requires one application id. */
export function createBaseConfig(device: Device): ExpoConfig {
  const imageDirectory = device === 'phone' ? 'assets/images' : '../assets/images';
  return {
    name: 'Lento',
    slug: `lento-${device}`,
    scheme: 'lento',
    version: packageJson.version,
    platforms: ['android'],
    primaryColor: lightColors.accent,
    icon: join(imageDirectory, 'icon.png'),
    android: {
      package: 'app.lento.pacing',
      versionCode: getVersionCode(packageJson.version, device),
      adaptiveIcon: {
        foregroundImage: join(imageDirectory, 'adaptive-icon.png'),
        monochromeImage: join(imageDirectory, 'monochrome-icon.png'),
        backgroundColor: lightColors.accent,
      },
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
  };
}
