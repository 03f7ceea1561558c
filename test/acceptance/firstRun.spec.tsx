import { act, screen } from '@testing-library/react-native';
import { createFreshPair } from '../support/createTestPair';
import { pressControl, setSlider } from '../support/phoneActions';
import { renderPhone } from '../support/renderPhone';

async function finishFirstRun(limitBpm: number) {
  const pair = createFreshPair();
  await renderPhone(pair.phone);
  await pressControl('button', 'I understand');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Continue');
  setSlider('Heart rate limit', limitBpm);
  await pressControl('button', 'Finish');
  await act(async () => pair.timeline.advanceBy(1000));
  return pair;
}

describe('check 1: a fresh install after first run with limit 90', () => {
  it('shows the switch off', async () => {
    await finishFirstRun(90);

    expect(screen.getByRole('switch', { name: 'Monitoring' })).not.toBeChecked();
  });

  it('shows an empty graph with the limit', async () => {
    await finishFirstRun(90);

    expect(
      screen.getByLabelText('Heart rate graph. No readings. The limit is 90 bpm.'),
    ).toBeOnTheScreen();
  });

  it('shows "No events today"', async () => {
    await finishFirstRun(90);

    expect(screen.getByText('No events today')).toBeOnTheScreen();
  });

  it('has the limit on the watch', async () => {
    const { watch } = await finishFirstRun(90);

    expect(watch.getState().settings.limitBpm).toBe(90);
  });
});
