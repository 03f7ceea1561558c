import { createTestPair } from '../support/createTestPair';
import { presentPhoneLiveView, presentWatchLiveView } from '../support/liveViews';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const SCREEN_OFF = { isScreenOn: false };

describe('a sensor that stops delivering after the screen turns off', () => {
  function createPairWithSilentSensor() {
    const pair = createTestPair();
    pair.watch.services.display.setScreenState('off');
    pair.watch.services.sensors.setWrist({ isSensorSilent: true });
    return pair;
  }

  it.each([presentWatchLiveView, presentPhoneLiveView])(
    'leaves no value on display in %p',
    (presentView) => {
      const pair = createPairWithSilentSensor();

      pair.timeline.advanceBy(3 * MINUTE_MS);

      expect(presentView(pair)).toMatchObject({ label: 'No reading', reading: null });
    },
  );

  it('is reported in a notification', () => {
    const { timeline, watch } = createPairWithSilentSensor();

    timeline.advanceBy(10 * MINUTE_MS);

    expect(watch.services.notifications.getNotice().title).toBe('No reading for 10 minutes');
  });
});

describe('an interruption', () => {
  function chargeWatch(watch) {
    watch.services.sensors.setWrist({ isWorn: false });
    watch.timeline.advanceBy(2 * HOUR_MS);
    watch.services.sensors.setWrist({ isWorn: true });
  }

  it.each([
    ['a reboot', (watch) => watch.rebootDevice()],
    ['an update', (watch) => watch.restartApp()],
    ['charging', chargeWatch],
  ])('by %s is followed by alerts without a tap', (_, interruptWatch) => {
    const { watch } = createTestPair({}, SCREEN_OFF);
    interruptWatch(watch);

    watch.simulateHeartRate({ bpm: 110, durationSec: 15 });

    expect(watch.getPhase()).toBe('nudging');
  });

  it('after which Android refuses the restart shows on the phone as off and waiting for a tap', () => {
    const { timeline, watch, phone } = createTestPair({}, SCREEN_OFF);
    watch.services.foregroundService.setBackgroundStartAllowed(false);

    watch.rebootDevice();
    timeline.advanceBy(1000);

    expect(phone.runtime.store.getState().watchStatus).toMatchObject({
      isStartBlocked: true,
      monitor: { phase: 'off' },
    });
  });
});

describe('a watch that is not worn', () => {
  it.each([{ isWorn: false }, { accuracy: 'low' }, { isSensorSilent: true }])(
    'stops its alarm within 30 s when the hardware shows only %j',
    (wrist) => {
      const { timeline, watch } = createTestPair({}, SCREEN_OFF);
      watch.simulateHeartRate({ bpm: 120, durationSec: 200 });

      watch.services.sensors.setWrist(wrist);
      timeline.advanceBy(30_000);

      expect(watch.services.alertOutput.getLoopingEffect()).toBeNull();
    },
  );

  it.each([{ isWorn: false }, { accuracy: 'low' }])(
    'records no pulse with %j, even across a reboot',
    (wrist) => {
      const { timeline, watch } = createTestPair({}, SCREEN_OFF);
      const expectedBuckets = watch.getState().buckets;

      watch.services.sensors.setWrist({ bpm: 130, ...wrist });
      watch.rebootDevice();
      timeline.advanceBy(HOUR_MS);

      expect(watch.getState().buckets).toEqual(expectedBuckets);
    },
  );
});

describe('a heart-rate permission that is revoked while monitoring', () => {
  function createPairWithoutPermission(isProcessKilled) {
    const pair = createTestPair({}, SCREEN_OFF);
    pair.watch.services.permissions.setStatuses({ heartRate: 'denied' });
    if (isProcessKilled) pair.watch.restartApp();
    pair.timeline.advanceBy(2 * MINUTE_MS);
    return pair;
  }

  it.each([true, false])('is reported on the watch (process killed: %s)', (isProcessKilled) => {
    const { watch } = createPairWithoutPermission(isProcessKilled);

    expect(watch.services.notifications.getNotice().title).toBe('Lento isn’t monitoring');
  });

  it.each([true, false])('is reported to the phone (process killed: %s)', (isProcessKilled) => {
    const { phone } = createPairWithoutPermission(isProcessKilled);

    expect(phone.runtime.store.getState().watchStatus).toMatchObject({
      monitor: { phase: 'off' },
      permissions: { heartRate: 'denied' },
    });
  });
});
