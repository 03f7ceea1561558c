import { act, fireEvent, screen } from '@testing-library/react-native';
import { MS_PER_MIN, MS_PER_SEC } from '~/domain/time';
import { createTestPair } from '../../support/createTestPair';
import { deliverMessages, pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

function createNudgingPair() {
  const pair = createTestPair();
  pair.watch.simulateHeartRate({ bpm: 108, durationSec: 15 });
  return pair;
}

describe('the monitoring switch', () => {
  it('starts the watch', async () => {
    const { phone, watch, timeline } = createTestPair({}, { isRunning: false });
    await renderPhone(phone);

    await pressControl('switch', 'Monitoring');
    await deliverMessages(timeline);

    expect(watch.getPhase()).toBe('watching');
  });

  it('warns when the watch could not start without a tap', async () => {
    const { phone, watch, timeline } = createTestPair({}, { isRunning: false, isScreenOn: false });
    watch.services.foregroundService.setBackgroundStartAllowed(false);
    await renderPhone(phone);

    await pressControl('switch', 'Monitoring');
    await deliverMessages(timeline);

    expect(screen.getByText('Monitoring hasn’t started yet')).toBeOnTheScreen();
  });

  it('follows a stop on the watch', async () => {
    const { phone, watch, timeline } = createTestPair();
    await renderPhone(phone);

    watch.runtime.stopMonitoring();
    await deliverMessages(timeline);

    expect(screen.getByRole('switch', { name: 'Monitoring' })).not.toBeChecked();
  });

  it.each([
    [2999, true],
    [3000, false],
  ])('%i ms after Snooze disappears, has disabled set to %s', async (elapsedMs, disabled) => {
    const { phone, timeline } = createNudgingPair();
    await renderPhone(phone);
    await pressControl('button', 'Snooze for 10 min');
    await deliverMessages(timeline);

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.getByRole('switch', { name: 'Monitoring', disabled })).toBeOnTheScreen();
  });

  it('stops the watch during an alert', async () => {
    const { phone, watch, timeline } = createNudgingPair();
    await renderPhone(phone);

    await pressControl('switch', 'Monitoring');
    await deliverMessages(timeline);

    expect(watch.getPhase()).toBe('off');
  });
});

describe('the live reading', () => {
  it('goes out of date without any message from the watch', async () => {
    const { phone, link, timeline } = createTestPair();
    link.setFaults({ dropRate: 1 });
    await renderPhone(phone);

    await act(async () => timeline.advanceBy(5 * MS_PER_MIN));
    act(() => jest.advanceTimersByTime(MS_PER_SEC));

    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  it('does not render the graph for a reading that changes no bar', async () => {
    const { phone, watch } = createTestPair();
    watch.simulateHeartRate({ bpm: 80, durationSec: 60 });
    const formatTimeOfDay = jest.spyOn(phone.runtime.localizer, 'formatTimeOfDay');
    await renderPhone(phone);
    formatTimeOfDay.mockClear();

    await act(async () => watch.simulateHeartRate({ bpm: 76, durationSec: 60 }));

    expect(screen.getByText('76')).toBeOnTheScreen();
    expect(formatTimeOfDay).not.toHaveBeenCalled();
  });

  it('shows a reading that arrived while another tab was open', async () => {
    const { watch, phone } = createTestPair();
    await renderPhone(phone, { tab: 'Trends' });
    act(() => watch.simulateHeartRate({ bpm: 83, durationSec: 40 }));

    fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

    expect(screen.getByText('17 under your limit')).toBeVisible();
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
    await renderPhone(createTestPair().phone);

    expect(screen.queryByRole('button', { name: 'Snooze for 10 min' })).toBeNull();
  });

  it('precedes a reading that is too narrow for one row', async () => {
    await renderPhone(createNudgingPair().phone);

    fireEvent(screen.getByLabelText(/^Nudging/), 'layout', {
      nativeEvent: { layout: { width: 140 } },
    });

    expect(screen.getAllByLabelText(/^(Nudging|Snooze)/)[0]).toHaveAccessibleName(
      'Snooze for 10 min',
    );
  });

  it('snoozes the watch', async () => {
    const { phone, timeline } = createNudgingPair();
    await renderPhone(phone);

    await pressControl('button', 'Snooze for 10 min');
    await deliverMessages(timeline);

    expect(screen.getByText('Snoozed 09:59')).toBeOnTheScreen();
  });

  it('says when the watch cannot be reached', async () => {
    const { phone, link } = createNudgingPair();
    link.setStatus('outOfRange');
    await renderPhone(phone);

    await pressControl('button', 'Snooze for 10 min');

    expect(
      screen.getByText('Couldn’t reach your watch. Tap its screen to snooze.'),
    ).toBeOnTheScreen();
  });
});

describe('the day', () => {
  it('lists the latest event first', async () => {
    await renderPhone(createNudgingPair().phone);

    const rows = screen.getAllByLabelText(/, 10:00$/);

    expect(rows[0]).toHaveAccessibleName('Nudge, 108 bpm, 10:00');
  });

  it('opens the log from the latest events', async () => {
    await renderPhone(createNudgingPair().phone);

    await pressControl('button', 'See all of today’s events');

    expect(screen.getByRole('tab', { name: 'Log' })).toBeSelected();
  });

  it.each(['Sunday 10 January', '30 min left', 'No events today'])(
    'shows "%s" after midnight',
    async (expectedText) => {
      const { phone, watch } = createTestPair({}, { startTime: '2027-01-09T23:55:00Z' });
      watch.simulateHeartRate({ bpm: 110, durationSec: 150 });
      await renderPhone(phone);

      await act(async () => watch.simulateHeartRate({ bpm: 70, durationSec: 300 }));

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
