import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { Prompt } from '../../components/Prompt';

interface PhoneLaunchResultProps {
  isSent: boolean;
  onClose: () => void;
}

export function PhoneLaunchResult({ isSent, onClose }: PhoneLaunchResultProps) {
  const { t } = useTranslation();
  return (
    <Prompt
      icon={isSent ? 'phone-portrait-outline' : 'unlink-outline'}
      iconColor={isSent ? 'accent' : 'warning'}
      message={t(
        isSent ? 'watch.quickSettings.phoneOpened' : 'watch.quickSettings.phoneUnreachable',
      )}
    >
      <PillButton label={t('common.close')} variant="neutral" onPress={onClose} />
    </Prompt>
  );
}
