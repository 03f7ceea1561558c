import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartView, LegendEntry } from '~/features/charts/model';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { LegendSymbol } from './LegendSymbol';

export function ChartLegend({ view }: { view: ChartView }) {
  const { t } = useTranslation();
  const gapEntry: LegendEntry = {
    label: t('chart.notMonitored'),
    symbol: 'square',
    color: 'border',
  };
  const entries = view.gaps.length > 0 ? [...view.legend, gapEntry] : view.legend;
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
