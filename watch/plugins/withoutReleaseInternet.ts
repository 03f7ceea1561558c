import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from '../../plugins/withAndroidFile';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Removes `INTERNET` from release builds only, because a debug build needs it to reach Metro. */
export const withoutReleaseInternet: ConfigPlugin = (config) =>
  withAndroidFile(config, {
    path: 'app/src/release/AndroidManifest.xml',
    content: RELEASE_MANIFEST,
  });
