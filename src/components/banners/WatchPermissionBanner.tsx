import { useTranslation } from 'react-i18next';
import { usePermissionRequest } from '~/features/permissions/usePermissionRequest';
import { usePhoneState } from '~/state/phoneContext';
import { Banner } from '../cards/Banner';
import { ActionMessage } from '../controls/ActionMessage';
import { Button } from '../controls/Button';

/** Says why the watch cannot measure. Renders nothing while it can, or before its first report. */
export function WatchPermissionBanner() {
  const { t } = useTranslation();
  const hasSensor = usePhoneState((state) => state.watchStatus?.hasHeartRateSensor);
  const permission = usePhoneState((state) => state.watchStatus?.permissions.heartRate);
  const { requestPermission, isPending, message } = usePermissionRequest('heartRate');

  if (hasSensor === false) {
    return (
      <Banner
        icon="heart-dislike-outline"
        title={t('permissions.banner.noSensorTitle')}
        body={t('permissions.banner.noSensorBody')}
      />
    );
  }
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Banner
      icon="heart-outline"
      title={t('permissions.banner.title')}
      body={t('permissions.banner.body')}
    >
      <Button
        label={t('permissions.banner.action')}
        disabled={isPending}
        onPress={requestPermission}
      />
      {message && <ActionMessage {...message} />}
    </Banner>
  );
}
