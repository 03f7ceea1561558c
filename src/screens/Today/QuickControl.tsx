import { StyleSheet, View, type PressableProps } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { Touchable } from '~/components/primitives/Touchable';
import type { QuickControlView } from '~/features/today/quickControls';
import { useColors } from '~/hooks/useColors';
import type { ColorRole } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { radii, spacing } from '~/theme/tokens';

const STATUS_ROLES = {
  off: { background: 'surface', border: 'border', title: 'text', detail: 'textMuted' },
  on: { background: 'infoContainer', border: 'info', title: 'info', detail: 'info' },
  pending: {
    background: 'warningContainer',
    border: 'warningContainer',
    title: 'warningText',
    detail: 'warningText',
  },
} satisfies Record<QuickControlView['status'], Record<string, ColorRole>>;

interface QuickControlProps
  extends QuickControlView, Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> {
  icon: IconName;
  title: string;
}

/** Half of a wrapping row. It takes a whole line when its text needs more than that half. */
export function QuickControl({ icon, title, status, detail, ...controlProps }: QuickControlProps) {
  const colors = useColors();
  const roles = STATUS_ROLES[status];
  const colorStyle = {
    backgroundColor: colors[roles.background],
    borderColor: colors[roles.border],
  };

  return (
    <Touchable
      {...controlProps}
      aria-label={title}
      accessibilityHint={detail}
      style={[styles.control, colorStyle]}
    >
      <View style={styles.heading}>
        <Icon name={status === 'pending' ? 'time-outline' : icon} size={18} color={roles.title} />
        <AppText variant="secondary" weight="semibold" color={roles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color={roles.detail} aria-live="polite">
        {detail}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
