/** The device's diagnostic log. A message never contains a heart rate or other health data. */
export interface Logger {
  logWarning: (message: string, cause?: unknown) => void;
  logError: (message: string, cause?: unknown) => void;
}
