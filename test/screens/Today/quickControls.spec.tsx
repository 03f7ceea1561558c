import { act, screen } from '@testing-library/react-native';
import type { Settings } from '~/domain/settings';
import { createTestPair } from '../../support/createTestPair';
import { deliverMessages, pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

const MUTE = { alertsMutedUntil: Date.parse('2027-01-09T11:00:00Z') };

async function renderToday(settings: Partial<Settings> = {}) {
  const pair = createTestPair(settings);
  await renderPhone(pair.phone);
  return pair;
}

describe('quiet time', () => {
  it('shows its end once the watch has confirmed it', async () => {
    const { timeline } = await renderToday();

    await pressControl('button', 'Quiet time');
    await pressControl('button', 'Quiet for 2 hours');
    await deliverMessages(timeline);

    expect(screen.getByText('Until 12:00')).toBeOnTheScreen();
  });

  it('is not claimed while the watch is out of range', async () => {
    const { link } = await renderToday();
    act(() => link.setStatus('outOfRange'));

    await pressControl('button', 'Quiet time');
    await pressControl('button', 'Quiet for 1 hour');

    expect(screen.getByText('Waiting for watch')).toBeOnTheScreen();
    expect(screen.queryByText('Quiet')).toBeNull();
  });

  it('ends early on the watch', async () => {
    const { watch, timeline } = await renderToday(MUTE);

    await pressControl('button', 'Quiet time');
    await pressControl('button', 'End quiet time');
    await deliverMessages(timeline);

    expect(watch.getState().monitor.quietUntil).toBeNull();
  });

  it('stays visible without a reading', async () => {
    const { watch, timeline } = await renderToday(MUTE);

    watch.services.sensors.setWrist({ isWorn: false });
    await deliverMessages(timeline);

    expect(screen.getByLabelText(/^No reading\. Quiet\./)).toBeOnTheScreen();
  });

  it('closes its sheet with the close button', async () => {
    await renderToday();
    await pressControl('button', 'Quiet time');

    await pressControl('button', 'Close');

    expect(screen.queryByRole('heading', { name: 'Quiet time' })).toBeNull();
  });

  it('links to the quiet hours', async () => {
    await renderToday();

    await pressControl('button', 'Quiet time');
    await pressControl('button', 'Quiet hours');

    expect(screen.getByRole('switch', { name: 'Quiet hours' })).toBeOnTheScreen();
  });
});

describe('a low day', () => {
  it.each([
    { reducedLimitDate: null, expectedLimit: 90 },
    { reducedLimitDate: '2027-01-09', expectedLimit: 100 },
  ])(
    'sets the limit to $expectedLimit with one tap',
    async ({ reducedLimitDate, expectedLimit }) => {
      const { watch, timeline } = await renderToday({ reducedLimitDate });

      await pressControl('switch', 'Low day');
      await deliverMessages(timeline);

      expect(watch.getState().monitor.effectiveLimit).toBe(expectedLimit);
    },
  );

  it('keeps the reported budget until the watch confirms it', async () => {
    const { watch, link } = await renderToday();
    await act(async () => watch.simulateHeartRate({ bpm: 72, durationSec: 60 }));
    act(() => link.setStatus('outOfRange'));

    await pressControl('switch', 'Low day');

    expect(screen.getByText('30 min left')).toBeOnTheScreen();
  });

  it('halves the budget', async () => {
    await renderToday({ reducedLimitDate: '2027-01-09' });

    expect(screen.getByText('0 of 15 used')).toBeOnTheScreen();
  });
});
