import { act, fireEvent } from '@testing-library/react-native';
import { MS_PER_MIN, MS_PER_SEC } from '~/domain/time';
import { createTestPair } from '../../support/createTestPair';
import { renderPhone } from '../../support/renderPhone';

function createNudgingPair() {
  const pair = createTestPair();
  pair.watch.simulateHeartRate({ bpm: 108, durationSec: 15 });
  return pair;
}

describe('the monitoring switch', () => {
  it('starts the watch', async () => {
    const { phone, watch, timeline } = createTestPair({}, { isRunning: false });
    const phoneScreen = await renderPhone(phone);

    fireEvent.press(phoneScreen.getByRole('switch', { name: 'Monitoring' }));
    await act(async () => timeline.advanceBy(MS_PER_SEC));

    expect(watch.getPhase()).toBe('watching');
  });

  it('warns when the watch could not start without a tap', async () => {
    const { phone, watch, timeline } = createTestPair({}, { isRunning: false, isScreenOn: false });
    watch.services.foregroundService.setBackgroundStartAllowed(false);
    const phoneScreen = await renderPhone(phone);

    fireEvent.press(phoneScreen.getByRole('switch', { name: 'Monitoring' }));
    await act(async () => timeline.advanceBy(MS_PER_SEC));

    expect(phoneScreen.getByText('Monitoring hasn’t started yet')).toBeOnTheScreen();
  });

  it('follows a stop on the watch', async () => {
    const { phone, watch, timeline } = createTestPair();
    const phoneScreen = await renderPhone(phone);

    watch.runtime.stopMonitoring();
    await act(async () => timeline.advanceBy(MS_PER_SEC));

    expect(phoneScreen.getByRole('switch', { name: 'Monitoring' })).not.toBeChecked();
  });
});

describe('the live reading', () => {
  it('goes out of date without any message from the watch', async () => {
    const { phone, link, timeline } = createTestPair();
    link.setFaults({ dropRate: 1 });
    const phoneScreen = await renderPhone(phone);

    await act(async () => timeline.advanceBy(5 * MS_PER_MIN));
    act(() => jest.advanceTimersByTime(MS_PER_SEC));

    expect(phoneScreen.getByText('Out of date')).toBeOnTheScreen();
  });
});

describe('the cost of Today', () => {
  it('does not render the graph for a reading that changes no bar', async () => {
    const { phone, watch } = createTestPair();
    watch.simulateHeartRate({ bpm: 80, durationSec: 60 });
    const formatTimeOfDay = jest.spyOn(phone.runtime.localizer, 'formatTimeOfDay');
    const phoneScreen = await renderPhone(phone);
    formatTimeOfDay.mockClear();

    await act(async () => watch.simulateHeartRate({ bpm: 76, durationSec: 60 }));

    expect(phoneScreen.getByText('76')).toBeOnTheScreen();
    expect(formatTimeOfDay).not.toHaveBeenCalled();
  });

  it('stops its timers while another tab is open', async () => {
    const { phone } = createTestPair();
    await renderPhone(phone, { tab: 'Trends' });
    const getNow = jest.spyOn(phone.services.clock, 'getNow');

    act(() => jest.advanceTimersByTime(2 * MS_PER_MIN));

    expect(getNow).not.toHaveBeenCalled();
  });
});

describe('the Snooze button', () => {
  it('is absent under the limit', async () => {
    const phoneScreen = await renderPhone(createTestPair().phone);

    expect(phoneScreen.queryByRole('button', { name: 'Snooze for 10 min' })).toBeNull();
  });

  it('snoozes the watch', async () => {
    const { phone, timeline } = createNudgingPair();
    const phoneScreen = await renderPhone(phone);

    fireEvent.press(phoneScreen.getByRole('button', { name: 'Snooze for 10 min' }));
    await act(async () => timeline.advanceBy(MS_PER_SEC));

    expect(phoneScreen.getByText('Snoozed 09:59')).toBeOnTheScreen();
  });

  it('says when the watch cannot be reached', async () => {
    const { phone, link } = createNudgingPair();
    link.setStatus('outOfRange');
    const phoneScreen = await renderPhone(phone);

    await act(async () =>
      fireEvent.press(phoneScreen.getByRole('button', { name: 'Snooze for 10 min' })),
    );

    expect(
      phoneScreen.getByText('Couldn’t reach your watch. Tap its screen to snooze.'),
    ).toBeOnTheScreen();
  });
});

describe('the day', () => {
  it('lists the latest event first', async () => {
    const phoneScreen = await renderPhone(createNudgingPair().phone);

    const rows = phoneScreen.getAllByLabelText(/, 10:00$/);

    expect(rows[0]).toHaveAccessibleName('Nudge, 108 bpm, 10:00');
  });

  it('opens the log from the latest events', async () => {
    const phoneScreen = await renderPhone(createNudgingPair().phone);

    await act(async () =>
      fireEvent.press(phoneScreen.getByRole('button', { name: 'See all of today’s events' })),
    );

    expect(phoneScreen.getByRole('tab', { name: 'Log' })).toBeSelected();
  });

  it.each(['Sunday 10 January', '30 min left', 'No events today'])(
    'shows "%s" after midnight',
    async (expectedText) => {
      const { phone, watch } = createTestPair({}, { startTime: '2027-01-09T23:55:00Z' });
      watch.simulateHeartRate({ bpm: 110, durationSec: 150 });
      const phoneScreen = await renderPhone(phone);

      await act(async () => watch.simulateHeartRate({ bpm: 70, durationSec: 300 }));

      expect(phoneScreen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
