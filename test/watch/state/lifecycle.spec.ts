import { createTestWatch, listEventTypes } from '../../support/createTestWatch';

describe.each(['restartApp', 'rebootDevice'])('after %s', (restart) => {
  it('monitoring resumes', () => {
    const watch = createTestWatch();

    watch[restart]();

    expect(watch.getPhase()).toBe('watching');
  });

  it('no second start event is logged', () => {
    const watch = createTestWatch();

    watch[restart]();

    expect(listEventTypes(watch)).toEqual(['start']);
  });

  it('today’s totals continue', () => {
    const watch = createTestWatch();
    watch.simulateHeartRate({ bpm: 110, durationSec: 300 });

    watch[restart]();

    expect(watch.getState().summary).toMatchObject({ minutesAbove: 5, minutesMonitored: 5 });
  });

  it('the settings are kept', () => {
    const watch = createTestWatch({ limitBpm: 88 });

    watch[restart]();

    expect(watch.getState().settings.limitBpm).toBe(88);
  });

  it('a snooze keeps its end', () => {
    const watch = createTestWatch({ snoozeMin: 10 });
    watch.simulateHeartRate({ bpm: 110, durationSec: 55 });
    watch.runtime.snoozeAlert();
    watch.timeline.advanceBy(240_000);

    watch[restart]();

    expect(watch.getState().monitor.snoozeUntil).toBe(Date.parse('2027-01-09T10:11:00Z'));
  });

  it('an alarm restarts as watching', () => {
    const watch = createTestWatch();
    watch.simulateHeartRate({ bpm: 110, durationSec: 190 });

    watch[restart]();

    expect(watch.getPhase()).toBe('watching');
  });

  it('a stopped monitor stays off', () => {
    const watch = createTestWatch();
    watch.runtime.stopMonitoring();

    watch[restart]();

    expect(listEventTypes(watch)).toEqual(['start', 'stop']);
  });
});

describe('the foreground service', () => {
  it('stops with monitoring', () => {
    const watch = createTestWatch();

    watch.runtime.stopMonitoring();

    expect(watch.services.foregroundService.getStatus()).toBe('stopped');
  });

  it.each([
    { status: 'starting', expectedPhase: 'off' },
    { status: 'running', expectedPhase: 'watching' },
  ])('leaves the monitor $expectedPhase when it is $status', ({ status, expectedPhase }) => {
    const watch = createTestWatch({}, { isScreenOn: false, isRunning: false });
    watch.services.foregroundService.setBackgroundStartAllowed(false);
    watch.runtime.startMonitoring();

    watch.services.foregroundService.setStatus(status);

    expect(watch.getPhase()).toBe(expectedPhase);
  });

  it('starts when the app is opened after Android refused it', () => {
    const watch = createTestWatch({}, { isScreenOn: false });
    watch.services.foregroundService.setBackgroundStartAllowed(false);
    watch.rebootDevice();

    watch.services.display.setScreenState('on');

    expect(watch.getPhase()).toBe('watching');
  });
});

describe('the heart-rate permission', () => {
  it('is required for Start', () => {
    const watch = createTestWatch({}, { isRunning: false });
    watch.setPermissions({ heartRate: 'denied' });

    watch.runtime.startMonitoring();

    expect(watch.getPhase()).toBe('off');
  });

  it('resumes monitoring when it is granted again', async () => {
    const watch = createTestWatch();
    watch.setPermissions({ heartRate: 'denied' });

    await watch.runtime.requestPermission('heartRate');

    expect(watch.getPhase()).toBe('watching');
  });

  it.each([
    { screenState: 'ambient', expectedStatus: 'denied' },
    { screenState: 'on', expectedStatus: 'granted' },
  ])(
    'requested with the screen off is $expectedStatus once the screen is $screenState',
    async ({ screenState, expectedStatus }) => {
      const watch = createTestWatch({}, { isScreenOn: false });
      watch.setPermissions({ heartRate: 'denied' });
      await watch.runtime.requestPermission('heartRate');

      watch.services.display.setScreenState(screenState);

      expect(watch.services.permissions.getStatuses().heartRate).toBe(expectedStatus);
    },
  );
});

describe('the sensor between windows', () => {
  it.each([
    { screenState: 'on', isLivePageSelected: true, expected: true },
    { screenState: 'on', isLivePageSelected: false, expected: false },
    { screenState: 'ambient', isLivePageSelected: true, expected: false },
    { screenState: 'off', isLivePageSelected: true, expected: false },
  ])(
    'is on: $expected, with the screen $screenState and isLivePageSelected $isLivePageSelected',
    ({ screenState, isLivePageSelected, expected }) => {
      const watch = createTestWatch();
      watch.runtime.setLivePageSelected(isLivePageSelected);
      watch.services.display.setScreenState(screenState);

      watch.timeline.advanceBy(60_000);

      expect(watch.services.sensors.isHeartRateOn()).toBe(expected);
    },
  );
});
