import { StyleSheet } from 'react-native';
import type { IconName } from '~/theme/icons';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

interface TextButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  spokenLabel?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

export function TextButton({
  label,
  spokenLabel = label,
  icon,
  disabled,
  onPress,
}: TextButtonProps) {
  return (
    <Touchable aria-label={spokenLabel} disabled={disabled} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={16} color="accent" />}
      <AppText variant="secondary" weight="semibold" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: spacing.xxs },
  label: { flexShrink: 1, textAlign: 'center' },
});
