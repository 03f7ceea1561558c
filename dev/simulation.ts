import type { Settings } from '~/domain/settings';
import { MS_PER_SEC } from '~/domain/time';
import type { TimeZone } from './clock-fake';
import { createFakeLink } from './push-fake';
import { createSimulatedPhone } from './simulatedPhone';
import { createSimulatedWatch } from './simulatedWatch';
import { createTimeline } from './timeline';

/** Creates a watch and a phone, freshly installed and connected, on one timeline. */
export function createSimulation(startTs: number, timeZone?: TimeZone) {
  const timeline = createTimeline(startTs);
  const link = createFakeLink(timeline);
  const watch = createSimulatedWatch(timeline, link.watchEnd, timeZone);
  const phone = createSimulatedPhone(timeline, link.phoneEnd, timeZone);
  watch.services.remoteLauncher.onLaunch((screen) => phone.linkSource.openUrl(`lento://${screen}`));
  return { timeline, link, watch, phone };
}

export type Simulation = ReturnType<typeof createSimulation>;

/** Does on the phone what the first-run screens do, and lets one second pass for it to sync. */
export function completeFirstRun(
  { timeline, phone }: Simulation,
  settings: Partial<Settings> = {},
): void {
  phone.runtime.updateSettings({ disclaimerAcceptedAt: timeline.getTs(), ...settings });
  phone.runtime.completeFirstRun();
  timeline.advanceBy(MS_PER_SEC);
}
