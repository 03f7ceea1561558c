import { useShallow } from 'zustand/react/shallow';
import { selectIsLimitReduced } from '~/features/today/daySelectors';
import { presentReducedLimitControl } from '~/features/today/quickControls';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { QuickControl } from './QuickControl';

export function ReducedLimitControl() {
  const localizer = useLocalizer();
  const { updateSettings } = usePhoneRuntime();
  const date = usePhoneState((state) => state.today.date);
  const isOn = usePhoneState(selectIsLimitReduced);
  const view = usePhoneState(useShallow((state) => presentReducedLimitControl(state, localizer)));
  return (
    <QuickControl
      {...view}
      role="switch"
      aria-checked={isOn}
      icon={isOn ? 'cloud' : 'cloud-outline'}
      title={localizer.t('monitor.reducedLimit.title')}
      onPress={() => updateSettings({ reducedLimitDate: isOn ? null : date })}
    />
  );
}
