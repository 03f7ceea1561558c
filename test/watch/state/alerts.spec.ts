import { createTestPair } from '../../support/createTestPair';
import { createTestWatch } from '../../support/createTestWatch';

function createAlarmingWatch(settings = {}) {
  const watch = createTestWatch(settings, { isScreenOn: false });
  watch.simulateHeartRate({ bpm: 110, durationSec: 190 });
  return watch;
}

describe('alert output', () => {
  it('vibrates once for each nudge', () => {
    const watch = createTestWatch();

    watch.simulateHeartRate({ bpm: 110, durationSec: 100 });

    const nudge = { vibrationTimingsMs: [0, 250, 150, 250], tone: null };
    expect(watch.services.alertOutput.playedEffects).toMatchObject([nudge, nudge]);
  });

  it.each([
    { isMuted: false, expected: { vibrationTimingsMs: [], tone: 'nudge' } },
    { isMuted: true, expected: { vibrationTimingsMs: [0, 250, 150, 250], tone: null } },
  ])('plays a sound nudge as $expected when isMuted is $isMuted', ({ isMuted, expected }) => {
    const watch = createTestWatch({ nudgeOutput: 'sound' });
    watch.services.alertOutput.setMuted(isMuted);

    watch.simulateHeartRate({ bpm: 110, durationSec: 10 });

    expect(watch.services.alertOutput.playedEffects).toMatchObject([expected]);
  });

  it('loops the alarm with the screen off', () => {
    const watch = createAlarmingWatch({ alarmOutput: 'both' });

    expect(watch.services.alertOutput.getLoopingEffect()).toMatchObject({ tone: 'alarm' });
  });

  it('follows a change of alarmOutput during the alarm', () => {
    const watch = createAlarmingWatch({ alarmOutput: 'both' });

    watch.runtime.updateSettings({ alarmOutput: 'vibrate' });

    expect(watch.services.alertOutput.getLoopingEffect()).toMatchObject({ tone: null });
  });

  it.each([
    ['a snooze', (watch) => watch.runtime.snoozeAlert()],
    ['Stop', (watch) => watch.runtime.stopMonitoring()],
    ['a change to nudges only', (watch) => watch.runtime.updateSettings({ isAlarmEnabled: false })],
    ['a drop of the rate', (watch) => watch.simulateHeartRate({ bpm: 90, durationSec: 0 })],
  ])('ends the alarm at %s', (_, endAlarm) => {
    const watch = createAlarmingWatch();

    endAlarm(watch);

    expect(watch.services.alertOutput.getLoopingEffect()).toBeNull();
  });

  it('reaches the alarm on time while every notification fails', () => {
    const watch = createTestWatch();
    watch.services.notifications.showAlert = () => {
      throw new Error('Notification refused');
    };

    watch.simulateHeartRate({ bpm: 110, durationSec: 190 });

    expect(watch.services.alertOutput.getLoopingEffect()).not.toBeNull();
  });

  it('gives one short vibration for a Stop from the phone', () => {
    const { timeline, watch, phone } = createTestPair();

    phone.runtime.setRunning(false);
    timeline.advanceBy(60_000);

    expect(watch.services.alertOutput.playedEffects).toMatchObject([
      { vibrationTimingsMs: [0, 120] },
    ]);
  });

  it('is silent for a Stop on the watch', () => {
    const { timeline, watch } = createTestPair();

    watch.runtime.stopMonitoring();
    timeline.advanceBy(60_000);

    expect(watch.services.alertOutput.playedEffects).toEqual([]);
  });

  it('plays a test alert that the phone asks for', () => {
    const { timeline, watch, phone } = createTestPair({ alarmOutput: 'sound' });

    phone.runtime.sendCommand({ type: 'testAlert', kind: 'alarm' });
    timeline.advanceBy(1000);

    expect(watch.services.alertOutput.playedEffects).toMatchObject([{ tone: 'alarm' }]);
  });
});

describe('the alert notification', () => {
  it.each([
    { durationSec: 10, title: 'Time for a rest' },
    { durationSec: 190, title: 'Still above your limit' },
  ])('says "$title" after $durationSec s', ({ durationSec, title }) => {
    const watch = createTestWatch();

    watch.simulateHeartRate({ bpm: 110, durationSec });

    expect(watch.services.notifications.getAlert()).toMatchObject({
      title,
      body: '110 bpm · limit 100. Tap to snooze.',
    });
  });

  it.each([
    { action: 'snooze', expectedPhase: 'snoozed' },
    { action: 'stop', expectedPhase: 'off' },
  ])('leads to $expectedPhase through its $action button', ({ action, expectedPhase }) => {
    const watch = createAlarmingWatch();

    watch.services.notifications.pressAction(action);

    expect(watch.getPhase()).toBe(expectedPhase);
  });

  it('is dismissed when the alert ends', () => {
    const watch = createAlarmingWatch();

    watch.simulateHeartRate({ bpm: 90, durationSec: 0 });

    expect(watch.services.notifications.getAlert()).toBeNull();
  });
});

describe('the "No reading" notice', () => {
  it.each([
    { wrist: { accuracy: 'low' }, durationSec: 599, expectedCount: 0 },
    { wrist: { accuracy: 'low' }, durationSec: 600, expectedCount: 1 },
    { wrist: { accuracy: 'low' }, durationSec: 3600, expectedCount: 1 },
    { wrist: { isSensorSilent: true }, durationSec: 600, expectedCount: 1 },
    { wrist: { isWorn: false }, durationSec: 3600, expectedCount: 0 },
  ])(
    'is posted $expectedCount times in $durationSec s of $wrist',
    ({ wrist, durationSec, expectedCount }) => {
      const watch = createTestWatch({}, { isScreenOn: false });
      watch.services.sensors.setWrist(wrist);

      watch.timeline.advanceBy(durationSec * 1000);

      expect(watch.services.notifications.getNoticeCount()).toBe(expectedCount);
    },
  );

  it('is not posted when the screen turns on after an hour off the wrist', () => {
    const watch = createTestWatch({}, { isScreenOn: false });
    watch.services.sensors.setWrist({ isWorn: false });
    watch.timeline.advanceBy(3_600_000);

    watch.services.display.setScreenState('on');

    expect(watch.services.notifications.getNotice()).toBeNull();
  });

  it.each([
    ['a valid reading', (watch) => watch.services.sensors.setWrist({ accuracy: 'high' })],
    ['Stop', (watch) => watch.runtime.stopMonitoring()],
  ])('is dismissed by %s', (_, endNotice) => {
    const watch = createTestWatch();
    watch.services.sensors.setWrist({ accuracy: 'low' });
    watch.timeline.advanceBy(600_000);

    endNotice(watch);
    watch.timeline.advanceBy(1000);

    expect(watch.services.notifications.getNotice()).toBeNull();
  });
});
