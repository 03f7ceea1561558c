import { AppText } from '~/components/primitives/AppText';
import { UiProvider } from '~/components/primitives/UiProvider';
import { watchColors } from '~/theme/colors';
import type { WatchRuntime } from './state/watchRuntime';

export function WatchApp({ runtime }: { runtime: WatchRuntime }) {
  return (
    <UiProvider colors={watchColors} localizer={runtime.localizer}>
      <AppText>{runtime.localizer.t('common.appName')}</AppText>
    </UiProvider>
  );
}
