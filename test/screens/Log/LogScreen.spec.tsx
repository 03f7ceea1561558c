import { act, fireEvent, screen } from '@testing-library/react-native';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MIN } from '~/domain/time';
import type { Simulation } from '../../../dev/simulation';
import { createTestPair } from '../../support/createTestPair';
import { pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

const OPEN_CALENDAR = 'Choose a date, showing Saturday 9 January';

function playEpisode({ watch }: Simulation, durationSec: number): void {
  watch.simulateHeartRate({ bpm: 120, durationSec });
  watch.simulateHeartRate({ bpm: 80, durationSec: 100 });
}

/** Creates a pair on 9 January 2027 with one episode, `dayCount` days earlier. */
function createPairWithPastDay(dayCount: number, dailyBudgetMin = 30): Simulation {
  const startTime = new Date(Date.parse('2027-01-09T10:00Z') - dayCount * MS_PER_DAY).toISOString();
  const pair = createTestPair({ dailyBudgetMin }, { startTime });
  playEpisode(pair, 60);
  pair.watch.runtime.stopMonitoring();
  pair.timeline.advanceBy(dayCount * MS_PER_DAY);
  return pair;
}

describe('the event list', () => {
  it('adds an episode as it happens', async () => {
    const pair = createTestPair();
    await renderPhone(pair.phone, { tab: 'Log' });

    await act(async () => playEpisode(pair, 60));

    expect(screen.getByRole('heading', { name: '10:00 to 10:01 · peak 120' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Nudge, 120 bpm, 10:00')).toBeOnTheScreen();
  });

  it('folds brief crossings into one row', async () => {
    const pair = createTestPair();
    playEpisode(pair, 4);
    playEpisode(pair, 6);

    await renderPhone(pair.phone, { tab: 'Log' });

    expect(screen.getByRole('button', { name: '2 brief crossings' })).toBeCollapsed();
    expect(screen.queryByText('6 s · peak 120')).not.toBeOnTheScreen();
  });

  it('lists each brief crossing when their row is pressed', async () => {
    const pair = createTestPair();
    playEpisode(pair, 4);
    playEpisode(pair, 6);
    await renderPhone(pair.phone, { tab: 'Log' });

    await pressControl('button', '2 brief crossings');

    expect(screen.getAllByText(/^[46] s · peak 120$/)).toHaveLength(2);
  });
});

describe('the graph of today', () => {
  it('does not call the time since a disconnection unmonitored', async () => {
    const { phone, link, timeline } = createTestPair({}, { startTime: '2027-01-09T00:00:00Z' });
    timeline.advanceBy(MS_PER_MIN);
    link.setStatus('outOfRange');
    timeline.advanceBy(MS_PER_HOUR);

    await renderPhone(phone, { tab: 'Log' });

    expect(screen.queryByText('Not monitored', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the week strip', () => {
  it.each([
    [30, 'Friday 8 January, Within budget'],
    [0, 'Friday 8 January, Over budget'],
  ])('speaks the status of a day with a budget of %d min', async (budgetMin, name) => {
    await renderPhone(createPairWithPastDay(1, budgetMin).phone, { tab: 'Log' });

    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  it.each([
    [296, 6],
    [336, 7],
    [560, 7],
  ])('fills %d dp with %d days', async (width, expectedCount) => {
    await renderPhone(createTestPair().phone, { tab: 'Log' });

    fireEvent(screen.getByLabelText('Choose a date'), 'layout', {
      nativeEvent: { layout: { width } },
    });

    expect(screen.getAllByRole('radio')).toHaveLength(expectedCount);
  });

  it('opens the pressed day', async () => {
    await renderPhone(createPairWithPastDay(1).phone, { tab: 'Log' });

    await pressControl('radio', 'Friday 8 January, Within budget');

    expect(screen.getByText('Monitoring stopped')).toBeOnTheScreen();
  });

  it('follows today past midnight', async () => {
    const { phone, timeline } = createPairWithPastDay(1);
    await renderPhone(phone, { tab: 'Log' });
    await pressControl('radio', 'Today, Not monitored');

    await act(async () => timeline.advanceBy(MS_PER_DAY));

    expect(screen.getByRole('button', { name: /showing Sunday 10 January/ })).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  it('opens a day of the previous month', async () => {
    await renderPhone(createPairWithPastDay(20).phone, { tab: 'Log' });
    await pressControl('button', OPEN_CALENDAR);

    await pressControl('button', 'Previous month');
    await pressControl('radio', 'Sunday 20 December, Within budget');

    expect(screen.getByText('Monitoring stopped')).toBeOnTheScreen();
  });

  it('jumps to a month of an earlier year', async () => {
    await renderPhone(createPairWithPastDay(300).phone, { tab: 'Log' });
    await pressControl('button', OPEN_CALENDAR);

    await pressControl('button', 'Choose a month, showing January 2027');
    await pressControl('button', 'Previous year');
    await pressControl('radio', 'March 2026');

    expect(screen.getByRole('radio', { name: 'Sunday 15 March, Within budget' })).toBeOnTheScreen();
  });

  it('offers nothing after today', async () => {
    await renderPhone(createTestPair().phone, { tab: 'Log' });

    await pressControl('button', OPEN_CALENDAR);

    expect(screen.getByRole('radio', { name: /^Sunday 10 January/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});

describe('a day without records', () => {
  it('is told apart from an empty log', async () => {
    await renderPhone(createPairWithPastDay(20).phone, { tab: 'Log' });

    expect(screen.getByText('Nothing recorded today')).toBeOnTheScreen();
  });

  it('opens without listing the dates of the log', async () => {
    const { phone } = createPairWithPastDay(20);
    const listDates = jest.spyOn(phone.runtime.log, 'listDates');

    await renderPhone(phone, { tab: 'Log' });

    expect(listDates).not.toHaveBeenCalled();
  });

  it('offers no export when the whole log is empty', async () => {
    await renderPhone(createTestPair({}, { isRunning: false }).phone, { tab: 'Log' });

    expect(screen.getByRole('button', { name: 'Export log' })).toBeDisabled();
  });
});
