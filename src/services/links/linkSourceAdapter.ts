import type { Linking } from 'react-native';
import type { LinkSource } from './linkSource';

export function createLinkSource(
  linking: Pick<typeof Linking, 'getInitialURL' | 'addEventListener'>,
): LinkSource {
  return {
    getInitialUrl: () => linking.getInitialURL(),
    onOpenUrl(handler) {
      const subscription = linking.addEventListener('url', ({ url }) => handler(url));
      return () => subscription.remove();
    },
  };
}
