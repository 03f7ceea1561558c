import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { createTestWatch } from '../../support/createTestWatch';
import { renderWatch } from '../../support/renderWatch';

jest.useFakeTimers();

describe('Start and Stop', () => {
  it('starts measuring with one tap', async () => {
    await renderWatch(createTestWatch({}, { isRunning: false }));

    fireEvent.press(screen.getByRole('button', { name: 'Start' }));

    expect(screen.getByRole('heading', { name: 'Measuring' })).toBeOnTheScreen();
  });

  it('stops with one tap once Stop has been shown for 3 s', async () => {
    await renderWatch(createTestWatch());
    act(() => jest.advanceTimersByTime(3000));

    fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

    expect(screen.getByRole('heading', { name: 'Off' })).toBeOnTheScreen();
  });

  it('ignores Stop for 3 s after a snooze brings it back', async () => {
    const watch = createTestWatch();
    await renderWatch(watch);
    act(() => jest.advanceTimersByTime(3000));
    act(() => watch.simulateHeartRate({ bpm: 110, durationSec: 12 }));
    fireEvent.press(screen.getByRole('button', { name: 'Snooze' }));
    act(() => jest.advanceTimersByTime(2999));

    fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

    expect(watch.getPhase()).toBe('snoozed');
  });

  it.each([
    { phase: 'watching', bpm: 80, durationSec: 5, expectedLabels: ['Stop'] },
    { phase: 'above', bpm: 110, durationSec: 5, expectedLabels: ['Snooze', 'Stop'] },
    { phase: 'nudging', bpm: 110, durationSec: 12, expectedLabels: ['Snooze'] },
    { phase: 'alarm', bpm: 110, durationSec: 190, expectedLabels: ['Snooze'] },
  ])('offers $expectedLabels in $phase', async ({ bpm, durationSec, expectedLabels }) => {
    const watch = createTestWatch();
    watch.simulateHeartRate({ bpm, durationSec });

    await renderWatch(watch);

    const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(expectedLabels);
  });
});

describe('the dial', () => {
  it('shows each new reading', async () => {
    const watch = createTestWatch();
    await renderWatch(watch);

    act(() => watch.simulateHeartRate({ bpm: 82, durationSec: 1 }));

    expect(screen.getByLabelText('82 bpm')).toHaveTextContent('82');
  });

  it('drains the budget while the rate is above the limit', async () => {
    const watch = createTestWatch({ dailyBudgetMin: 30 });
    await renderWatch(watch);

    act(() => watch.simulateHeartRate({ bpm: 110, durationSec: 120 }));

    expect(screen.getByText('28 min left')).toBeOnTheScreen();
  });

  it('replaces the rate with No reading off the wrist', async () => {
    const watch = createTestWatch();
    await renderWatch(watch);

    act(() => watch.services.sensors.setWrist({ isWorn: false }));

    expect(screen.getByRole('heading', { name: 'No reading' })).toBeOnTheScreen();
    expect(screen.queryByText('72')).not.toBeOnTheScreen();
  });

  it('counts a snooze down when no reading arrives', async () => {
    const watch = createTestWatch({ snoozeMin: 10 });
    watch.simulateHeartRate({ bpm: 110, durationSec: 12 });
    watch.runtime.snoozeAlert();
    watch.services.sensors.setWrist({ isWorn: false });
    await renderWatch(watch);

    watch.timeline.advanceBy(1000);
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByRole('heading', { name: 'Snoozed 09:59' })).toBeOnTheScreen();
  });

  it('shows the age of the last reading on waking between windows', async () => {
    const watch = createTestWatch({}, { isScreenOn: false });
    await renderWatch(watch);
    watch.simulateHeartRate({ bpm: 72, durationSec: 90 });

    act(() => watch.services.display.setScreenState('on'));

    expect(screen.getByText('1 min ago · limit 100')).toBeOnTheScreen();
  });

  it('names a storage problem beside the state', async () => {
    const watch = createTestWatch();
    await renderWatch(watch);
    watch.services.storage.setWritesFailing(true);

    act(() => watch.simulateHeartRate({ bpm: 110, durationSec: 12 }));

    expect(screen.getByText('Not saving')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Nudging' })).toBeOnTheScreen();
  });
});

describe('before the first Start', () => {
  it('shows the disclaimer in place of Start', async () => {
    await renderWatch(createTestWatch({ disclaimerAcceptedAt: null }, { isRunning: false }));

    expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).not.toBeOnTheScreen();
  });

  it('offers Start once the disclaimer is accepted', async () => {
    await renderWatch(createTestWatch({ disclaimerAcceptedAt: null }, { isRunning: false }));

    fireEvent.press(screen.getByRole('button', { name: 'I understand' }));

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it.each([
    ['denied', 'Lento needs to read your heart rate'],
    ['blocked', 'Allow heart rate in your watch’s settings'],
  ] as const)('disables Start and says why when access is %s', async (heartRate, expectedText) => {
    const watch = createTestWatch({}, { isRunning: false });
    watch.setPermissions({ heartRate });

    await renderWatch(watch);

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('enables Start once access is granted', async () => {
    const watch = createTestWatch({}, { isRunning: false });
    watch.setPermissions({ heartRate: 'denied' });
    await renderWatch(watch);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Grant access' }));

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('says when the watch has no heart-rate sensor', async () => {
    const watch = createTestWatch({}, { isRunning: false });
    watch.services.sensors.setWrist({ hasHeartRateSensor: false });
    watch.restartApp();

    await renderWatch(watch);

    expect(screen.getByRole('heading', { name: 'No sensor' })).toBeOnTheScreen();
  });
});

describe('optional permissions', () => {
  function createWatchWithoutPermissions() {
    const watch = createTestWatch({}, { isRunning: false });
    watch.setPermissions({
      notifications: 'denied',
      backgroundHeartRate: 'denied',
      exactAlarms: 'blocked',
    });
    return watch;
  }

  async function renderFirstPrompt() {
    const watch = createWatchWithoutPermissions();
    watch.setPermissions({ heartRate: 'denied' });
    await renderWatch(watch);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Grant access' }));
    return watch;
  }

  it.each([
    [0, 'Lets you snooze from the watch face.'],
    [1, 'Resumes monitoring after a restart.'],
    [2, 'Saves battery between checks.'],
    [3, 'Start'],
  ])('follows %i taps on Not now with "%s"', async (tapCount, expectedText) => {
    await renderFirstPrompt();

    for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
      fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
    }

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('requests the permission at a tap on Allow', async () => {
    const watch = await renderFirstPrompt();

    await fireEventAsync.press(screen.getByRole('button', { name: 'Allow' }));

    expect(watch.getState().permissions.notifications).toBe('granted');
  });

  it('continues when the system dialog is declined', async () => {
    const watch = await renderFirstPrompt();
    watch.services.permissions.setRequestOutcome('denied');

    await fireEventAsync.press(screen.getByRole('button', { name: 'Allow' }));

    expect(screen.getByRole('heading', { name: 'Background access' })).toBeOnTheScreen();
  });

  it('shows the dial when monitoring starts during a prompt', async () => {
    const watch = await renderFirstPrompt();

    act(() => watch.runtime.startMonitoring());

    expect(screen.getByRole('heading', { name: 'Measuring' })).toBeOnTheScreen();
  });

  it('does not ask at a launch after setup', async () => {
    await renderWatch(createWatchWithoutPermissions());

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});
