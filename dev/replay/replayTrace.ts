import type { DayLog } from '~/domain/dayLog';
import type { Settings } from '~/domain/settings';
import { MS_PER_SEC } from '~/domain/time';
import type { TimeZone } from '../clock-fake';
import { createSimulation } from '../simulation';
import { playTrace } from './playTrace';
import type { Trace } from './trace';

export interface ReplayResult {
  days: (DayLog & { readingCount: number })[];
  sensorOnSec: number;
  sensorStartCount: number;
}

export interface ReplayOptions {
  settings: Partial<Settings>;
  timeZone?: TimeZone;
  warmUpMs?: number;
}

/** Presses Start at the first row, wears the watch through `trace`, and returns the phone's log. */
export function replayTrace(
  trace: Trace,
  { settings, timeZone, warmUpMs }: ReplayOptions,
): ReplayResult {
  const { timeline, link, watch, phone } = createSimulation(trace[0].ts, timeZone);
  const { sensors } = watch.services;
  if (warmUpMs !== undefined) sensors.setWrist({ warmUpMs });
  watch.runtime.updateSettings(settings);
  watch.runtime.startMonitoring();
  playTrace(timeline, sensors, trace);

  // A reconnection brings the totals up to the last row and sends whatever the phone lacks.
  link.setStatus('outOfRange');
  link.setStatus('connected');
  timeline.advanceBy(0);

  const { log } = phone.runtime;
  return {
    days: log.listDates().map((date) => ({
      ...log.loadDay(date),
      readingCount: [...log.iterateReadings(date)].flat().length,
    })),
    sensorOnSec: sensors.getOnDurationMs() / MS_PER_SEC,
    sensorStartCount: sensors.getStartCount(),
  };
}
