import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { getRepositoryPath } from './sourceFiles';

/** React Native ships the Linux build of the Hermes compiler for x64 only. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const expoModulesSchema = z.object({
  modules: z.array(
    z.object({
      projects: z.array(
        z.object({
          sourceDir: z.string(),
          modules: z.array(z.object({ classifier: z.string() })),
        }),
      ),
    }),
  ),
});
const reactNativeConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns the command's standard output. If it fails, the error holds its standard error. */
function runExpo(executable: 'cli' | 'autolinking', args: string[], appDirectory: string): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${executable}`), ...args], {
    cwd: appDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1', CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Generates the app's `android` directory anew. */
export function prebuildApp(appDirectory: string): void {
  runExpo('cli', ['prebuild', '--platform', 'android', '--no-install'], appDirectory);
}

/**
 * Exports the app to its `dist` directory and returns the sources of its bundle. Compiling it to
 * bytecode, where the host can, finds syntax that Hermes rejects.
 */
export function exportBundle(appDirectory: string): string[] {
  const bytecodeArgs = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runExpo(
    'cli',
    ['export', '--platform', 'android', '--source-maps', ...bytecodeArgs],
    appDirectory,
  );
  const bundleDirectory = path.join(appDirectory, 'dist/_expo/static/js/android');
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => sourceMapSchema.parse(JSON.parse(sourceMap)).sources);
}

/** Returns what Gradle would link, from the two commands that it runs. */
export function resolveLinkedModules(appDirectory: string) {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(runExpo('autolinking', [command, '--platform', 'android', '--json'], appDirectory));
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve'));
  const { dependencies } = reactNativeConfigSchema.parse(runAutolinking('react-native-config'));
  const projects = modules.flatMap((module) => module.projects);

  return {
    linkedDirectories: [
      ...projects.map(({ sourceDir }) => path.dirname(sourceDir)),
      ...Object.values(dependencies).map(({ root }) => root),
    ].map(getRepositoryPath),
    moduleClasses: projects
      .flatMap((project) => project.modules)
      .map(({ classifier }) => classifier),
  };
}
