import { SEC_PER_MIN } from '~/domain/time';
import type { TipOutcome } from '../../test/tip-fake';
import type { HealthOutcome } from '../health-fake';
import type { Scenario } from './scenario';

const HEALTH_SECTION = { surface: 'phone', scrollToText: 'Health data' } as const;
const SUPPORT_SECTION = { surface: 'phone', scrollToText: 'Support development' } as const;

/** The user turns the toggle on, and the request ends with `outcome`. */
function createRequestScenario(name: string, outcome: HealthOutcome): Scenario {
  return {
    ...HEALTH_SECTION,
    name: `service-health-${name}`,
    setUp: ({ phone }) => phone.services.healthStore.setOutcome(outcome),
    presses: ['Settings', 'Save to Health Connect'],
  };
}

/** The toggle is on, and the first write ends with `outcome`. */
function createWriteScenario(name: string, outcome: HealthOutcome): Scenario {
  return {
    ...HEALTH_SECTION,
    name: `service-health-${name}`,
    async setUp({ phone, watch }) {
      await phone.runtime.healthSync.enableSync();
      phone.services.healthStore.setOutcome(outcome);
      watch.services.display.setScreenState('on');
      watch.runtime.startMonitoring();
      watch.simulateHeartRate({ bpm: 72, durationSec: 20 * SEC_PER_MIN });
      await phone.runtime.healthSync.flushReadings();
    },
    presses: ['Settings'],
  };
}

function createPurchaseScenario(name: string, outcome: TipOutcome): Scenario {
  return {
    ...SUPPORT_SECTION,
    name: `service-tips-${name}`,
    setUp: ({ phone }) => phone.services.tipBilling.setOutcome(outcome),
    presses: ['Settings', 'Medium tip, £4.99'],
  };
}

function createListingScenario(name: string, setUp?: Scenario['setUp']): Scenario {
  return { ...SUPPORT_SECTION, name: `service-tips-${name}`, setUp, presses: ['Settings'] };
}

export const serviceScenarios: Scenario[] = [
  createRequestScenario('on', 'grant'),
  createRequestScenario('refused', 'refuse'),
  createRequestScenario('unavailable', 'unavailable'),
  createRequestScenario('update-required', 'updateRequired'),
  createWriteScenario('saved', 'grant'),
  createWriteScenario('revoked', 'refuse'),
  createWriteScenario('write-failing', 'fail'),
  createListingScenario('choices'),
  createListingScenario('loading', ({ phone }) => {
    phone.services.tipBilling.listTips = () => new Promise(() => undefined);
  }),
  createListingScenario('unavailable', ({ phone }) =>
    phone.services.tipBilling.setOutcome('unavailable'),
  ),
  createPurchaseScenario('pending', 'pending'),
  createPurchaseScenario('thanked', 'success'),
  createPurchaseScenario('failed', 'error'),
];
