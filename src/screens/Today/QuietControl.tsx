import { useShallow } from 'zustand/react/shallow';
import { MS_PER_MIN } from '~/domain/time';
import { presentQuietControl, selectQuietControlSource } from '~/features/today/quickControls';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneState } from '~/state/phoneContext';
import { usePhoneNow } from '~/state/usePhoneNow';
import { QuickControl } from './QuickControl';

export function QuietControl({ onPress }: { onPress: () => void }) {
  const localizer = useLocalizer();
  const source = usePhoneState(useShallow(selectQuietControlSource));
  const now = usePhoneNow(MS_PER_MIN);
  const view = presentQuietControl(source, now, localizer);
  return (
    <QuickControl
      {...view}
      icon={view.status === 'on' ? 'notifications-off' : 'notifications-off-outline'}
      title={localizer.t('today.quiet.title')}
      onPress={onPress}
    />
  );
}
