import { StyleSheet, View } from 'react-native';
import type { LegendEntry } from '~/features/charts/model';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { LegendSymbol } from './LegendSymbol';

/** Screen readers skip it, because the labels of charts and days already state their meaning. */
export function Legend({ entries }: { entries: readonly LegendEntry[] }) {
  if (entries.length === 0) return null;

  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, symbol, color }) => (
        <View key={label} style={styles.entry}>
          <LegendSymbol symbol={symbol} color={color} />
          <AppText variant="chartLabel" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    paddingTop: spacing.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
