import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { LinkSource } from '~/services/links/linkSource';
import { usePhoneRuntime } from '~/state/phoneContext';
import type { RootParams, TabParams } from './routes';

/** Opens the screen that each link names. An unknown link only brings the app to the front. */
export function useDeepLinks(
  linkSource: LinkSource,
  navigation: NavigationContainerRef<RootParams>,
): void {
  const { store } = usePhoneRuntime();

  useEffect(() => {
    function openTab(screen: keyof TabParams): void {
      if (!store.getState().isFirstRunComplete) return;
      // `pop` closes any sheet or detail screen that covers the tabs.
      navigation.navigate('Tabs', { screen }, { pop: true });
    }

    function openUrl(url: string | null): void {
      if (url === 'lento://today') openTab('Today');
      if (url === 'lento://settings') openTab('Settings');
      if (url === 'lento://privacy') navigation.navigate('Privacy');
    }

    void linkSource.getInitialUrl().then(openUrl);
    return linkSource.onOpenUrl(openUrl);
  }, [linkSource, navigation, store]);
}
