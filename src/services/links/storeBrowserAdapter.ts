import type { Logger } from '../platform/logger';
import type { StoreBrowser } from './storeBrowser';

const STORE_LISTING_URL = 'https://play.google.com/store/apps/details?id=app.lento.pacing';

/** `webBrowser` is the `expo-web-browser` module. */
export function createStoreBrowser(
  webBrowser: { openBrowserAsync: (url: string) => Promise<unknown> },
  logger: Logger,
): StoreBrowser {
  return {
    async openStoreListing() {
      try {
        await webBrowser.openBrowserAsync(STORE_LISTING_URL);
        return true;
      } catch (error) {
        logger.logWarning(`openBrowserAsync failed for ${STORE_LISTING_URL}`, error);
        return false;
      }
    },
  };
}
