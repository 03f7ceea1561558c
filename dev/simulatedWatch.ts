import type { WatchPermissions } from '~/domain/status';
import { MS_PER_SEC } from '~/domain/time';
import type { DeviceLink } from '~/services/sync/pushChannel';
import { createWatchRuntime } from '~watch/state/createWatchRuntime';
import { createFakeAlertOutput } from './alert-output-fake';
import type { TimeZone } from './clock-fake';
import { createFakeDisplay } from './display-fake';
import { createFakeForegroundService } from './foreground-service-fake';
import { createFakeNotifications } from './notifications-fake';
import { createFakePermissions } from './permissions-fake';
import { createFakePlatform } from './platform-fake';
import { createFakeRemoteLauncher } from './remote-launcher-fake';
import { createFakeSensors } from './sensors-fake';
import { createFakeSurfaces } from './surfaces-fake';
import type { Timeline } from './timeline';

/** Runs the real watch runtime on fake services, as a fresh install with the screen off. */
export function createSimulatedWatch(timeline: Timeline, link: DeviceLink, timeZone?: TimeZone) {
  const display = createFakeDisplay();
  const services = {
    ...createFakePlatform(timeline, timeZone),
    link,
    display,
    foregroundService: createFakeForegroundService(display),
    sensors: createFakeSensors(timeline),
    permissions: createFakePermissions(),
    alertOutput: createFakeAlertOutput(),
    notifications: createFakeNotifications(),
    surfaces: createFakeSurfaces(),
    remoteLauncher: createFakeRemoteLauncher(link),
  };

  function killProcess(): void {
    watch.runtime.dispose();
    services.foregroundService.stopService();
    services.sensors.stopHeartRate();
    services.alertOutput.stopOutput();
    services.scheduler.setDeadline(null);
  }

  const watch = {
    timeline,
    services,
    runtime: createWatchRuntime(services),
    getState: () => watch.runtime.store.getState(),
    getPhase: () => watch.getState().monitor.phase,
    /** Holds the rate at `bpm` from this instant, and advances the timeline by `durationSec`. */
    simulateHeartRate: ({ bpm, durationSec }: { bpm: number; durationSec: number }) => {
      services.sensors.setWrist({ bpm });
      services.sensors.reportHeartRate();
      timeline.advanceBy(durationSec * MS_PER_SEC);
    },
    /** Changes permissions as the system settings do, and returns to the previous screen. */
    setPermissions: (changes: Partial<WatchPermissions>) => {
      services.permissions.setStatuses(changes);
      display.setScreenState(display.getScreenState());
    },
    killProcess,
    /** Replaces `runtime` with a new one on the same storage. */
    restartApp: () => {
      killProcess();
      watch.runtime = createWatchRuntime(services);
    },
    rebootDevice: () => {
      killProcess();
      services.clock.resetMonotonicClock();
      watch.runtime = createWatchRuntime(services);
    },
  };
  return watch;
}

export type SimulatedWatch = ReturnType<typeof createSimulatedWatch>;
