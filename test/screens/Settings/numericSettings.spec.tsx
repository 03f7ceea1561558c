import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  deliverMessages,
  dragSlider,
  getSlider,
  pressControl,
  setSlider,
} from '../../support/phoneActions';
import { renderSettings } from '../../support/renderSettings';

describe('numeric settings', () => {
  it.each([
    ['Heart rate limit', 'limitBpm', 90],
    ['Above resting rate', 'adaptiveOffsetBpm', 25],
    ['Wait before the first nudge', 'delaySec', 30],
    ['Time between nudges', 'nudgeIntervalSec', 120],
    ['Nudges before the alarm', 'nudgesBeforeAlarm', 5],
    ['Snooze length', 'snoozeMin', 20],
    ['Time above your limit', 'dailyBudgetMin', 0],
    ['Extra margin', 'activityMarginBpm', 15],
    ['Extra wait', 'activityExtraDelaySec', 45],
  ] as const)('saves "%s" as %s', async (label, name, value) => {
    const { getSettings } = await renderSettings({ adaptiveLimit: true, activityAware: true });

    setSlider(label, value);

    expect(getSettings()[name]).toBe(value);
  });

  it.each([
    ['Decrease Heart rate limit', 99],
    ['Increase Heart rate limit', 101],
  ])('steps by one with "%s"', async (buttonName, expectedLimitBpm) => {
    const { getSettings } = await renderSettings({ limitBpm: 100 });

    await pressControl('button', buttonName);

    expect(getSettings().limitBpm).toBe(expectedLimitBpm);
  });

  it('previews a drag without syncing it', async () => {
    const { sentTopics } = await renderSettings();

    dragSlider('Nudges before the alarm', [4, 5, 6]);

    expect(screen.getByText(/you get 6 nudges/)).toBeVisible();
    expect(sentTopics).toEqual([]);
  });

  it('syncs a drag once, on release', async () => {
    const { sentTopics } = await renderSettings();
    const releaseSlider = dragSlider('Heart rate limit', [98, 95, 90]);

    releaseSlider();

    expect(sentTopics).toEqual(['settings:update']);
  });

  it('syncs a hold once, on release', async () => {
    const { sentTopics, getSettings } = await renderSettings({ limitBpm: 100 });
    const button = screen.getByRole('button', { name: 'Increase Heart rate limit' });

    fireEvent(button, 'longPress');
    act(() => jest.advanceTimersByTime(100));
    act(() => jest.advanceTimersByTime(100));
    fireEvent(button, 'pressOut');

    expect(getSettings().limitBpm).toBe(102);
    expect(sentTopics).toEqual(['settings:update']);
  });

  it('saves a change that a screen reader makes without a drag', async () => {
    const { getSettings } = await renderSettings();

    fireEvent(getSlider('Snooze length'), 'RNCSliderValueChange', { nativeEvent: { value: 13 } });

    expect(getSettings().snoozeMin).toBe(13);
  });

  it('shows a later change from the watch after a drag', async () => {
    const { watch, timeline } = await renderSettings();
    setSlider('Snooze length', 20);
    await deliverMessages(timeline);

    watch.runtime.updateSettings({ snoozeMin: 5 });
    await deliverMessages(timeline);

    expect(getSlider('Snooze length')).toHaveAccessibilityValue({ text: '5 min' });
  });
});
