import { MS_PER_SEC } from '~/domain/time';
import { presentMonitoringSwitch } from '~/features/today/monitoringSwitch';
import type { Simulation } from '../../../dev/simulation';
import { createTestPair } from '../../support/createTestPair';

function createStoppedPair() {
  return createTestPair({}, { isRunning: false, isScreenOn: false });
}

function presentSwitch({ phone: { runtime } }: Simulation) {
  return presentMonitoringSwitch(runtime.store.getState(), runtime.localizer);
}

describe('presentMonitoringSwitch', () => {
  it.each([
    { running: true, status: 'connected', note: 'Starting on your watch…' },
    { running: false, status: 'connected', note: 'Stopping on your watch…' },
    { running: true, status: 'outOfRange', note: 'Starts when your watch connects' },
    { running: false, status: 'outOfRange', note: 'Stops when your watch connects' },
  ] as const)('says "$note" until the watch confirms', ({ running, status, note }) => {
    const pair = createTestPair({}, { isRunning: !running });
    pair.link.setStatus(status);

    pair.phone.runtime.setRunning(running);

    expect(presentSwitch(pair)).toEqual({ isOn: running, isDisabled: false, note });
  });

  it('has no note once the watch has confirmed', () => {
    const pair = createStoppedPair();

    pair.phone.runtime.setRunning(true);
    pair.timeline.advanceBy(MS_PER_SEC);

    expect(presentSwitch(pair)).toEqual({ isOn: true, isDisabled: false });
  });

  it('asks for a tap when Android refuses a start from the background', () => {
    const pair = createStoppedPair();
    pair.watch.services.foregroundService.setBackgroundStartAllowed(false);

    pair.phone.runtime.setRunning(true);
    pair.timeline.advanceBy(MS_PER_SEC);

    expect(presentSwitch(pair).note).toBe('Needs a tap on your watch');
  });

  it('is off and disabled after the permission is revoked during monitoring', () => {
    const pair = createTestPair();

    pair.watch.setPermissions({ heartRate: 'denied' });
    pair.timeline.advanceBy(MS_PER_SEC);

    expect(presentSwitch(pair)).toEqual({
      isOn: false,
      isDisabled: true,
      note: 'Needs heart rate access',
    });
  });

  it('is off and disabled for a watch without a sensor', () => {
    const pair = createTestPair();

    pair.watch.services.sensors.setWrist({ hasHeartRateSensor: false });
    pair.watch.restartApp();
    pair.timeline.advanceBy(MS_PER_SEC);

    expect(presentSwitch(pair)).toEqual({
      isOn: false,
      isDisabled: true,
      note: 'Needs a heart rate sensor',
    });
  });
});
