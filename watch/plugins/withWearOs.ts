import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { watchColors } from '../../src/theme/colors';

const { Manifest, Styles } = AndroidConfig;

/** Wear OS 3. */
const MIN_SDK_VERSION = 30;
/** Most watches run 32-bit, and Google Play requires the 64-bit libraries beside those. */
const ABIS = ['armeabi-v7a', 'arm64-v8a'];

const withWatchManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const androidManifest = modConfig.modResults;
    androidManifest.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch', 'android:required': 'true' } },
    ];
    // Most settings exist only in the phone app.
    Manifest.addMetaDataItemToMainApplication(
      Manifest.getMainApplicationOrThrow(androidManifest),
      'com.google.android.wearable.standalone',
      'false',
    );
    return modConfig;
  });

/** Expo's activity needs an AppCompat theme, so this one repeats the Wear OS window defaults. */
const withWatchTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    const { resources } = modConfig.modResults;
    const { name } = Styles.getAppThemeGroup();
    const watchTheme = {
      $: { name, parent: 'Theme.AppCompat.NoActionBar' },
      item: [
        { $: { name: 'android:windowBackground' }, _: '@android:color/black' },
        { $: { name: 'android:windowSwipeToDismiss' }, _: 'true' },
      ],
    };
    resources.style = resources.style?.map((style) => (style.$.name === name ? watchTheme : style));
    return modConfig;
  });

/** Turns an Expo app into a Wear OS app. */
export const withWearOs: ConfigPlugin = (config) =>
  withPlugins(config, [
    withWatchManifest,
    withWatchTheme,
    ['expo-build-properties', { android: { minSdkVersion: MIN_SDK_VERSION, buildArchs: ABIS } }],
    [
      'expo-splash-screen',
      {
        // The `image` option draws on a 288 dp canvas, which a watch scales down to 90 dp.
        android: { drawable: { icon: 'plugins/splash-icon.xml' } },
        backgroundColor: watchColors.background,
      },
    ],
  ]);
