import { StyleSheet, View } from 'react-native';
import { addDays, type LocalDate } from '~/domain/time';
import { useLayoutWidth } from '~/hooks/useLayoutWidth';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';
import { ChartLabel } from './ChartLabel';

interface DateAxisProps {
  firstDate: LocalDate;
  dayCount: number;
}

/** Labels the ends of a period that runs until today, and its middle when the width allows. */
export function DateAxis({ firstDate, dayCount }: DateAxisProps) {
  const { t, formatDate } = useLocalizer();
  const axis = useLayoutWidth();
  const firstLabel = useLayoutWidth();
  const hasMiddleLabel = 3 * (firstLabel.width + spacing.md) <= axis.width;

  return (
    <View aria-hidden onLayout={axis.onLayout} style={styles.axis}>
      <ChartLabel onLayout={firstLabel.onLayout}>{formatDate(firstDate, 'short')}</ChartLabel>
      {hasMiddleLabel && (
        <ChartLabel>{formatDate(addDays(firstDate, Math.floor(dayCount / 2)), 'short')}</ChartLabel>
      )}
      <ChartLabel>{t('common.today')}</ChartLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xxs },
});
