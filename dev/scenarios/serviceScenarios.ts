import { SEC_PER_MIN } from '~/domain/time';
import type { TipOutcome } from '../../test/tip-fake';
import type { HealthOutcome } from '../health-fake';
import type { Scenario } from './scenario';

/** The user turns the toggle on, and the request ends with `outcome`. */
function createRequestScenario(
  name: string,
  outcome: HealthOutcome,
  scrollToText: string,
): Scenario {
  return {
    surface: 'phone',
    scrollToText,
    name: `service-health-${name}`,
    setUp: ({ phone }) => phone.services.healthStore.setOutcome(outcome),
    presses: ['Settings', 'Save to Health Connect'],
  };
}

/** The toggle is on, and the first write ends with `outcome`. */
function createWriteScenario(name: string, outcome: HealthOutcome, scrollToText: string): Scenario {
  return {
    surface: 'phone',
    scrollToText,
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

function createPurchaseScenario(name: string, outcome: TipOutcome, scrollToText: string): Scenario {
  return {
    surface: 'phone',
    scrollToText,
    name: `service-tips-${name}`,
    setUp: ({ phone }) => phone.services.tipBilling.setOutcome(outcome),
    presses: ['Settings', 'Medium tip, £4.99'],
  };
}

function createListingScenario(
  name: string,
  scrollToText: string,
  setUp?: Scenario['setUp'],
): Scenario {
  return {
    surface: 'phone',
    scrollToText,
    name: `service-tips-${name}`,
    setUp,
    presses: ['Settings'],
  };
}

export const serviceScenarios: Scenario[] = [
  createRequestScenario('on', 'grant', 'Save to Health Connect'),
  createRequestScenario('refused', 'refuse', 'Permission wasn’t given'),
  createRequestScenario('unavailable', 'unavailable', 'Health Connect isn’t available'),
  createRequestScenario('update-required', 'updateRequired', 'Get Health Connect'),
  createWriteScenario('saved', 'grant', 'Save to Health Connect'),
  createWriteScenario('revoked', 'refuse', 'Open Health Connect'),
  createWriteScenario('write-failing', 'fail', 'Some readings aren’t saved yet'),
  createListingScenario('choices', '£4.99'),
  createListingScenario('loading', 'Loading tips from Google Play', ({ phone }) => {
    phone.services.tipBilling.listTips = () => new Promise(() => undefined);
  }),
  createListingScenario('unavailable', 'Try again', ({ phone }) =>
    phone.services.tipBilling.setOutcome('unavailable'),
  ),
  createPurchaseScenario('pending', 'pending', 'Your tip is pending'),
  createPurchaseScenario('thanked', 'success', 'Thank you'),
  createPurchaseScenario('failed', 'error', 'The tip didn’t go through'),
];
