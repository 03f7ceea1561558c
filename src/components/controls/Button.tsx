import { StyleSheet } from 'react-native';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { MIN_TOUCH_TARGET_DP, spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const MIN_HEIGHT_DP = 56;

const VARIANT_ROLES = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'accentContainer', text: 'accent' },
  destructive: { background: 'alertContainer', text: 'alert' },
} satisfies Record<string, { background: ColorRole; text: ColorRole }>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  spokenLabel?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_ROLES;
  /** For a button inside a list row. */
  isCompact?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  spokenLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  disabled,
  onPress,
}: ButtonProps) {
  const colors = useColors();
  const { background, text } = VARIANT_ROLES[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} color={text} />}
      <AppText
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_HEIGHT_DP,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: MIN_HEIGHT_DP / 2,
  },
  compact: {
    minHeight: MIN_TOUCH_TARGET_DP,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
