import { useIsFocused } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { MS_PER_MIN } from '~/domain/time';
import { presentQuietControl, selectQuietControlSource } from '~/features/today/quickControls';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNow } from '~/hooks/useNow';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { QuickControl } from './QuickControl';

export function QuietControl({ onPress }: { onPress: () => void }) {
  const localizer = useLocalizer();
  const { clock } = usePhoneRuntime().services;
  const source = usePhoneState(useShallow(selectQuietControlSource));
  const now = useNow(clock, useIsFocused() ? MS_PER_MIN : null);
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
