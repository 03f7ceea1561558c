import { useTranslation } from 'react-i18next';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { Button } from '~/components/controls/Button';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';

export function SnoozeButton() {
  const { t } = useTranslation();
  const { sendCommand } = usePhoneRuntime();
  const snoozeMin = usePhoneState((state) => state.settings.snoozeMin);
  const { status, runAction } = useAsyncAction(async () =>
    (await sendCommand({ type: 'snooze' })) ? 'confirmed' : 'failed',
  );
  const isPending = status === 'pending';

  return (
    <>
      <Button
        icon="moon"
        label={
          isPending ? t('today.snooze.pending') : t('today.snooze.action', { count: snoozeMin })
        }
        disabled={isPending}
        onPress={runAction}
      />
      {status === 'failed' && <ActionMessage text={t('today.snooze.failed')} isFailure />}
    </>
  );
}
