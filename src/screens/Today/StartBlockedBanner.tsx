import { useTranslation } from 'react-i18next';
import { Banner } from '~/components/cards/Banner';
import { getMonitoringBlocker } from '~/features/today/monitoringSwitch';
import { usePhoneState } from '~/state/phoneContext';

/** Warns that the switch is on although the watch is not monitoring. */
export function StartBlockedBanner() {
  const { t } = useTranslation();
  const needsTap = usePhoneState(
    ({ running, watchStatus }) =>
      running && watchStatus !== null && getMonitoringBlocker(watchStatus) === 'needsTap',
  );
  if (!needsTap) return null;
  return (
    <Banner
      icon="watch-outline"
      title={t('today.startBlocked.title')}
      body={t('today.startBlocked.body')}
    />
  );
}
