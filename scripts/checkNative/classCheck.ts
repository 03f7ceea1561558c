import { filterBySuffix, getKotlinCode, listCaptures, type SourceFile } from './sourceFiles';
import { flattenElements, parseTopLevelElements } from './xml';

const APPLICATION_ID = 'app.lento.pacing';

const COMPONENT_TAGS = ['application', 'activity', 'service', 'receiver', 'provider'];

/** An unindented declaration, with any modifiers, type parameters and receiver before its name. */
const TOP_LEVEL_DECLARATION =
  /^(?:\w+ )*(?:class|object|interface|typealias|fun|val|var) (?:<.*?> )?(?:[\w<>?]+\.)*(\w+)/gm;

function listDeclarations({ text }: SourceFile): string[] {
  return listCaptures(text, /^package ([\w.]+)/gm).flatMap((packageName) =>
    // Gradle generates `R` and `BuildConfig`.
    ['R', 'BuildConfig', ...listCaptures(text, TOP_LEVEL_DECLARATION)].map(
      (name) => `${packageName}.${name}`,
    ),
  );
}

/** Returns the package against which the manifest at `manifestPath` resolves a name like `.Foo`. */
function getNamespace(manifestPath: string): string {
  const [moduleName] = listCaptures(manifestPath, /modules\/([^/]+)\//g);
  return moduleName ? `app.lento.${moduleName.replaceAll('-', '')}` : APPLICATION_ID;
}

async function listManifestClasses(manifest: SourceFile): Promise<string[]> {
  return flattenElements(await parseTopLevelElements([manifest]))
    .filter(({ attributes }) => attributes['tools:node'] !== 'remove')
    .flatMap(({ tag, attributes }) => {
      const key = COMPONENT_TAGS.includes(tag) ? 'android:name' : 'android:targetActivity';
      return attributes[key] ?? [];
    })
    .map((name) => (name.startsWith('.') ? getNamespace(manifest.path) + name : name));
}

/** Returns the imports of our own code, and the class literals that rely on the file's package. */
function listKotlinClasses({ text }: SourceFile): string[] {
  const [packageName = ''] = listCaptures(text, /^package ([\w.]+)/gm);
  const importedNames = listCaptures(text, /^import .*\b(\w+)$/gm);
  return [
    ...listCaptures(text, /^import (app\.lento\.\w+\.\w+)/gm),
    ...listCaptures(text, /(?<![\w.])([A-Z]\w*)::class/g)
      .filter((name) => !importedNames.includes(name))
      .map((name) => `${packageName}.${name}`),
  ];
}

/** Verifies that `files` declare each class that they or autolinking (`moduleClasses`) name. */
export async function checkClasses(
  files: SourceFile[],
  moduleClasses: string[],
): Promise<string[]> {
  const kotlinFiles = getKotlinCode(files);
  const declarations = new Set(kotlinFiles.flatMap(listDeclarations));

  function findUndeclared(source: string, names: string[]): string[] {
    return names
      .filter((name) => !declarations.has(name))
      .map((name) => `${source} names ${name}, which no Kotlin file of the app declares`);
  }

  const manifestProblems = await Promise.all(
    filterBySuffix(files, 'AndroidManifest.xml').map(async (manifest) =>
      findUndeclared(manifest.path, await listManifestClasses(manifest)),
    ),
  );
  return [
    ...manifestProblems.flat(),
    ...kotlinFiles.flatMap((file) => findUndeclared(file.path, listKotlinClasses(file))),
    ...findUndeclared('expo-module.config.json', moduleClasses),
  ];
}
