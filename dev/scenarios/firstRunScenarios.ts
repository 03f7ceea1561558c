import { MS_PER_SEC } from '~/domain/time';
import type { ConnectionStatus } from '~/services/sync/pushChannel';
import type { Simulation } from '../simulation';
import type { Scenario } from './scenario';

const TO_WATCH_CHECK = ['I understand'];
const TO_PERMISSIONS = [...TO_WATCH_CHECK, 'Continue'];
const TO_PERMISSIONS_WITHOUT_WATCH = [...TO_WATCH_CHECK, 'Set up my watch later'];

function createLinkSetUp(status: ConnectionStatus) {
  return ({ link, timeline }: Simulation) => {
    link.setStatus(status);
    timeline.advanceBy(MS_PER_SEC);
  };
}

function denyPermissions({ watch, timeline }: Simulation): void {
  watch.setPermissions({ heartRate: 'denied', backgroundHeartRate: 'blocked' });
  timeline.advanceBy(MS_PER_SEC);
}

export const firstRunScenarios = [
  { name: 'first-run-disclaimer' },
  { name: 'first-run-watch-checking', setUp: createLinkSetUp('checking'), presses: TO_WATCH_CHECK },
  { name: 'first-run-watch-connected', presses: TO_WATCH_CHECK },
  { name: 'first-run-watch-none', setUp: createLinkSetUp('noWatch'), presses: TO_WATCH_CHECK },
  {
    name: 'first-run-watch-out-of-range',
    setUp: createLinkSetUp('outOfRange'),
    presses: TO_WATCH_CHECK,
  },
  {
    name: 'first-run-watch-app-missing',
    setUp: createLinkSetUp('appMissing'),
    presses: [...TO_WATCH_CHECK, 'Install on watch'],
  },
  {
    name: 'first-run-permissions-granted',
    setUp: createLinkSetUp('connected'),
    presses: TO_PERMISSIONS,
  },
  { name: 'first-run-permissions-denied', setUp: denyPermissions, presses: TO_PERMISSIONS },
  {
    name: 'first-run-permissions-unreachable',
    setUp: (simulation: Simulation) => {
      denyPermissions(simulation);
      simulation.link.setStatus('outOfRange');
    },
    presses: [...TO_PERMISSIONS_WITHOUT_WATCH, 'Allow on watch: Heart rate'],
  },
  {
    name: 'first-run-permissions-unknown',
    setUp: createLinkSetUp('noWatch'),
    presses: TO_PERMISSIONS_WITHOUT_WATCH,
  },
  { name: 'first-run-limit', presses: [...TO_PERMISSIONS, 'Continue'] },
].map((scenario): Scenario => ({
  surface: 'phone',
  isFreshInstall: true,
  isFullLength: true,
  ...scenario,
}));
