import { useTranslation } from 'react-i18next';
import type { PermissionName } from '~/domain/status';
import { PillButton } from '../../components/PillButton';
import { Prompt } from '../../components/Prompt';
import { useWatchRuntime } from '../../state/watchContext';

interface PermissionPromptProps {
  name: PermissionName;
  /** Called after either button, whatever the outcome of the request. */
  onAnswer: () => void;
}

/** Asks for a permission that monitoring can run without. */
export function PermissionPrompt({ name, onAnswer }: PermissionPromptProps) {
  const { t } = useTranslation();
  const { requestPermission } = useWatchRuntime();
  return (
    <Prompt title={t(`permissions.${name}.title`)} message={t(`permissions.${name}.reason`)}>
      <PillButton
        label={t('watch.setup.allow')}
        onPress={() => void requestPermission(name).then(onAnswer)}
      />
      <PillButton label={t('watch.setup.notNow')} variant="neutral" onPress={onAnswer} />
    </Prompt>
  );
}
