import { SEC_PER_MIN } from '~/domain/time';
import type { TipOutcome } from '../../test/tip-fake';
import type { HealthOutcome } from '../health-fake';
import type { Scenario } from './scenario';

type Steps = Pick<Scenario, 'setUp' | 'presses'>;

/** The user turns the toggle on, and the request ends with `outcome`. */
function createRequestSteps(outcome: HealthOutcome): Steps {
  return {
    setUp: ({ phone }) => phone.services.healthStore.setOutcome(outcome),
    presses: ['Settings', 'Save to Health Connect'],
  };
}

/** The toggle is on, and the first write ends with `outcome`. */
function createWriteSteps(outcome: HealthOutcome): Steps {
  return {
    async setUp({ phone, watch }) {
      await phone.runtime.healthSync.enableSync();
      phone.services.healthStore.setOutcome(outcome);
      watch.services.display.setScreenState('on');
      watch.runtime.startMonitoring();
      watch.simulateHeartRate({ bpm: 72, durationSec: 20 * SEC_PER_MIN });
      await phone.runtime.healthSync.flushReadings();
    },
  };
}

function createPurchaseSteps(outcome: TipOutcome): Steps {
  return {
    setUp: ({ phone }) => phone.services.tipBilling.setOutcome(outcome),
    presses: ['Settings', 'Medium tip, £4.99'],
  };
}

function createScenario(name: string, scrollToText: string, steps: Steps = {}): Scenario {
  return {
    name: `service-${name}`,
    surface: 'phone',
    scrollToText,
    presses: ['Settings'],
    ...steps,
  };
}

export const serviceScenarios: Scenario[] = [
  createScenario('health-on', 'Save to Health Connect', createRequestSteps('grant')),
  createScenario('health-refused', 'Permission wasn’t given', createRequestSteps('refuse')),
  createScenario('health-unavailable', 'isn’t available', createRequestSteps('unavailable')),
  createScenario('health-update-required', 'isn’t ready', createRequestSteps('updateRequired')),
  createScenario('health-saved', 'Save to Health Connect', createWriteSteps('grant')),
  createScenario('health-revoked', 'Open Health Connect', createWriteSteps('refuse')),
  createScenario('health-write-failing', 'aren’t saved yet', createWriteSteps('fail')),
  createScenario('tips-choices', '£4.99'),
  createScenario('tips-loading', 'Loading tips', {
    setUp: ({ phone }) => {
      phone.services.tipBilling.listTips = () => new Promise(() => undefined);
    },
  }),
  createScenario('tips-unavailable', 'Try again', {
    setUp: ({ phone }) => phone.services.tipBilling.setOutcome('unavailable'),
  }),
  createScenario('tips-pending', 'Your tip is pending', createPurchaseSteps('pending')),
  createScenario('tips-purchased', 'Thank you', createPurchaseSteps('success')),
  createScenario('tips-failed', 'The tip didn’t go through', createPurchaseSteps('error')),
];
