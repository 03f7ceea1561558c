import { MS_PER_HOUR, MS_PER_SEC } from '~/domain/time';
import type { Simulation } from '../simulation';
import { PACING_SETTINGS } from './pacingSettings';
import type { Scenario } from './scenario';

function monitorHeartRate(
  { watch, phone, timeline }: Simulation,
  bpm: number,
  durationSec: number,
): void {
  phone.runtime.setRunning(true);
  timeline.advanceBy(MS_PER_SEC);
  watch.simulateHeartRate({ bpm, durationSec });
}

export const widgetScenarios: Scenario[] = [
  { name: 'widget-no-data', surface: 'widget', isFreshInstall: true },
  {
    name: 'widget-current',
    surface: 'widget',
    setUp: (simulation) => monitorHeartRate(simulation, 82, 30),
  },
  {
    name: 'widget-nudging',
    surface: 'widget',
    setUp: (simulation) => monitorHeartRate(simulation, 108, 30),
  },
  {
    name: 'widget-alarm',
    surface: 'widget',
    setUp: (simulation) => monitorHeartRate(simulation, 117, 200),
  },
  {
    name: 'widget-snoozed',
    surface: 'widget',
    setUp: (simulation) => {
      monitorHeartRate(simulation, 104, 30);
      simulation.watch.runtime.snoozeAlert();
      simulation.timeline.advanceBy(MS_PER_SEC);
    },
  },
  {
    name: 'widget-quiet',
    surface: 'widget',
    settings: PACING_SETTINGS.mute,
    setUp: (simulation) => {
      simulation.phone.services.localeSource.uses24HourClock = () => false;
      monitorHeartRate(simulation, 82, 30);
    },
  },
  {
    name: 'widget-quiet-no-reading',
    surface: 'widget',
    settings: PACING_SETTINGS.mute,
    setUp: (simulation) => {
      monitorHeartRate(simulation, 82, 30);
      simulation.watch.services.sensors.setWrist({ isWorn: false });
      simulation.timeline.advanceBy(MS_PER_SEC);
    },
  },
  {
    name: 'widget-stale',
    surface: 'widget',
    setUp: (simulation) => {
      monitorHeartRate(simulation, 82, 30);
      simulation.link.setStatus('outOfRange');
      simulation.timeline.advanceBy(MS_PER_HOUR);
    },
  },
  {
    name: 'widget-off',
    surface: 'widget',
    setUp: (simulation) => {
      monitorHeartRate(simulation, 82, 30);
      simulation.phone.runtime.setRunning(false);
      simulation.timeline.advanceBy(MS_PER_SEC);
    },
  },
];
