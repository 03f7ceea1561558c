import { View } from 'react-native';
import { StatusPill } from '~/components/cards/StatusPill';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneState } from '~/state/phoneContext';

export function TodayHeader() {
  const { t, formatDate } = useLocalizer();
  const date = usePhoneState((state) => state.today.date);
  const isConnected = usePhoneState((state) => state.connectionStatus === 'connected');
  return (
    <ScreenHeader title={t('common.today')} subtitle={formatDate(date, 'full')}>
      {isConnected && (
        <View accessible aria-label={t('app.connection.connected.title')}>
          <StatusPill icon="watch-outline" label={t('today.connected')} tone="neutral" />
        </View>
      )}
    </ScreenHeader>
  );
}
