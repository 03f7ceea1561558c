import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayStatusMark } from '~/components/calendar/DayStatusMark';
import { LegendSymbol } from '~/components/charts/LegendSymbol';
import { AppText } from '~/components/primitives/AppText';
import { DAY_STATUSES } from '~/features/calendar/presentation';
import { CRASH_MARK } from '~/features/trends/crashDays';
import { spacing } from '~/theme/tokens';

/** Screen readers skip it, because each day speaks its own status. */
export function StatusLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {DAY_STATUSES.map((status) => (
        <View key={status} style={styles.item}>
          <DayStatusMark status={status} />
          <AppText variant="caption" color="textMuted">
            {t(`log.calendar.status.${status}`)}
          </AppText>
        </View>
      ))}
      <View style={styles.item}>
        <LegendSymbol {...CRASH_MARK} />
        <AppText variant="caption" color="textMuted">
          {t('annotations.crashDay')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
