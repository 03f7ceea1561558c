import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './withAndroidFile';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** Turns off device-to-device transfer, which `allowBackup: false` leaves on from Android 12. */
export const withoutBackup: ConfigPlugin = (config) => {
  const configWithRules = withAndroidFile(config, {
    path: 'app/src/main/res/xml/data_extraction_rules.xml',
    content: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
