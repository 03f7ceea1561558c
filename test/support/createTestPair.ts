import type { Settings } from '~/domain/settings';
import { completeFirstRun, createSimulation } from '../../dev/simulation';
import { DEFAULT_START_TIME, startTestWatch, type TestOptions } from './createTestWatch';

/** Creates both devices as fresh installs. */
export function createFreshPair({ startTime = DEFAULT_START_TIME, timeZone }: TestOptions = {}) {
  return createSimulation(Date.parse(startTime), timeZone);
}

/** Creates both devices after first run, with `settings` synced and the watch started by `startTestWatch`. */
export function createTestPair(settings: Partial<Settings> = {}, options: TestOptions = {}) {
  const simulation = createFreshPair(options);
  completeFirstRun(simulation, settings);
  startTestWatch(simulation.watch, options);
  simulation.timeline.advanceBy(1000);
  return simulation;
}
