import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';
import { createBaseConfig } from '../plugins/baseConfig';
import { withoutBackup } from '../plugins/withoutBackup';
import { withoutRtl } from '../plugins/withoutRtl';
import { withReleaseSigning } from '../plugins/withReleaseSigning';
import { withoutReleaseInternet } from './plugins/withoutReleaseInternet';
import { withWearOs } from './plugins/withWearOs';

export default function createConfig({ config }: ConfigContext): ExpoConfig {
  return withPlugins({ ...config, ...createBaseConfig('watch') }, [
    withWearOs,
    withoutBackup,
    withoutReleaseInternet,
    withoutRtl,
    withReleaseSigning,
  ]);
}
