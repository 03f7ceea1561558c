import type { Settings } from '~/domain/settings';
import { MS_PER_DAY } from '~/domain/time';
import { playSampleDays } from '../sampleDays';
import { completeFirstRun, createSimulation, type Simulation } from '../simulation';

const SCENARIO_DATE = '2027-01-09';
const SCENARIO_TS = Date.parse(`${SCENARIO_DATE}T19:40:00Z`);

export type ScenarioSurface = 'phone' | 'watch' | 'tile' | 'complication' | 'widget';

/** One state of one surface, reached by driving the real runtimes. `/?scenario=NAME` shows it. */
export interface Scenario {
  /** Unique and kebab-case, starting with its area: `today-nudging`. */
  name: string;
  surface: ScenarioSurface;
  /** Leaves both devices before first run. */
  isFreshInstall?: boolean;
  /** The settings made at first run. */
  settings?: Partial<Settings>;
  /** The number of synthetic days, today included, that the watch has monitored. It is left running. */
  sampleDayCount?: number;
  /** Runs at 19:40 UTC on 2027-01-09, before rendering. Only a `watch` scenario has the screen on. */
  setUp?: (simulation: Simulation) => void | Promise<void>;
  /** The watch page to turn to before the presses. */
  watchPageIndex?: number;
  /** The accessible names of the controls to press after rendering, in order. */
  presses?: string[];
  /** Text to scroll into view after the presses. */
  scrollToText?: string;
  /** Makes the phone as tall as its scrolling content. */
  isFullLength?: boolean;
  /** Withholds the fonts, so that the splash stays. */
  areFontsPending?: boolean;
  /** Part of the message of an error that the scenario causes on purpose. */
  expectedError?: string;
}

export async function createScenarioSimulation(scenario: Scenario): Promise<Simulation> {
  const { surface, isFreshInstall, settings, sampleDayCount, setUp } = scenario;
  const startTs = sampleDayCount
    ? Date.parse(SCENARIO_DATE) - (sampleDayCount - 1) * MS_PER_DAY
    : SCENARIO_TS;
  const simulation = createSimulation(startTs);

  if (!isFreshInstall) completeFirstRun(simulation, settings);
  if (sampleDayCount) playSampleDays(simulation.watch, SCENARIO_TS);
  if (surface === 'watch') simulation.watch.services.display.setScreenState('on');
  await setUp?.(simulation);
  return simulation;
}
