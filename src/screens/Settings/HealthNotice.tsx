import { Banner } from '~/components/cards/Banner';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { Button } from '~/components/controls/Button';
import { TextButton } from '~/components/controls/TextButton';
import { presentHealthNotice } from '~/features/health/presentation';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { HealthProblem } from '~/services/health/healthProgress';
import { usePhoneRuntime } from '~/state/phoneContext';

export function HealthNotice({ problem }: { problem: HealthProblem }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { healthSync, services } = usePhoneRuntime();
  const { title, body, linkLabel } = presentHealthNotice(problem, localizer);
  const { status, runAction } = useAsyncAction(async () =>
    (await services.healthStore.openSettings()) ? 'opened' : 'failed',
  );

  return (
    <Banner icon="alert-circle-outline" title={title} body={body}>
      {linkLabel !== null && <Button label={linkLabel} onPress={runAction} />}
      {status === 'failed' && <ActionMessage text={t('health.openFailed')} isFailure />}
      <TextButton
        label={t('app.dismiss')}
        spokenLabel={t('health.dismissSpoken')}
        onPress={healthSync.dismissProblem}
      />
    </Banner>
  );
}
