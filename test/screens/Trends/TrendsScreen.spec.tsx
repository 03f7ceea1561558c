import { act, fireEvent } from '@testing-library/react-native';
import type { SimulatedWatch } from '../../../dev/simulatedWatch';
import { createTestPair } from '../../support/createTestPair';
import { renderPhone } from '../../support/renderPhone';

function simulateEpisode(watch: SimulatedWatch): void {
  watch.simulateHeartRate({ bpm: 120, durationSec: 10 });
  watch.simulateHeartRate({ bpm: 105, durationSec: 45 });
  watch.simulateHeartRate({ bpm: 80, durationSec: 100 });
}

async function renderTrendsWithEpisode() {
  const pair = createTestPair();
  simulateEpisode(pair.watch);
  return { ...pair, phoneScreen: await renderPhone(pair.phone, { tab: 'Trends' }) };
}

describe('TrendsScreen', () => {
  it('says when there is no recovery', async () => {
    const phoneScreen = await renderPhone(createTestPair().phone, { tab: 'Trends' });

    expect(phoneScreen.getByText('No recoveries recorded yet')).toBeOnTheScreen();
  });

  it.each([
    { name: '2 weeks', expectedRange: '27 December to 9 January' },
    { name: '30 days', expectedRange: '11 December to 9 January' },
    { name: '90 days', expectedRange: '12 October to 9 January' },
  ])('covers $name', async ({ name, expectedRange }) => {
    const { phoneScreen } = await renderTrendsWithEpisode();

    fireEvent.press(phoneScreen.getByRole('radio', { name }));

    expect(phoneScreen.getByText(expectedRange)).toBeOnTheScreen();
  });

  it('adds an episode that ends while it is open', async () => {
    const { phone, watch } = createTestPair();
    const phoneScreen = await renderPhone(phone, { tab: 'Trends' });

    await act(async () => simulateEpisode(watch));

    expect(
      phoneScreen.getByRole('img', { name: 'Recovery time chart. One recovery, of 45 s.' }),
    ).toBeOnTheScreen();
  });

  it('adds an episode that ended while another tab was open', async () => {
    const { phoneScreen, watch } = await renderTrendsWithEpisode();
    fireEvent.press(phoneScreen.getByRole('tab', { name: 'Today' }));
    await act(async () => simulateEpisode(watch));

    fireEvent.press(phoneScreen.getByRole('tab', { name: 'Trends' }));

    expect(phoneScreen.getByRole('img', { name: /2 recoveries/ })).toBeOnTheScreen();
  });

  it('empties when the log is deleted', async () => {
    const { phoneScreen, phone } = await renderTrendsWithEpisode();

    await act(async () => phone.runtime.deleteLog({ type: 'all' }));

    expect(phoneScreen.getByText('No recoveries recorded yet')).toBeOnTheScreen();
  });

  it('does not read the log for readings under the limit', async () => {
    const { phone, watch } = await renderTrendsWithEpisode();
    const loadOverviews = jest.spyOn(phone.runtime.log, 'loadOverviews');

    await act(async () => watch.simulateHeartRate({ bpm: 75, durationSec: 120 }));

    expect(loadOverviews).not.toHaveBeenCalled();
  });

  it('does not read the log while another tab is open', async () => {
    const { phoneScreen, phone, watch } = await renderTrendsWithEpisode();
    fireEvent.press(phoneScreen.getByRole('tab', { name: 'Today' }));
    const loadOverviews = jest.spyOn(phone.runtime.log, 'loadOverviews');

    await act(async () => simulateEpisode(watch));

    expect(loadOverviews).not.toHaveBeenCalled();
  });
});

describe('touching a chart', () => {
  /** Lays out the chart with 10 dp a day, and touches its last day. */
  async function touchLastDay() {
    const { phoneScreen } = await renderTrendsWithEpisode();
    const chart = phoneScreen.getByRole('img', { name: /^Chart of daily time above/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 310 } } });
    fireEvent(chart, 'responderGrant', {
      nativeEvent: { locationX: 300, locationY: 50, pageX: 332, pageY: 450 },
    });
    return { phoneScreen, chart };
  }

  it('shows the value of the touched day', async () => {
    const { phoneScreen } = await touchLastDay();

    expect(phoneScreen.getByText('55 s above')).toBeOnTheScreen();
  });

  it('follows a drag', async () => {
    const { phoneScreen, chart } = await touchLastDay();

    fireEvent(chart, 'responderMove', { nativeEvent: { pageX: 312, pageY: 450 } });

    expect(phoneScreen.getByText('Thursday 7 January')).toBeOnTheScreen();
  });

  it.each([
    { direction: 'horizontal', pageX: 322, pageY: 453, expectedClaim: true },
    { direction: 'vertical', pageX: 325, pageY: 460, expectedClaim: false },
  ])('claims a $direction drag from the scroll view: $expectedClaim', async (testCase) => {
    const { pageX, pageY, expectedClaim } = testCase;
    const { chart } = await touchLastDay();

    const isClaimed = fireEvent(chart, 'moveShouldSetResponder', { nativeEvent: { pageX, pageY } });

    expect(isClaimed).toBe(expectedClaim);
  });

  it('hides the value when a scroll takes the touch', async () => {
    const { phoneScreen, chart } = await touchLastDay();

    fireEvent(chart, 'responderTerminate');

    expect(phoneScreen.queryByText('55 s above')).toBeNull();
  });

  it.each([
    { elapsedMs: 4999, expectedCount: 1 },
    { elapsedMs: 5000, expectedCount: 0 },
  ])(
    'shows $expectedCount value $elapsedMs ms after the release',
    async ({ elapsedMs, expectedCount }) => {
      const { phoneScreen, chart } = await touchLastDay();

      fireEvent(chart, 'responderRelease');
      act(() => jest.advanceTimersByTime(elapsedMs));

      expect(phoneScreen.queryAllByText('55 s above')).toHaveLength(expectedCount);
    },
  );
});
