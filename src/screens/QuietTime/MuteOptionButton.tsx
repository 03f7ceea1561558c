import { StyleSheet } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { Touchable } from '~/components/primitives/Touchable';
import { useColors } from '~/hooks/useColors';
import { radii, spacing } from '~/theme/tokens';

interface MuteOptionButtonProps {
  label: string;
  detail: string;
  onPress: () => void;
}

export function MuteOptionButton({ label, detail, onPress }: MuteOptionButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.accentContainer }]}
    >
      <AppText weight="semibold" color="accent">
        {label}
      </AppText>
      <AppText variant="secondary" color="accent">
        {detail}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.list,
  },
});
