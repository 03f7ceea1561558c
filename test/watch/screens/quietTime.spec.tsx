import { act, fireEvent, screen } from '@testing-library/react-native';
import { MS_PER_HOUR, MS_PER_MIN } from '~/domain/time';
import { createTestWatch } from '../../support/createTestWatch';
import { renderWatch } from '../../support/renderWatch';

jest.useFakeTimers();

const MUTE = { alertsMutedUntil: Date.parse('2027-01-09T10:01:00Z') };

describe('quiet time', () => {
  it.each([
    ['Quiet for 1 hour', 1],
    ['Quiet for 2 hours', 2],
    ['Quiet for 4 hours', 4],
  ])('starts at a tap on "%s"', async (name, durationHours) => {
    const watch = createTestWatch();
    await renderWatch(watch, { page: 'quickSettings' });

    fireEvent.press(screen.getByRole('button', { name }));

    expect(watch.getState().monitor.quietUntil).toBe(
      watch.timeline.getTs() + durationHours * MS_PER_HOUR,
    );
  });

  it('ends early', async () => {
    const watch = createTestWatch(MUTE);
    await renderWatch(watch, { page: 'quickSettings' });

    fireEvent.press(screen.getByRole('button', { name: 'End quiet time' }));

    expect(watch.getState().monitor.quietUntil).toBeNull();
  });

  it('leaves quick settings when it ends by itself', async () => {
    const watch = createTestWatch(MUTE);
    await renderWatch(watch, { page: 'quickSettings' });

    act(() => watch.timeline.advanceBy(MS_PER_MIN));

    expect(screen.getByText('Quiet for')).toBeOnTheScreen();
  });

  it.each([
    { isWorn: true, name: 'until 10:01' },
    { isWorn: false, name: 'No reading' },
  ])('is named on the dial above "$name"', async ({ isWorn, name }) => {
    const watch = createTestWatch(MUTE);
    watch.services.sensors.setWrist({ isWorn });

    await renderWatch(watch);

    expect(screen.getByText('Quiet')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('is shown in ambient mode', async () => {
    const watch = createTestWatch(MUTE);
    watch.services.display.setScreenState('ambient');

    await renderWatch(watch);

    expect(screen.getByText('Quiet until 10:01')).toBeOnTheScreen();
  });
});
