import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createTestWatch } from '../../support/createTestWatch';
import { renderWatch } from '../../support/renderWatch';

jest.useFakeTimers();

// React Native's Jest preset replaces this native command with a mock function.
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

beforeEach(() => scrollTo.mockClear());

describe('paging', () => {
  it('indicates the selected page', async () => {
    await renderWatch(createTestWatch(), { page: 'dayLog' });

    expect(screen.getByRole('img', { name: 'Page 2 of 3' })).toBeOnTheScreen();
  });

  it.each([
    { page: 'live', isSensorExpectedOn: true },
    { page: 'dayLog', isSensorExpectedOn: false },
  ] as const)(
    'samples continuously on the $page page: $isSensorExpectedOn',
    async ({ page, isSensorExpectedOn }) => {
      const watch = createTestWatch();
      await renderWatch(watch, { page });

      act(() => watch.simulateHeartRate({ bpm: 72, durationSec: 60 }));

      expect(watch.services.sensors.isHeartRateOn()).toBe(isSensorExpectedOn);
    },
  );

  it('turns to the Live page at a nudge', async () => {
    const watch = createTestWatch();
    await renderWatch(watch, { page: 'quickSettings' });

    act(() => watch.simulateHeartRate({ bpm: 110, durationSec: 12 }));

    expect(scrollTo).toHaveBeenLastCalledWith({ x: 0, animated: false });
    expect(screen.getByRole('heading', { name: 'Nudging' })).toBeOnTheScreen();
  });

  it('cannot be swiped during a nudge', async () => {
    const watch = createTestWatch();
    await renderWatch(watch);

    act(() => watch.simulateHeartRate({ bpm: 110, durationSec: 12 }));

    expect(screen.getByTestId('watch-pager')).toHaveProp('scrollEnabled', false);
  });

  it('turns to the Live page when the tile opens the app', async () => {
    const watch = createTestWatch();
    await renderWatch(watch, { page: 'quickSettings' });

    act(() => watch.services.display.relaunchApp());

    expect(scrollTo).toHaveBeenLastCalledWith({ x: 0, animated: false });
    expect(screen.getByRole('heading', { name: 'Watching' })).toBeOnTheScreen();
  });

  it('wakes on the page that was open, with the events that it missed', async () => {
    const watch = createTestWatch();
    await renderWatch(watch, { page: 'dayLog' });
    act(() => watch.services.display.setScreenState('off'));
    watch.runtime.stopMonitoring();

    act(() => watch.services.display.setScreenState('on'));

    expect(screen.getByText('Stopped')).toBeOnTheScreen();
  });
});

describe('the crown', () => {
  it.each([
    { page: 'dayLog', text: 'Today', distance: 40, expectedOffset: 40 },
    { page: 'quickSettings', text: 'Limit', distance: 40, expectedOffset: 40 },
    { page: 'quickSettings', text: 'Limit', distance: 500, expectedOffset: 108 },
    { page: 'quickSettings', text: 'Limit', distance: -40, expectedOffset: 0 },
  ] as const)(
    'scrolls only the $page page, to $expectedOffset dp, at a turn of $distance dp',
    async ({ page, text, distance, expectedOffset }) => {
      const watch = createTestWatch();
      await renderWatch(watch, { page });
      fireEvent(screen.getByText(text), 'contentSizeChange', 192, 300);

      act(() => watch.services.display.rotateCrown(distance));

      expect(scrollTo.mock.calls).toEqual([[{ y: expectedOffset, animated: false }]]);
    },
  );
});
