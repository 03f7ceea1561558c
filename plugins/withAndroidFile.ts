import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

interface AndroidFile {
  /** Relative to the generated `android/` directory. */
  path: string;
  content: string | Buffer;
}

/** Adds a file to the generated Android project. */
export const withAndroidFile: ConfigPlugin<AndroidFile> = (config, { path, content }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputPath = join(modConfig.modRequest.platformProjectRoot, path);
      await mkdir(dirname(outputPath), { recursive: true });
      await writeFile(outputPath, content);
      return modConfig;
    },
  ]);
