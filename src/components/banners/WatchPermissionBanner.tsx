import { useTranslation } from 'react-i18next';
import { usePermissionRequest } from '~/features/permissions/usePermissionRequest';
import { usePhoneState } from '~/state/phoneContext';
import { Banner } from '../cards/Banner';
import { PermissionBanner } from '../permissions/PermissionBanner';

/** Says why the watch cannot measure. Renders nothing while it can, or before its first report. */
export function WatchPermissionBanner() {
  const { t } = useTranslation();
  const hasSensor = usePhoneState((state) => state.watchStatus?.hasHeartRateSensor);
  const permission = usePhoneState((state) => state.watchStatus?.permissions.heartRate);
  const request = usePermissionRequest('heartRate');

  if (hasSensor === false) {
    return (
      <Banner
        icon="heart-dislike-outline"
        title={t('permissions.banner.noSensor.title')}
        body={t('permissions.banner.noSensor.body')}
      />
    );
  }
  if (permission === undefined || permission === 'granted') return null;
  return <PermissionBanner name="heartRate" request={request} />;
}
