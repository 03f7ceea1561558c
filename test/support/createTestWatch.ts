import type { Settings } from '~/domain/settings';
import type { TimeZone } from '../../dev/clock-fake';
import { createFakeLink } from '../../dev/push-fake';
import { createSimulatedWatch, type SimulatedWatch } from '../../dev/simulatedWatch';
import { createTimeline } from '../../dev/timeline';

export interface TestOptions {
  /** ISO 8601. */
  startTime?: string;
  timeZone?: TimeZone;
  /** With the screen on, sampling is continuous. */
  isScreenOn?: boolean;
  isRunning?: boolean;
}

export const DEFAULT_START_TIME = '2027-01-09T10:00:00Z';

/** Turns the screen on and starts monitoring, and waits 5 s for the first reading of 72 bpm. */
export function startTestWatch(
  watch: SimulatedWatch,
  { isScreenOn = true, isRunning = true }: TestOptions,
) {
  if (isScreenOn) watch.services.display.setScreenState('on');
  if (!isRunning) return;
  watch.runtime.startMonitoring();
  watch.simulateHeartRate({ bpm: 72, durationSec: 5 });
}

/** Creates a watch without a phone, set up with `settings` and started by `startTestWatch`. */
export function createTestWatch(settings: Partial<Settings> = {}, options: TestOptions = {}) {
  const timeline = createTimeline(Date.parse(options.startTime ?? DEFAULT_START_TIME));
  const link = createFakeLink(timeline);
  link.setStatus('outOfRange');
  const watch = createSimulatedWatch(timeline, link.watchEnd, options.timeZone);
  watch.runtime.updateSettings({ disclaimerAcceptedAt: timeline.getTs(), ...settings });
  startTestWatch(watch, options);
  return watch;
}

export function listEventTypes(watch: SimulatedWatch) {
  return watch.getState().events.map((event) => event.type);
}
