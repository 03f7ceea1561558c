import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { deliverMessages, getSlider, pressControl, setSlider } from '../../support/phoneActions';
import { renderSettings } from '../../support/renderSettings';

describe('choices', () => {
  it('sets the output of the alarm separately from that of nudges', async () => {
    const { getSettings } = await renderSettings();
    const alarmOutputs = within(screen.getByLabelText('Alarm with'));

    fireEvent.press(alarmOutputs.getByRole('radio', { name: 'Both' }));

    expect(getSettings()).toMatchObject({ nudgeOutput: 'vibrate', alarmOutput: 'both' });
  });

  it('hides the alarm rows when the alarm is disabled', async () => {
    await renderSettings({ isAlarmEnabled: false });

    expect(screen.queryByText(/^(Nudges before the alarm|Alarm with)$/)).toBeNull();
  });

  it('says where "Try it" played', async () => {
    const { timeline } = await renderSettings();

    await pressControl('button', 'Try it: nudge');
    await deliverMessages(timeline);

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

  it.each(['Allow more when I’m moving', 'Check sooner when I move'])(
    'requests steps when "%s" is turned on',
    async (name) => {
      const { watch, timeline } = await renderSettings({}, { steps: 'denied' });

      await pressControl('switch', name);
      await deliverMessages(timeline);

      expect(watch.services.permissions.getStatuses().steps).toBe('granted');
    },
  );

  it('does not open the watch app when steps are already granted', async () => {
    const { phone } = await renderSettings();

    await pressControl('switch', 'Allow more when I’m moving');

    expect(phone.services.remoteLauncher.openedScreens).toEqual([]);
  });

  it('says that activity awareness needs steps', async () => {
    await renderSettings({ activityAware: true }, { steps: 'blocked' });

    expect(screen.getByText('Your watch needs physical activity access')).toBeVisible();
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
    const { link, timeline } = await changeLimitOutOfRange();

    act(() => link.setStatus('connected'));
    await deliverMessages(timeline);

    expect(screen.queryByText('Changes waiting for your watch')).toBeNull();
    expect(screen.getByText('Up to date on your watch')).toBeVisible();
  });
});

describe('on a low day', () => {
  it.each(['Low day: 90 bpm', 'Low day: 15 min', /^Above 90 for 10 s/])(
    'states %s',
    async (text) => {
      await renderSettings({ reducedLimitDate: '2027-01-09' });

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('keeps the usual limit on its slider', async () => {
    await renderSettings({ reducedLimitDate: '2027-01-09' });

    expect(getSlider('Heart rate limit')).toHaveAccessibilityValue({ text: '100 bpm' });
  });
});

describe('triggered sampling', () => {
  it('is enabled on the watch by its switch', async () => {
    const { watch, timeline } = await renderSettings();

    await pressControl('switch', 'Check sooner when I move');
    await deliverMessages(timeline);

    expect(watch.getState().settings.isTriggeredSamplingEnabled).toBe(true);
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
