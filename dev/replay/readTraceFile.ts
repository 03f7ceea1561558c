import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { getErrorMessage } from '../runCommand';
import { parseTrace } from './parseTrace';
import type { Trace } from './trace';

const MAX_FILE_BYTES = 50_000_000;

/** npm runs scripts from the package root and records the caller's directory in INIT_CWD. */
function resolveFromCaller(filePath: string): string {
  return path.resolve(String(process.env.INIT_CWD ?? '.'), filePath);
}

export function readTraceFile(filePath: string): Trace {
  const absolutePath = resolveFromCaller(filePath);
  try {
    const { size } = statSync(absolutePath);
    if (size > MAX_FILE_BYTES) {
      throw new Error(`its size (${size} bytes) exceeds ${MAX_FILE_BYTES} bytes`);
    }
    return parseTrace(readFileSync(absolutePath, 'utf8'));
  } catch (cause) {
    throw new Error(`${filePath}: ${getErrorMessage(cause)}`, { cause });
  }
}

/** Reads every CSV file in `directory`. */
export function readTraceDirectory(directory: string): { fileName: string; trace: Trace }[] {
  const fileNames = readdirSync(resolveFromCaller(directory)).filter((name) =>
    /\.csv$/i.test(name),
  );
  if (fileNames.length === 0) throw new Error(`directory (${directory}) has no CSV file`);
  return fileNames.map((fileName) => ({
    fileName,
    trace: readTraceFile(path.join(directory, fileName)),
  }));
}
