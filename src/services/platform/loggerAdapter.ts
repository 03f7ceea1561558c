import type { Logger } from './logger';

type LogOutput = Record<'warn' | 'error', (...values: unknown[]) => void>;

/** `output` is the global `console`, which React Native writes to logcat. */
export function createLogger(output: LogOutput): Logger {
  return {
    logWarning: (...values) => output.warn(...values),
    logError: (...values) => output.error(...values),
  };
}
