import { useTranslation } from 'react-i18next';
import { PERMISSION_ICONS } from '~/features/permissions/presentation';
import type { PermissionRequest } from '~/features/permissions/usePermissionRequest';
import { Banner } from '../cards/Banner';
import { ActionMessage } from '../controls/ActionMessage';
import { Button } from '../controls/Button';

interface PermissionBannerProps {
  name: 'heartRate' | 'steps';
  request: PermissionRequest;
}

export function PermissionBanner({ name, request }: PermissionBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      icon={PERMISSION_ICONS[name]}
      title={t(`permissions.banner.${name}.title`)}
      body={t(`permissions.banner.${name}.body`)}
    >
      <Button
        label={t('permissions.banner.action')}
        disabled={request.isPending}
        onPress={request.requestPermission}
      />
      {request.message && <ActionMessage {...request.message} />}
    </Banner>
  );
}
