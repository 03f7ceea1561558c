import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const SIGNING_BLOCK = `
android {
    def keystorePath = findProperty('LENTO_KEYSTORE_FILE')
    if (keystorePath) {
        signingConfigs {
            release {
                storeFile = file(keystorePath)
                storePassword = findProperty('LENTO_KEYSTORE_PASSWORD')
                keyAlias = findProperty('LENTO_KEY_ALIAS')
                keyPassword = findProperty('LENTO_KEY_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.findByName('release')
}
`;

/**
 * Signs release builds with the key that the `LENTO_*` Gradle properties name. Without them the
 * build is unsigned, where Expo's template would sign it with a debug key that is public.
 */
export const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    const { modResults } = modConfig;
    if (!modResults.contents.includes(SIGNING_BLOCK)) modResults.contents += SIGNING_BLOCK;
    return modConfig;
  });
