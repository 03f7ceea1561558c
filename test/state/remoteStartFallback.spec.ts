import type { Simulation } from '../../dev/simulation';
import { createTestPair } from '../support/createTestPair';

function createStoppedPair({ isBackgroundStartAllowed = false } = {}) {
  const pair = createTestPair({}, { isScreenOn: false, isRunning: false });
  pair.watch.services.foregroundService.setBackgroundStartAllowed(isBackgroundStartAllowed);
  return pair;
}

function setRunningOnPhone({ phone, timeline }: Simulation, running: boolean) {
  phone.runtime.setRunning(running);
  timeline.advanceBy(1000);
}

function getOpenedScreens({ phone }: Simulation) {
  return phone.services.remoteLauncher.openedScreens;
}

it('opens the watch app when a start from the phone is blocked', () => {
  const pair = createStoppedPair();

  setRunningOnPhone(pair, true);

  expect(getOpenedScreens(pair)).toEqual(['live']);
});

it('opens it only once while the start stays blocked', () => {
  const pair = createStoppedPair();
  setRunningOnPhone(pair, true);

  pair.phone.runtime.updateSettings({ limitBpm: 95 });
  pair.timeline.advanceBy(60_000);

  expect(getOpenedScreens(pair)).toEqual(['live']);
});

it('opens it again for a second start', () => {
  const pair = createStoppedPair();
  setRunningOnPhone(pair, true);
  setRunningOnPhone(pair, false);

  setRunningOnPhone(pair, true);

  expect(getOpenedScreens(pair)).toEqual(['live', 'live']);
});

it('opens it for a start that was still pending when the phone app restarted', () => {
  const pair = createStoppedPair();
  pair.link.setStatus('outOfRange');
  setRunningOnPhone(pair, true);
  pair.phone.restartApp();

  pair.link.setStatus('connected');
  pair.timeline.advanceBy(1000);

  expect(getOpenedScreens(pair)).toEqual(['live']);
});

it('opens nothing when the start succeeds', () => {
  const pair = createStoppedPair({ isBackgroundStartAllowed: true });

  setRunningOnPhone(pair, true);

  expect(getOpenedScreens(pair)).toEqual([]);
});

it('opens nothing when a later restart on the watch is blocked', () => {
  const pair = createStoppedPair({ isBackgroundStartAllowed: true });
  setRunningOnPhone(pair, true);
  pair.watch.services.foregroundService.setBackgroundStartAllowed(false);

  pair.watch.restartApp();
  pair.timeline.advanceBy(1000);

  expect(getOpenedScreens(pair)).toEqual([]);
});
