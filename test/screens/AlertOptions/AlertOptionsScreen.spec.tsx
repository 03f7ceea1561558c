import { act, screen } from '@testing-library/react-native';
import type { Settings } from '~/domain/settings';
import { deliverMessages, pressControl } from '../../support/phoneActions';
import { renderSettings } from '../../support/renderSettings';

async function renderAlertOptions(settings: Partial<Settings> = {}) {
  const pair = await renderSettings(settings);
  await pressControl('button', 'Gentler alerts');
  return pair;
}

describe('the switches', () => {
  it.each([
    ['Quiet hours', { quietHours: { startMin: 1320, endMin: 420 } }],
    ['Nudges only', { isAlarmEnabled: false }],
    ['Ignore brief dips', { isHysteresisEnabled: true }],
    ['Back under your limit', { statusVibrations: { recovery: true, budget: false } }],
    ['Budget running out', { statusVibrations: { recovery: false, budget: true } }],
  ])('send "%s" to the watch', async (name, expectedSettings) => {
    const { watch, timeline } = await renderAlertOptions();

    await pressControl('switch', name);
    await deliverMessages(timeline);

    expect(watch.getState().settings).toMatchObject(expectedSettings);
  });

  it('say when a change is waiting for the watch', async () => {
    const { link } = await renderAlertOptions();
    act(() => link.setStatus('outOfRange'));

    await pressControl('switch', 'Nudges only');

    expect(screen.getByText('Changes waiting for your watch')).toBeOnTheScreen();
  });

  it('report a failed write', async () => {
    const { phone } = await renderAlertOptions();
    phone.services.storage.setWritesFailing(true);

    await pressControl('switch', 'Nudges only');

    expect(screen.getByText('Couldn’t save on this phone')).toBeOnTheScreen();
  });
});

describe('quiet hours', () => {
  it.each([
    ['Increase Start time', 'No alerts from 22:15 to 07:00 (8 h 45 min).'],
    ['Increase End time', 'No alerts from 22:00 to 07:15 (9 h 15 min).'],
  ])('step by 15 minutes with "%s"', async (name, expectedText) => {
    await renderAlertOptions({ quietHours: { startMin: 1320, endMin: 420 } });

    await pressControl('button', name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['Increase Start time', 'Decrease End time'])(
    'disable "%s" before the times become equal',
    async (name) => {
      await renderAlertOptions({ quietHours: { startMin: 1425, endMin: 0 } });

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  it('keep their times when switched off and on', async () => {
    await renderAlertOptions({ quietHours: { startMin: 1380, endMin: 540 } });

    await pressControl('switch', 'Quiet hours');
    await pressControl('switch', 'Quiet hours');

    expect(screen.getByText('No alerts from 23:00 to 09:00 (10 h).')).toBeOnTheScreen();
  });
});
