import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '~/components/primitives/ErrorBoundary';
import { UiProvider } from '~/components/primitives/UiProvider';
import { useLayoutWidth } from '~/hooks/useLayoutWidth';
import { watchColors } from '~/theme/colors';
import { DiameterContext } from './hooks/useDiameter';
import { CrashScreen } from './screens/CrashScreen';
import { WatchScreens } from './screens/WatchScreens';
import { WatchRuntimeContext } from './state/watchContext';
import type { WatchRuntime } from './state/watchRuntime';

/** Fills its parent and takes that width as the diameter of the round screen. */
export function WatchApp({ runtime }: { runtime: WatchRuntime }) {
  const { width, onLayout } = useLayoutWidth();
  const { logger } = runtime.services;
  return (
    <View testID="watch-app" onLayout={onLayout} style={styles.app}>
      <WatchRuntimeContext value={runtime}>
        <DiameterContext value={width}>
          <UiProvider colors={watchColors} localizer={runtime.localizer}>
            <ErrorBoundary
              renderFallback={(retry) => <CrashScreen onRetry={retry} />}
              onError={(error) => logger.logError('A watch screen failed to render', error)}
            >
              {width > 0 && <WatchScreens />}
            </ErrorBoundary>
          </UiProvider>
        </DiameterContext>
      </WatchRuntimeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: watchColors.background },
});
