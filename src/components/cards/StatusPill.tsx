import { StyleSheet, View } from 'react-native';
import { useColors } from '~/hooks/useColors';
import { TONE_ROLES, type Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { radii, spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

interface StatusPillProps {
  icon: IconName;
  label: string;
  tone: Tone;
}

export function StatusPill({ icon, label, tone }: StatusPillProps) {
  const colors = useColors();
  const { text, container } = TONE_ROLES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={15} color={text} />
      <AppText variant="secondary" weight="semibold" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
