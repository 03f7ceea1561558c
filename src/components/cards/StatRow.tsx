import { StyleSheet, View } from 'react-native';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';

interface StatRowProps {
  stats: readonly { label: string; value: string }[];
}

/** Labelled figures side by side. They wrap when the text is large. */
export function StatRow({ stats }: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText weight="semibold">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
