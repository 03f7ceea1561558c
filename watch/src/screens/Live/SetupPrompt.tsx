import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { Prompt } from '../../components/Prompt';
import { ScrollPage } from '../../components/ScrollPage';
import type { SetupStep } from '../../features/live/setup';
import { useWatchRuntime } from '../../state/watchContext';

interface SetupPromptProps {
  step: SetupStep;
  isSelected: boolean;
}

export function SetupPrompt({ step, isSelected }: SetupPromptProps) {
  const { t } = useTranslation();
  const { acceptDisclaimer, requestPermission } = useWatchRuntime();

  switch (step) {
    case 'noSensor':
      return (
        <Prompt
          icon="heart-dislike-outline"
          iconColor="textMuted"
          title={t('watch.setup.noSensorTitle')}
          message={t('watch.setup.noSensor')}
        />
      );
    case 'disclaimer':
      return (
        <ScrollPage isSelected={isSelected}>
          <Prompt icon="information-circle-outline" message={t('common.disclaimer')}>
            <PillButton label={t('common.acceptDisclaimer')} onPress={acceptDisclaimer} />
          </Prompt>
        </ScrollPage>
      );
    case 'permissionDenied':
    case 'permissionBlocked':
      return (
        <Prompt icon="heart-outline" message={t(`watch.setup.${step}`)}>
          <PillButton
            label={t('watch.setup.grantAccess')}
            onPress={() => void requestPermission('heartRate')}
          />
          <PillButton label={t('watch.live.start')} icon="play" variant="neutral" disabled />
        </Prompt>
      );
  }
}
