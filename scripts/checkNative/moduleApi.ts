import ts from 'typescript';
import { listCaptures } from './sourceFiles';

/** The names that cross the boundary between a native module and JavaScript. */
export type ModuleApi = Record<'module' | 'function' | 'async function' | 'event', string[]>;

/** Reads the calls of Expo's module DSL, whose names may be string literals or constants. */
export function parseKotlinApi(code: string): ModuleApi {
  function resolveName(argument: string): string {
    const [constantValue] = listCaptures(code, new RegExp(`const val ${argument} = (".*")`, 'g'));
    return (constantValue ?? argument).replaceAll('"', '');
  }

  function listNames(dslFunction: string): string[] {
    return listCaptures(code, new RegExp(`(?<![\\w.])${dslFunction}(?:<[^(]*>)?\\(([^)]*)\\)`, 'g'))
      .flatMap((argumentList) => listCaptures(argumentList, /("[^"]*"|\w+)/g))
      .map(resolveName);
  }

  return {
    module: listNames('Name'),
    function: listNames('Function'),
    'async function': listNames('AsyncFunction'),
    event: listNames('Events'),
  };
}

function listEventNames(file: ts.SourceFile, eventsType: ts.TypeNode | undefined): string[] {
  const alias = file.statements
    .filter(ts.isTypeAliasDeclaration)
    .find(({ name }) => name.text === eventsType?.getText());
  const type = alias?.type ?? eventsType;
  if (!type || !ts.isTypeLiteralNode(type)) return [];
  return type.members.flatMap(({ name }) => name?.getText() ?? []);
}

/** Reads the class that extends `NativeModule<Events>` and the name that is passed to its loader. */
export function parseTypeScriptApi(source: string): ModuleApi {
  const file = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const moduleClass = file.statements.find(ts.isClassDeclaration);
  const methods = moduleClass?.members.filter(ts.isMethodDeclaration) ?? [];
  const isAsync = ({ type }: ts.MethodDeclaration) => type?.getText().startsWith('Promise<');
  const getName = ({ name }: ts.MethodDeclaration) => name.getText();

  return {
    module: listCaptures(source, /requireNativeModule(?:<\w+>)?\('(\w+)'\)/g),
    function: methods.filter((method) => !isAsync(method)).map(getName),
    'async function': methods.filter(isAsync).map(getName),
    event: listEventNames(file, moduleClass?.heritageClauses?.[0]?.types[0]?.typeArguments?.[0]),
  };
}
