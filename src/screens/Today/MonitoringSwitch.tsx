import { useShallow } from 'zustand/react/shallow';
import { SwitchRow } from '~/components/controls/SwitchRow';
import { presentMonitoringSwitch } from '~/features/today/monitoringSwitch';
import { useStopGuard } from '~/features/today/useStopGuard';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';

export function MonitoringSwitch() {
  const localizer = useLocalizer();
  const { setRunning } = usePhoneRuntime();
  const view = usePhoneState(useShallow((state) => presentMonitoringSwitch(state, localizer)));
  const isStopGuarded = useStopGuard();
  return (
    <SwitchRow
      title={localizer.t('today.monitoring.title')}
      titleWeight="semibold"
      subtitle={view.note}
      value={view.isOn}
      disabled={view.isDisabled || isStopGuarded}
      onChange={setRunning}
    />
  );
}
