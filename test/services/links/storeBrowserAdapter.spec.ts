import { createStoreBrowser } from '~/services/links/storeBrowserAdapter';
import { createFakeLogger } from '../../../dev/platform-fake';

describe('createStoreBrowser', () => {
  it('opens the Play listing of the application id', async () => {
    const openBrowserAsync = jest.fn().mockResolvedValue({ type: 'opened' });
    const storeBrowser = createStoreBrowser({ openBrowserAsync }, createFakeLogger());

    expect(await storeBrowser.openStoreListing()).toBe(true);
    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://play.google.com/store/apps/details?id=app.lento.pacing',
    );
  });

  it('resolves to false when no browser opens', async () => {
    const openBrowserAsync = jest.fn().mockRejectedValue(new Error('No matching activity'));
    const storeBrowser = createStoreBrowser({ openBrowserAsync }, createFakeLogger());

    expect(await storeBrowser.openStoreListing()).toBe(false);
  });
});
