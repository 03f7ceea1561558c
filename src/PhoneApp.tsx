import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/primitives/ErrorBoundary';
import { UiProvider } from './components/primitives/UiProvider';
import { AppNavigation } from './navigation/AppNavigation';
import { CrashScreen } from './screens/Crash/CrashScreen';
import { SplashScreen } from './screens/Splash/SplashScreen';
import type { LinkSource } from './services/links/linkSource';
import type { PhoneRuntime } from './state/createPhoneRuntime';
import { PhoneRuntimeContext } from './state/phoneContext';
import { darkColors, lightColors } from './theme/colors';

interface PhoneAppProps {
  runtime: PhoneRuntime;
  linkSource: LinkSource;
}

export function PhoneApp({ runtime, linkSource }: PhoneAppProps) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const { logger } = runtime.services;

  return (
    <PhoneRuntimeContext value={runtime}>
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <StatusBar style="auto" />
        <UiProvider colors={colors} localizer={runtime.localizer} splash={<SplashScreen />}>
          <ErrorBoundary
            renderFallback={(retry) => <CrashScreen onRetry={retry} />}
            onError={(error) => logger.logError('A phone screen failed to render', error)}
          >
            <AppNavigation linkSource={linkSource} />
          </ErrorBoundary>
        </UiProvider>
      </SafeAreaProvider>
    </PhoneRuntimeContext>
  );
}
