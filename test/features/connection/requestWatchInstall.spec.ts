import { requestWatchInstall } from '~/features/connection/requestWatchInstall';

function createServices(canOpenOnWatch: boolean, canOpenOnPhone: boolean) {
  return {
    remoteLauncher: {
      openStoreListing: jest.fn().mockResolvedValue(canOpenOnWatch),
      openApp: jest.fn(),
    },
    storeBrowser: { openStoreListing: jest.fn().mockResolvedValue(canOpenOnPhone) },
  };
}

describe('requestWatchInstall', () => {
  it('opens the listing only on the watch when that succeeds', async () => {
    const services = createServices(true, true);

    expect(await requestWatchInstall(services)).toBe('openedOnWatch');
    expect(services.storeBrowser.openStoreListing).not.toHaveBeenCalled();
  });

  it('falls back to the browser on the phone', async () => {
    expect(await requestWatchInstall(createServices(false, true))).toBe('openedOnPhone');
  });

  it('fails when neither device opens the listing', async () => {
    expect(await requestWatchInstall(createServices(false, false))).toBe('failed');
  });
});
