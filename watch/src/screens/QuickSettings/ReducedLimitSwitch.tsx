import { useShallow } from 'zustand/react/shallow';
import { presentReducedLimit } from '~/features/monitor/reducedLimit';
import { useLocalizer } from '~/hooks/useLocalizer';
import { PillButton } from '../../components/PillButton';
import { WatchText } from '../../components/WatchText';
import { selectDayLimitSource } from '../../features/quickSettings/presentation';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime } from '../../state/watchContext';

export function ReducedLimitSwitch() {
  const localizer = useLocalizer();
  const { updateSettings } = useWatchRuntime();
  const source = useVisibleState(useShallow(selectDayLimitSource));
  const { isOn, detail } = presentReducedLimit(source, localizer);

  return (
    <>
      <PillButton
        role="switch"
        aria-checked={isOn}
        label={localizer.t('monitor.reducedLimit.title')}
        icon={isOn ? 'checkmark-circle' : 'ellipse-outline'}
        variant={isOn ? 'info' : 'neutral'}
        onPress={() => updateSettings({ reducedLimitDate: isOn ? null : source.date })}
      />
      <WatchText variant="detail" color={isOn ? 'info' : 'textMuted'} aria-live="polite">
        {detail}
      </WatchText>
    </>
  );
}
