import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE_NAME = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** Removes the service through which Play's billing library finds where to upload usage events. */
export const withoutBillingTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = application.service?.filter(
      ({ $ }) => $['android:name'] !== SERVICE_NAME,
    );
    const attributes = { 'android:name': SERVICE_NAME, 'tools:node': 'remove' };
    application.service = [...(otherServices ?? []), { $: attributes }];
    return modConfig;
  });
