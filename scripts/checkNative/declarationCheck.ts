import { difference } from 'd3-array';
import { parseKotlinApi, parseTypeScriptApi, type ModuleApi } from './moduleApi';
import { getKotlinCode, type SourceFile } from './sourceFiles';

/** `ktlint --format` removes the arrow of `Coroutine { ->`, which then matches two overloads. */
const AMBIGUOUS_COROUTINE = /\bCoroutine \{(?!\s*(->|\w+:))/;

function listMembers(api: ModuleApi): string[] {
  return Object.entries(api).flatMap(([kind, names]) => names.map((name) => `${kind} "${name}"`));
}

/** Verifies that a module's Kotlin and its TypeScript `declaration` expose the same names. */
export function checkDeclaration(declaration: SourceFile, androidFiles: SourceFile[]): string[] {
  const kotlinFiles = getKotlinCode(androidFiles);
  const defined = listMembers(parseKotlinApi(kotlinFiles.map(({ text }) => text).join('\n')));
  const declared = listMembers(parseTypeScriptApi(declaration.text));

  return [
    ...[...difference(declared, defined)].map(
      (member) => `${declaration.path} declares ${member}, which Kotlin does not define`,
    ),
    ...[...difference(defined, declared)].map(
      (member) => `${declaration.path} does not declare ${member}, which Kotlin defines`,
    ),
    ...kotlinFiles
      .filter(({ text }) => AMBIGUOUS_COROUTINE.test(text))
      .map(({ path }) => `${path} has a Coroutine without parameters; use SuspendBody<ReturnType>`),
  ];
}
