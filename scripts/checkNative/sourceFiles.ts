import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export interface SourceFile {
  /** Relative to the repository, with forward slashes. */
  path: string;
  /** Empty for a binary file. */
  text: string;
}

export function getRepositoryPath(filePath: string): string {
  return path.relative('.', filePath).replaceAll(path.sep, '/');
}

export function readSourceFile(filePath: string): SourceFile {
  const isText = /\.(kt|ts|xml)$/.test(filePath);
  return { path: filePath, text: isText ? readFileSync(filePath, 'utf8') : '' };
}

/** Reads the source sets of an Android project that are part of a release build. */
export function readAndroidSources(projectDirectory: string): SourceFile[] {
  const sourceDirectory = path.join(projectDirectory, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .map((entry) => getRepositoryPath(path.join(sourceDirectory, entry)))
    .filter((filePath) => /\/src\/(main|release)\//.test(filePath) && statSync(filePath).isFile())
    .map(readSourceFile);
}

export function filterBySuffix(files: SourceFile[], suffix: string): SourceFile[] {
  return files.filter((file) => file.path.endsWith(suffix));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

/** Returns the Kotlin files among `files`, without their comments. */
export function getKotlinCode(files: SourceFile[]): SourceFile[] {
  const stringOrComment = /("(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[\s\S]*?\*\//g;
  return filterBySuffix(files, '.kt').map((file) => ({
    ...file,
    text: file.text.replace(stringOrComment, '$1'),
  }));
}
