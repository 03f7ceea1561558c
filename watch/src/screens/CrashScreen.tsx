import { useTranslation } from 'react-i18next';
import { PillButton } from '../components/PillButton';
import { Prompt } from '../components/Prompt';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Prompt icon="alert-circle-outline" iconColor="warning" message={t('watch.crash')}>
      <PillButton label={t('common.tryAgain')} onPress={onRetry} />
    </Prompt>
  );
}
