import { MS_PER_HOUR } from '~/domain/time';
import type { SimulatedWatch } from '../simulatedWatch';
import { PACING_SETTINGS } from './pacingSettings';
import type { Scenario } from './scenario';

/** Spends 11 minutes of the budget, and then holds `bpm` for `durationSec`. */
function monitorHeartRate(watch: SimulatedWatch, bpm: number, durationSec: number): void {
  watch.runtime.startMonitoring();
  watch.simulateHeartRate({ bpm: 110, durationSec: 670 });
  watch.simulateHeartRate({ bpm: 94, durationSec: 10 });
  watch.simulateHeartRate({ bpm, durationSec });
}

const SET_UPS: Record<string, (watch: SimulatedWatch) => void> = {
  off: (watch) => {
    monitorHeartRate(watch, 82, 60);
    watch.runtime.stopMonitoring();
  },
  'no-data': (watch) => watch.runtime.startMonitoring(),
  current: (watch) => monitorHeartRate(watch, 82, 600),
  nudging: (watch) => monitorHeartRate(watch, 108, 30),
  alarm: (watch) => monitorHeartRate(watch, 117, 1200),
  snoozed: (watch) => {
    monitorHeartRate(watch, 104, 30);
    watch.runtime.snoozeAlert();
  },
  'no-reading': (watch) => {
    monitorHeartRate(watch, 82, 60);
    watch.services.sensors.setWrist({ isWorn: false });
  },
  quiet: (watch) => {
    monitorHeartRate(watch, 82, 600);
    watch.runtime.updateSettings(PACING_SETTINGS.mute);
  },
  'quiet-no-reading': (watch) => {
    monitorHeartRate(watch, 82, 60);
    watch.runtime.updateSettings(PACING_SETTINGS.mute);
    watch.services.sensors.setWrist({ isWorn: false });
  },
  blocked: (watch) => {
    monitorHeartRate(watch, 82, 60);
    watch.services.foregroundService.setStatus('blocked');
  },
  stale: (watch) => {
    monitorHeartRate(watch, 82, 60);
    watch.killProcess();
    watch.timeline.advanceBy(MS_PER_HOUR);
  },
};

export const surfaceScenarios = (['tile', 'complication'] as const).flatMap((surface) =>
  Object.entries(SET_UPS).map(([stateName, setUp]): Scenario => ({
    name: `${surface}-${stateName}`,
    surface,
    setUp: ({ watch }) => setUp(watch),
  })),
);
