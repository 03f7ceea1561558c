import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { describeSettingsSync } from '~/features/settings/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneState } from '~/state/phoneContext';

export function SettingsHeader() {
  const localizer = useLocalizer();
  const syncStatus = usePhoneState((state) => describeSettingsSync(state, localizer));
  return <ScreenHeader title={localizer.t('app.tabs.Settings')} subtitle={syncStatus} />;
}
