import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '~/hooks/useColors';
import { radii, spacing } from '~/theme/tokens';

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, padding: spacing.md, gap: spacing.sm },
});
