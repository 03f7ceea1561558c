import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import type { Settings } from '~/domain/settings';
import { createTestPair } from '../../support/createTestPair';
import { createTestWatch } from '../../support/createTestWatch';
import { renderWatch } from '../../support/renderWatch';

jest.useFakeTimers();

async function renderQuickSettings(settings: Partial<Settings> = {}) {
  const watch = createTestWatch(settings, { isRunning: false });
  await renderWatch(watch, { page: 'quickSettings' });
  return watch;
}

function holdButton(name: string, repeatCount: number): void {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex += 1) {
    act(() => jest.advanceTimersByTime(100));
  }
}

describe('the steppers', () => {
  it.each([
    ['Increase Limit', { limitBpm: 101 }],
    ['Decrease Limit', { limitBpm: 99 }],
    ['Increase Snooze', { snoozeMin: 11 }],
    ['Decrease Snooze', { snoozeMin: 9 }],
  ])('saves one step at a tap on %s', async (name, expectedSettings) => {
    const watch = await renderQuickSettings();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(watch.getState().settings).toMatchObject(expectedSettings);
  });

  it.each([
    ['Increase Limit', { limitBpm: 200 }],
    ['Decrease Limit', { limitBpm: 40 }],
    ['Increase Snooze', { snoozeMin: 60 }],
    ['Decrease Snooze', { snoozeMin: 1 }],
  ])('disables %s at %j', async (name, settings) => {
    await renderQuickSettings(settings);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('shows the steps of a hold without saving them', async () => {
    const watch = await renderQuickSettings({ limitBpm: 100 });

    holdButton('Decrease Limit', 5);

    expect(screen.getByLabelText('Limit, 95 bpm')).toBeOnTheScreen();
    expect(watch.getState().settings.limitBpm).toBe(100);
  });

  it.each([
    { limitBpm: 100, expectedLimitBpm: 105 },
    { limitBpm: 198, expectedLimitBpm: 200 },
  ])(
    'saves $expectedLimitBpm when a hold of five steps from $limitBpm ends',
    async ({ limitBpm, expectedLimitBpm }) => {
      const watch = await renderQuickSettings({ limitBpm });
      holdButton('Increase Limit', 5);

      fireEvent(screen.getByRole('button', { name: 'Increase Limit' }), 'pressOut');

      expect(watch.getState().settings.limitBpm).toBe(expectedLimitBpm);
    },
  );

  it('changes the offset while the adaptive limit is in force', async () => {
    const watch = createTestWatch({ adaptiveLimit: true }, { isScreenOn: false });
    watch.simulateHeartRate({ bpm: 60, durationSec: 15 * 3600 });
    watch.services.display.setScreenState('on');
    await renderWatch(watch, { page: 'quickSettings' });

    fireEvent.press(screen.getByRole('button', { name: 'Increase Limit' }));

    expect(screen.getByLabelText('Limit, 76 bpm, your resting rate plus 16')).toBeOnTheScreen();
    expect(watch.getState().settings).toMatchObject({ adaptiveOffsetBpm: 16, limitBpm: 100 });
  });
});

describe('More on phone', () => {
  it('opens the settings on a connected phone', async () => {
    const { watch } = createTestPair();
    await renderWatch(watch, { page: 'quickSettings' });

    await fireEventAsync.press(screen.getByRole('button', { name: 'More on phone' }));

    expect(watch.services.remoteLauncher.openedScreens).toEqual(['settings']);
  });

  it('says to continue on a connected phone', async () => {
    await renderWatch(createTestPair().watch, { page: 'quickSettings' });

    await fireEventAsync.press(screen.getByRole('button', { name: 'More on phone' }));

    expect(screen.getByText('Continue on your phone')).toBeOnTheScreen();
  });

  it('says when the phone is unreachable', async () => {
    await renderQuickSettings();

    await fireEventAsync.press(screen.getByRole('button', { name: 'More on phone' }));

    expect(screen.getByText(/Can’t reach your phone/)).toBeOnTheScreen();
  });

  it('discards its result when the screen turns off', async () => {
    const { watch } = createTestPair();
    await renderWatch(watch, { page: 'quickSettings' });
    await fireEventAsync.press(screen.getByRole('button', { name: 'More on phone' }));

    act(() => watch.services.display.setScreenState('off'));
    act(() => watch.services.display.setScreenState('on'));

    expect(screen.getByRole('button', { name: 'More on phone' })).toBeOnTheScreen();
  });

  it('returns to the steppers when its result is closed', async () => {
    await renderQuickSettings();
    await fireEventAsync.press(screen.getByRole('button', { name: 'More on phone' }));

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByLabelText('Limit, 100 bpm')).toBeOnTheScreen();
  });
});

describe('missing permissions', () => {
  it('offers a missing permission with its reason', async () => {
    const watch = await renderQuickSettings();

    act(() => watch.setPermissions({ notifications: 'denied' }));

    expect(screen.getByRole('button', { name: /^Allow/ })).toHaveAccessibleName(
      'Allow Notifications. Lets you snooze from the watch face.',
    );
  });

  it('removes the offer once the permission is granted', async () => {
    const watch = await renderQuickSettings();
    act(() => watch.setPermissions({ notifications: 'denied' }));

    await fireEventAsync.press(screen.getByRole('button', { name: /^Allow Notifications/ }));

    expect(screen.queryByRole('button', { name: /^Allow/ })).not.toBeOnTheScreen();
  });
});
