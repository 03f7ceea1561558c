import { act, fireEvent } from '@testing-library/react-native';
import { createTestPair } from '../support/createTestPair';
import { getSlider, setSlider } from '../support/phoneActions';
import { renderPair } from '../support/renderPair';
import { swipeToPage } from '../support/renderWatch';

describe('check 6: a limit changed on the phone reaches a connected watch', () => {
  it('shows 100 on the watch within 10 s', async () => {
    const pair = createTestPair({ limitBpm: 90 });
    const { watchScreen } = await renderPair(pair, { tab: 'Settings' });
    swipeToPage('quickSettings');

    setSlider('Heart rate limit', 100);
    await act(async () => pair.timeline.advanceBy(10_000));

    expect(watchScreen.getByLabelText('Limit, 100 bpm')).toBeOnTheScreen();
  });
});

describe('check 7: a snooze changed on a disconnected watch reaches the phone', () => {
  it('shows the watch’s value on the phone after reconnecting', async () => {
    const pair = createTestPair({ snoozeMin: 10 });
    pair.link.setStatus('outOfRange');
    const { watchScreen } = await renderPair(pair, { tab: 'Settings' });
    swipeToPage('quickSettings');
    fireEvent.press(watchScreen.getByRole('button', { name: 'Increase Snooze' }));

    await act(async () => {
      pair.link.setStatus('connected');
      pair.timeline.advanceBy(1000);
    });

    expect(getSlider('Snooze length')).toHaveAccessibilityValue({ text: /^11\smin/ });
  });
});
