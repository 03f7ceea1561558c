import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '~/components/primitives/Icon';
import { Touchable } from '~/components/primitives/Touchable';
import type { PermissionName } from '~/domain/status';
import { useColors } from '~/hooks/useColors';
import { radii, spacing } from '~/theme/tokens';
import { Prompt } from '../../components/Prompt';
import { WatchText } from '../../components/WatchText';
import { useWatchRuntime } from '../../state/watchContext';

interface PermissionPromptProps {
  name: PermissionName;
  /** Called after either button, whatever the outcome of the request. */
  onAnswer: () => void;
}

/** Asks for a permission that monitoring can run without. */
export function PermissionPrompt({ name, onAnswer }: PermissionPromptProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { requestPermission } = useWatchRuntime();
  return (
    <Prompt
      icon="lock-open-outline"
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.reason`)}
    >
      <View style={styles.buttons}>
        <Touchable
          aria-label={t('watch.setup.notNow')}
          onPress={onAnswer}
          style={[styles.button, { backgroundColor: colors.surfaceMuted }]}
        >
          <Icon name="close" size={24} />
        </Touchable>
        <Touchable
          aria-label={t('watch.setup.allow')}
          onPress={() => void requestPermission(name).then(onAnswer)}
          style={[styles.button, { backgroundColor: colors.accent }]}
        >
          <WatchText variant="label" color="onAccent">
            {t('watch.setup.allow')}
          </WatchText>
        </Touchable>
      </View>
    </Prompt>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.xxs },
  button: { paddingHorizontal: spacing.sm, borderRadius: radii.round },
});
