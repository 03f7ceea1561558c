import { useTranslation } from 'react-i18next';
import { usePhoneState } from '~/state/phoneContext';
import { NoticeBar } from './NoticeBar';

/** Warns that a disconnected watch still uses its previous settings. */
export function PendingChangesBar() {
  const { t } = useTranslation();
  const isVisible = usePhoneState(
    (state) => state.hasPendingSettings && state.connectionStatus !== 'connected',
  );
  if (!isVisible) return null;
  return <NoticeBar icon="time-outline" title={t('settings.sync.waiting')} />;
}
