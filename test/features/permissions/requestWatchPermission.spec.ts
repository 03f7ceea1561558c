import { requestWatchPermission } from '~/features/permissions/requestWatchPermission';
import { createTestPair } from '../../support/createTestPair';

describe('requestWatchPermission', () => {
  it('sends no command when the watch app does not open', async () => {
    const { phone } = createTestPair();
    jest.spyOn(phone.services.remoteLauncher, 'openApp').mockResolvedValue(false);
    const sendCommand = jest.spyOn(phone.runtime, 'sendCommand');

    expect(await requestWatchPermission(phone.runtime, 'steps')).toBe('failed');
    expect(sendCommand).not.toHaveBeenCalled();
  });

  it.each([
    [true, 'sent'],
    [false, 'failed'],
  ])('maps a confirmation of %s to "%s"', async (isConfirmed, expectedOutcome) => {
    const { phone } = createTestPair();
    jest.spyOn(phone.runtime, 'sendCommand').mockResolvedValue(isConfirmed);

    expect(await requestWatchPermission(phone.runtime, 'steps')).toBe(expectedOutcome);
  });
});
