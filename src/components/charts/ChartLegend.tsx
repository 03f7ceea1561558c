import { StyleSheet, View } from 'react-native';
import { listLegendEntries } from '~/features/charts/legend';
import type { ChartView } from '~/features/charts/model';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { LegendSymbol } from './LegendSymbol';

export function ChartLegend({ view }: { view: ChartView }) {
  const entries = listLegendEntries(view, useLocalizer());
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
