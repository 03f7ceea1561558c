import { useTranslation } from 'react-i18next';
import { requestWatchInstall } from '~/features/connection/requestWatchInstall';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { usePhoneRuntime } from '~/state/phoneContext';
import { ActionMessage } from '../controls/ActionMessage';
import { Button } from '../controls/Button';

export function InstallButton() {
  const { t } = useTranslation();
  const { services } = usePhoneRuntime();
  const { status, runAction } = useAsyncAction(() => requestWatchInstall(services));
  return (
    <>
      <Button label={t('app.install.action')} disabled={status === 'pending'} onPress={runAction} />
      {status && (
        <ActionMessage text={t(`app.install.${status}`)} isFailure={status === 'failed'} />
      )}
    </>
  );
}
