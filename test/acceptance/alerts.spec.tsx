import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Settings } from '~/domain/settings';
import { createTestWatch, listEventTypes } from '../support/createTestWatch';
import { renderWatch, swipeToPage } from '../support/renderWatch';

jest.useFakeTimers();

async function renderRunningWatch(settings: Partial<Settings> = {}) {
  const watch = createTestWatch({ limitBpm: 90, delaySec: 10, ...settings });
  await renderWatch(watch);
  return watch;
}

describe('check 2: 95 bpm for 12 s with limit 90 and delay 10 s', () => {
  it('logs one nudge', async () => {
    const watch = await renderRunningWatch();

    act(() => watch.simulateHeartRate({ bpm: 95, durationSec: 12 }));

    expect(listEventTypes(watch)).toEqual(['start', 'nudge']);
  });

  it('shows Nudging', async () => {
    const watch = await renderRunningWatch();

    act(() => watch.simulateHeartRate({ bpm: 95, durationSec: 12 }));

    expect(screen.getByRole('heading', { name: 'Nudging' })).toBeOnTheScreen();
  });
});

describe('check 3: the rate stays high with a count of 3 and a 60 s interval', () => {
  const settings = { nudgesBeforeAlarm: 3, nudgeIntervalSec: 60 };

  it('nudges at 0, 60 and 120 s and starts the alarm at 180 s', async () => {
    const watch = await renderRunningWatch(settings);
    const delayEndTs = watch.timeline.getTs() + 10_000;

    act(() => watch.simulateHeartRate({ bpm: 95, durationSec: 190 }));

    const alerts = watch.getState().events.filter(({ type }) => type !== 'start');
    expect(alerts.map(({ type, ts }) => [type, (ts - delayEndTs) / 1000])).toEqual([
      ['nudge', 0],
      ['nudge', 60],
      ['nudge', 120],
      ['alarm', 180],
    ]);
  });

  it.each([
    ['Nudging', 189],
    ['Alarm', 190],
  ])('shows %s after %i s above the limit', async (expectedLabel, durationSec) => {
    const watch = await renderRunningWatch(settings);

    act(() => watch.simulateHeartRate({ bpm: 95, durationSec }));

    expect(screen.getByRole('heading', { name: expectedLabel })).toBeOnTheScreen();
  });
});

describe('check 4: a tap during the alarm', () => {
  async function renderAlarm() {
    const watch = await renderRunningWatch({ snoozeMin: 10 });
    act(() => watch.simulateHeartRate({ bpm: 95, durationSec: 190 }));
    return watch;
  }

  it('shows Snoozed with the time left', async () => {
    await renderAlarm();

    fireEvent.press(screen.getByRole('button', { name: 'Snooze' }));

    expect(screen.getByRole('heading', { name: 'Snoozed 10:00' })).toBeOnTheScreen();
  });

  it('ends the alarm output', async () => {
    const watch = await renderAlarm();

    fireEvent.press(screen.getByRole('button', { name: 'Snooze' }));

    expect(watch.services.alertOutput.getLoopingEffect()).toBeNull();
  });

  it('shows Watching after the snooze length', async () => {
    const watch = await renderAlarm();
    fireEvent.press(screen.getByRole('button', { name: 'Snooze' }));

    act(() => watch.simulateHeartRate({ bpm: 80, durationSec: 600 }));

    expect(screen.getByRole('heading', { name: 'Watching' })).toBeOnTheScreen();
  });

  it('logs a resume event after the snooze length', async () => {
    const watch = await renderAlarm();
    fireEvent.press(screen.getByRole('button', { name: 'Snooze' }));

    act(() => watch.simulateHeartRate({ bpm: 80, durationSec: 600 }));
    swipeToPage('dayLog');

    expect(screen.getByLabelText('Snooze ended, 80 bpm, 10:13')).toBeOnTheScreen();
  });
});

describe('check 5: the rate drops to 85 bpm during nudging', () => {
  async function renderNudging() {
    const watch = await renderRunningWatch();
    act(() => watch.simulateHeartRate({ bpm: 95, durationSec: 12 }));
    return watch;
  }

  it('shows Watching', async () => {
    const watch = await renderNudging();

    act(() => watch.simulateHeartRate({ bpm: 85, durationSec: 1 }));

    expect(screen.getByRole('heading', { name: 'Watching' })).toBeOnTheScreen();
  });

  it('resets the nudge count', async () => {
    const watch = await renderNudging();

    act(() => watch.simulateHeartRate({ bpm: 85, durationSec: 1 }));

    expect(watch.getState().monitor.nudgeCount).toBe(0);
  });

  it('logs a below event', async () => {
    const watch = await renderNudging();

    act(() => watch.simulateHeartRate({ bpm: 85, durationSec: 1 }));
    swipeToPage('dayLog');

    expect(screen.getByLabelText('Back under your limit, 85 bpm, 10:00')).toBeOnTheScreen();
  });
});

describe('check 9: 95 bpm while walking, with limit 90 and an activity margin of 10', () => {
  async function renderWalking(activityAware: boolean) {
    const watch = await renderRunningWatch({ activityAware, activityMarginBpm: 10 });
    watch.services.sensors.setWrist({ isWalking: true });
    act(() => watch.simulateHeartRate({ bpm: 80, durationSec: 15 }));
    return watch;
  }

  it('gives no nudge', async () => {
    const watch = await renderWalking(true);

    act(() => watch.simulateHeartRate({ bpm: 95, durationSec: 60 }));

    expect(listEventTypes(watch)).toEqual(['start']);
  });

  it('shows the raised limit', async () => {
    await renderWalking(true);

    expect(screen.getByText('bpm · limit 100')).toBeOnTheScreen();
  });

  it('nudges when activity awareness is off', async () => {
    const watch = await renderWalking(false);

    act(() => watch.simulateHeartRate({ bpm: 95, durationSec: 60 }));

    expect(listEventTypes(watch)).toEqual(['start', 'nudge']);
  });
});
