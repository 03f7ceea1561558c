import { act } from '@testing-library/react-native';
import { createTestPair } from '../support/createTestPair';
import { renderPhone } from '../support/renderPhone';

describe('check 8: a budget of 30 min with 20 min spent above the limit', () => {
  async function spendTwentyMinutesAbove() {
    const pair = createTestPair({ limitBpm: 90, dailyBudgetMin: 30 });
    const phoneScreen = await renderPhone(pair.phone);
    await act(async () => {
      pair.watch.simulateHeartRate({ bpm: 95, durationSec: 1200 });
      pair.watch.simulateHeartRate({ bpm: 85, durationSec: 1 });
      // The tile is visible only after the wearer has left the app.
      pair.watch.services.display.setScreenState('off');
    });
    return { ...pair, phoneScreen };
  }

  it('shows 10 min left on the gauge of Today', async () => {
    const { phoneScreen } = await spendTwentyMinutesAbove();

    const gauge = phoneScreen.getByRole('progressbar', { name: 'Daily budget' });

    expect(gauge).toHaveTextContent(/10 min left/);
    expect(gauge).toHaveAccessibilityValue({ text: '10 min left, 20 of 30 used' });
  });

  it('shows 10 min left on the gauge of the tile', async () => {
    const { watch, timeline } = await spendTwentyMinutesAbove();

    const tile = watch.services.surfaces.tile.getContent(timeline.getTs());

    expect(tile).toMatchObject({ footerText: '10 min left', budgetFraction: 1 / 3 });
  });
});
