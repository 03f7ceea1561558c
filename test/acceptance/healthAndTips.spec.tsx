import { act } from '@testing-library/react-native';
import { createTestPair } from '../support/createTestPair';
import { pressControl } from '../support/phoneActions';
import { renderPair } from '../support/renderPair';
import { renderPhone } from '../support/renderPhone';

describe('check 11: refusing the health data store permission', () => {
  async function refusePermission() {
    const pair = createTestPair({ limitBpm: 90, delaySec: 10 });
    pair.phone.services.healthStore.setOutcome('refuse');
    const screens = await renderPair(pair, { tab: 'Settings' });
    await pressControl('switch', 'Save to Health Connect');
    return { ...pair, ...screens };
  }

  it('leaves the toggle off', async () => {
    const { phoneScreen } = await refusePermission();

    expect(phoneScreen.getByRole('switch', { name: 'Save to Health Connect' })).not.toBeChecked();
  });

  it('shows a message', async () => {
    const { phoneScreen } = await refusePermission();

    expect(phoneScreen.getByText('Permission wasn’t given')).toBeOnTheScreen();
  });

  it('does not affect monitoring', async () => {
    const { watch, watchScreen } = await refusePermission();

    await act(async () => watch.simulateHeartRate({ bpm: 95, durationSec: 12 }));

    expect(watchScreen.getByText(/^Nudging/)).toBeOnTheScreen();
  });
});

describe('check 12: cancelling a tip purchase', () => {
  async function cancelPurchase() {
    const pair = createTestPair({ limitBpm: 90 });
    pair.phone.services.tipBilling.setOutcome('cancel');
    const phoneScreen = await renderPhone(pair.phone, { tab: 'Settings' });
    const listTexts = () => phoneScreen.getAllByText(/\w/).map(({ props }) => props.children);
    const initialTexts = listTexts();
    await pressControl('button', 'Small tip, £1.99');
    return { ...pair, phoneScreen, initialTexts, listTexts };
  }

  it('shows no error or other message', async () => {
    const { initialTexts, listTexts } = await cancelPurchase();

    expect(listTexts()).toEqual(initialTexts);
  });

  it('leaves the tips available', async () => {
    const { phoneScreen } = await cancelPurchase();

    expect(phoneScreen.getByRole('button', { name: 'Small tip, £1.99' })).toBeEnabled();
  });

  it.each(['Follow my resting rate', 'Save to Health Connect'])(
    'leaves "%s" available',
    async (name) => {
      const { phoneScreen } = await cancelPurchase();

      await pressControl('switch', name);

      expect(phoneScreen.getByRole('switch', { name })).toBeChecked();
    },
  );
});
