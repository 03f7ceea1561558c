import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';
import { createBaseConfig } from './plugins/baseConfig';
import { withoutBackup } from './plugins/withoutBackup';
import { withoutBillingTelemetry } from './plugins/withoutBillingTelemetry';
import { withoutRtl } from './plugins/withoutRtl';
import { withReleaseSigning } from './plugins/withReleaseSigning';
import { darkColors, lightColors } from './src/theme/colors';

/** The lowest API level that the Health Connect client supports. */
const MIN_SDK_VERSION = 26;

const phoneConfig: ExpoConfig = {
  ...createBaseConfig('phone'),
  userInterfaceStyle: 'automatic',
  plugins: [
    ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { minSdkVersion: MIN_SDK_VERSION } }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 96,
        backgroundColor: lightColors.background,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: darkColors.background },
      },
    ],
  ],
};

export default ({ config }: ConfigContext): ExpoConfig =>
  withPlugins({ ...config, ...phoneConfig }, [
    withoutBackup,
    withoutBillingTelemetry,
    withoutRtl,
    withReleaseSigning,
  ]);
