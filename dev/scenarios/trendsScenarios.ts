import { MS_PER_DAY } from '~/domain/time';
import { playSampleDays } from '../sampleDays';
import type { Simulation } from '../simulation';
import type { Scenario } from './scenario';

function monitorDays({ watch, timeline }: Simulation, dayCount: number): void {
  playSampleDays(watch, timeline.getTs() + dayCount * MS_PER_DAY);
}

function skipDays({ watch, timeline }: Simulation, dayCount: number): void {
  watch.runtime.stopMonitoring();
  timeline.advanceBy(dayCount * MS_PER_DAY);
}

export const trendsScenarios: Scenario[] = [
  { name: 'trends-empty', surface: 'phone', presses: ['Trends'] },
  {
    name: 'trends-one-episode',
    surface: 'phone',
    isFullLength: true,
    setUp: ({ watch }) => {
      watch.runtime.startMonitoring();
      watch.simulateHeartRate({ bpm: 118, durationSec: 90 });
      watch.simulateHeartRate({ bpm: 106, durationSec: 75 });
      watch.simulateHeartRate({ bpm: 84, durationSec: 120 });
    },
    presses: ['Trends', '2 weeks'],
  },
  {
    name: 'trends-gaps',
    surface: 'phone',
    sampleDayCount: 5,
    isFullLength: true,
    setUp: (simulation) => {
      skipDays(simulation, 4);
      simulation.phone.runtime.updateSettings({ dailyBudgetMin: 20 });
      monitorDays(simulation, 5);
    },
    presses: ['Trends', '2 weeks'],
  },
  {
    name: 'trends-30-days',
    surface: 'phone',
    sampleDayCount: 45,
    isFullLength: true,
    presses: ['Trends'],
  },
  {
    name: 'trends-90-days',
    surface: 'phone',
    sampleDayCount: 90,
    isFullLength: true,
    presses: ['Trends', '90 days'],
  },
];
