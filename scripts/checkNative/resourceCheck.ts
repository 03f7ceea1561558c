import { filterBySuffix, getKotlinCode, listCaptures, type SourceFile } from './sourceFiles';
import { parseTopLevelElements } from './xml';

/** Returns each resource that `file` defines, as `type/name`. */
async function listDefinitions(file: SourceFile): Promise<string[]> {
  const [, type, fileName] = /\/res\/([a-z]+)[^/]*\/(\w+)\./.exec(file.path) ?? [];
  if (type === undefined || fileName === undefined) return [];
  if (type !== 'values') {
    return [`${type}/${fileName}`, ...listCaptures(file.text, /@\+(id\/\w+)/g)];
  }

  const elements = await parseTopLevelElements([file]);
  return elements.map(({ tag, attributes }) => {
    const valueType = tag.endsWith('-array') ? 'array' : (attributes.type ?? tag);
    return `${valueType}/${attributes.name ?? ''}`;
  });
}

/** Kotlin spells the resource `style/Theme.App` as `R.style.Theme_App`. */
function normalizeName(resource: string): string {
  return resource.replaceAll('.', '_');
}

/**
 * Verifies that the `files` of one Android project define each resource that they name. A module's
 * `R` class holds only its own resources. Android's resources and `libraryResources` are exempt.
 */
export async function checkResources(
  files: SourceFile[],
  libraryResources: string[] = [],
): Promise<string[]> {
  const definitions = (await Promise.all(files.map(listDefinitions))).flat();
  const definedNames = new Set([...definitions, ...libraryResources].map(normalizeName));

  function findUndefined({ path }: SourceFile, resources: string[]): string[] {
    return resources
      .filter((resource) => !definedNames.has(normalizeName(resource)))
      .map((resource) => `${path} names @${resource}, which its project does not define`);
  }

  return [
    ...filterBySuffix(files, '.xml').flatMap((file) =>
      findUndefined(file, listCaptures(file.text, /@([a-z]+\/[\w.]+)/g)),
    ),
    ...getKotlinCode(files).flatMap((file) => {
      const fields = listCaptures(file.text, /(?<![\w.])R\.([a-z]+\.\w+)/g);
      return findUndefined(
        file,
        fields.map((field) => field.replace('.', '/')),
      );
    }),
  ];
}
