import path from 'node:path';
import { checkAutolinking } from './autolinkingCheck';
import { checkBundle } from './bundleCheck';
import { checkClasses } from './classCheck';
import { checkDeclaration } from './declarationCheck';
import { exportBundle, prebuildApp, resolveLinkedModules } from './expoCommands';
import { checkManifests } from './manifestCheck';
import { checkResources } from './resourceCheck';
import { filterBySuffix, readAndroidSources, readSourceFile, type SourceFile } from './sourceFiles';
import { parseTopLevelElements } from './xml';

/** Expo's template names these resources of AppCompat. */
const LIBRARY_RESOURCES = [
  'dimen/abc_edit_text_inset_bottom_material',
  'dimen/abc_edit_text_inset_horizontal_material',
  'dimen/abc_edit_text_inset_top_material',
  'drawable/abc_textfield_activated_mtrl_alpha',
  'drawable/abc_textfield_default_mtrl_alpha',
];

export interface AppDefinition {
  name: 'phone' | 'watch';
  directory: string;
  moduleDirectories: string[];
  /** The npm packages that only the other app depends on. */
  foreignPackages: string[];
}

function parseManifests(files: SourceFile[]) {
  return parseTopLevelElements(filterBySuffix(files, 'AndroidManifest.xml'));
}

/** Prebuilds and exports `app`, and returns the problems that each check finds. */
export async function checkApp(app: AppDefinition): Promise<Record<string, string[]>> {
  const { directory, moduleDirectories, foreignPackages } = app;
  prebuildApp(directory);
  const bundleSources = exportBundle(directory);
  const { linkedDirectories, moduleClasses } = resolveLinkedModules(directory);

  const appFiles = readAndroidSources(path.join(directory, 'android/app'));
  const modules = moduleDirectories.map((moduleDirectory) => ({
    declaration: readSourceFile(`${moduleDirectory}/index.ts`),
    files: readAndroidSources(`${moduleDirectory}/android`),
  }));
  const moduleFiles = modules.flatMap(({ files }) => files);
  const expectedManifests = ['shared', app.name].map((name) =>
    readSourceFile(path.join(__dirname, 'expectedManifests', `${name}.xml`)),
  );
  const resourceProblems = await Promise.all([
    checkResources(appFiles, LIBRARY_RESOURCES),
    ...modules.map(({ files }) => checkResources(files)),
  ]);

  return {
    manifests: checkManifests({
      expected: await parseTopLevelElements(expectedManifests),
      app: await parseManifests(appFiles),
      modules: await parseManifests(moduleFiles),
    }),
    classes: await checkClasses(
      [...appFiles, ...moduleFiles],
      moduleClasses.filter((name) => !name.startsWith('expo.')),
    ),
    resources: resourceProblems.flat(),
    autolinking: checkAutolinking({
      linkedDirectories,
      expectedModuleDirectories: moduleDirectories,
      foreignPackages,
    }),
    declarations: modules.flatMap(({ declaration, files }) => checkDeclaration(declaration, files)),
    bundle: checkBundle(bundleSources, path.posix.join(directory, 'index.ts')),
  };
}
