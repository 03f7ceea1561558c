import { act, screen } from '@testing-library/react-native';
import type { Settings } from '~/domain/settings';
import { MS_PER_SEC } from '~/domain/time';
import { createTestPair } from '../../support/createTestPair';
import { getSlider, pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

async function renderSettings(settings: Partial<Settings> = {}) {
  const pair = createTestPair(settings);
  await renderPhone(pair.phone, { tab: 'Settings' });
  return { ...pair, deliverMessages: () => act(async () => pair.timeline.advanceBy(MS_PER_SEC)) };
}

it('hides the alarm rows when the alarm is disabled', async () => {
  await renderSettings({ isAlarmEnabled: false });

  expect(screen.queryByText(/^(Nudges before the alarm|Alarm with)$/)).toBeNull();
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
    const { watch, deliverMessages } = await renderSettings();

    await pressControl('switch', 'Check sooner when I move');
    await deliverMessages();

    expect(watch.getState().settings.isTriggeredSamplingEnabled).toBe(true);
  });

  it('requests a missing steps permission', async () => {
    const { watch, deliverMessages } = await renderSettings();
    watch.setPermissions({ steps: 'denied' });
    await deliverMessages();
    const requestPermission = jest.spyOn(watch.services.permissions, 'requestPermission');

    await pressControl('switch', 'Check sooner when I move');
    await deliverMessages();

    expect(requestPermission).toHaveBeenCalledWith('steps');
  });
});
