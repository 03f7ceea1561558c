import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useColors } from '~/hooks/useColors';
import type { LinkSource } from '~/services/links/linkSource';
import { RootNavigator } from './RootNavigator';
import type { RootParams } from './routes';
import { useDeepLinks } from './useDeepLinks';

export function AppNavigation({ linkSource }: { linkSource: LinkSource }) {
  const { background } = useColors();
  const navigationRef = useNavigationContainerRef<RootParams>();
  useDeepLinks(linkSource, navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
