import { screen } from '@testing-library/react-native';
import type { HealthOutcome } from '../../../dev/health-fake';
import { createTestPair } from '../../support/createTestPair';
import { pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';

const TOGGLE_NAME = 'Save to Health Connect';

async function turnOnToggle(outcome: HealthOutcome) {
  const { phone } = createTestPair();
  phone.services.healthStore.setOutcome(outcome);
  await renderPhone(phone, { tab: 'Settings' });
  await pressControl('switch', TOGGLE_NAME);
  return phone.services.healthStore;
}

describe('HealthSection', () => {
  it('turns on when the permission is granted', async () => {
    await turnOnToggle('grant');

    expect(screen.getByRole('switch', { name: TOGGLE_NAME })).toBeChecked();
  });

  it('turns off again', async () => {
    await turnOnToggle('grant');

    await pressControl('switch', TOGGLE_NAME);

    expect(screen.getByRole('switch', { name: TOGGLE_NAME })).not.toBeChecked();
  });

  it('links to Health Connect after a refusal', async () => {
    const openSettings = jest.spyOn(await turnOnToggle('refuse'), 'openSettings');

    await pressControl('button', 'Open Health Connect');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('says so when the link does not open', async () => {
    jest.spyOn(await turnOnToggle('refuse'), 'openSettings').mockResolvedValue(false);

    await pressControl('button', 'Open Health Connect');

    expect(screen.getByText(/That didn’t open/)).toBeOnTheScreen();
  });

  it('removes the reason when a later request is granted', async () => {
    const healthStore = await turnOnToggle('refuse');
    healthStore.setOutcome('grant');

    await pressControl('switch', TOGGLE_NAME);

    expect(screen.queryByText('Permission wasn’t given')).toBeNull();
  });

  it('removes the reason when it is dismissed', async () => {
    await turnOnToggle('refuse');

    await pressControl('button', 'Dismiss the Health Connect message');

    expect(screen.queryByText('Permission wasn’t given')).toBeNull();
  });
});
