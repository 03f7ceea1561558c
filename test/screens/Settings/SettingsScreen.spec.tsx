import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { Settings } from '~/domain/settings';
import type { WatchPermissions } from '~/domain/status';
import { createTestPair } from '../../support/createTestPair';
import { dragSlider, getSlider, pressControl, setSlider } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

async function renderSettings(
  settings: Partial<Settings> = {},
  permissions: Partial<WatchPermissions> = {},
) {
  const pair = createTestPair(settings, { isRunning: false });
  pair.watch.setPermissions(permissions);
  pair.timeline.advanceBy(1000);
  await renderPhone(pair.phone, { tab: 'Settings' });

  const sentTopics: string[] = [];
  pair.link.onSend(({ topic }) => sentTopics.push(topic));
  return {
    ...pair,
    sentTopics,
    getSettings: () => pair.phone.runtime.store.getState().settings,
    deliverMessages: () => act(async () => pair.timeline.advanceBy(1000)),
  };
}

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
    const { watch, deliverMessages } = await renderSettings();
    setSlider('Snooze length', 20);
    await deliverMessages();

    watch.runtime.updateSettings({ snoozeMin: 5 });
    await deliverMessages();

    expect(getSlider('Snooze length')).toHaveAccessibilityValue({ text: '5 min' });
  });
});

describe('choices', () => {
  it('sets the output of the alarm separately from that of nudges', async () => {
    const { getSettings } = await renderSettings();
    const alarmOutputs = within(screen.getByLabelText('Alarm with'));

    fireEvent.press(alarmOutputs.getByRole('radio', { name: 'Both' }));

    expect(getSettings()).toMatchObject({ nudgeOutput: 'vibrate', alarmOutput: 'both' });
  });

  it('says where "Try it" played', async () => {
    const { deliverMessages } = await renderSettings();

    await pressControl('button', 'Try it: nudge');
    await deliverMessages();

    expect(screen.getByText('Played on your phone and watch.')).toBeVisible();
  });

  it('sets the sampling mode', async () => {
    const { getSettings } = await renderSettings();

    await pressControl('radio', 'Battery saver');

    expect(getSettings().samplingMode).toBe('saver');
  });

  it('says that the fixed limit applies while there is no resting rate to follow', async () => {
    await renderSettings({ limitBpm: 95 });

    await pressControl('switch', 'Follow my resting rate');

    expect(screen.getByText(/your limit of 95 bpm applies/)).toBeVisible();
  });
});

describe('watch permissions', () => {
  it('lists only the missing ones', async () => {
    await renderSettings({}, { notifications: 'denied', steps: 'denied' });

    expect(screen.getByRole('button', { name: /^Allow on watch/ })).toHaveAccessibleName(
      'Allow on watch: Notifications',
    );
  });

  it('requests steps when activity awareness is turned on', async () => {
    const { watch, deliverMessages } = await renderSettings({}, { steps: 'denied' });

    await pressControl('switch', 'Allow more when I’m moving');
    await deliverMessages();

    expect(watch.services.permissions.getStatuses().steps).toBe('granted');
  });

  it('does not open the watch app when steps are already granted', async () => {
    const { phone } = await renderSettings();

    await pressControl('switch', 'Allow more when I’m moving');

    expect(phone.services.remoteLauncher.openedScreens).toEqual([]);
  });

  it('says that activity awareness needs steps', async () => {
    await renderSettings({ activityAware: true }, { steps: 'blocked' });

    expect(screen.getByText('Steps access needed')).toBeVisible();
  });
});

describe('a change while the watch is out of range', () => {
  async function changeLimitOutOfRange() {
    const pair = await renderSettings();
    act(() => pair.link.setStatus('outOfRange'));
    setSlider('Heart rate limit', 90);
    return pair;
  }

  it('is shown as waiting', async () => {
    await changeLimitOutOfRange();

    expect(screen.getByText('Changes waiting for your watch')).toBeVisible();
  });

  it('is shown as up to date after reconnecting', async () => {
    const { link, deliverMessages } = await changeLimitOutOfRange();

    act(() => link.setStatus('connected'));
    await deliverMessages();

    expect(screen.queryByText('Changes waiting for your watch')).toBeNull();
    expect(screen.getByText('Up to date on your watch')).toBeVisible();
  });
});

describe('about', () => {
  it('shows the disclaimer with the version', async () => {
    await renderSettings();

    expect(screen.getByText(/not a medical device or a supervised alarm/)).toBeVisible();
    expect(screen.getByText(/^Lento \d+\.\d+\.\d+$/)).toBeVisible();
  });

  it('opens the privacy policy', async () => {
    await renderSettings();

    await pressControl('button', 'Privacy');

    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeVisible();
  });
});
