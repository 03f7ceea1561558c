import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import { Touchable } from '~/components/primitives/Touchable';
import type { LocalDate } from '~/domain/time';
import { listMonthStarts } from '~/features/calendar/calendarDates';
import { useColors } from '~/hooks/useColors';
import { useLocalizer } from '~/hooks/useLocalizer';
import { radii, spacing } from '~/theme/tokens';

interface MonthGridProps {
  monthStart: LocalDate;
  lastMonthStart: LocalDate;
  onSelect: (monthStart: LocalDate) => void;
}

/** The twelve months in the year of `monthStart`, in two columns, or one when the text is large. */
export function MonthGrid({ monthStart, lastMonthStart, onSelect }: MonthGridProps) {
  const { formatDate } = useLocalizer();
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.grid}>
      {listMonthStarts(monthStart).map((date) => {
        const isSelected = date === monthStart;
        const label = formatDate(date, 'month');
        return (
          <View key={date} style={styles.cell}>
            <Touchable
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              disabled={date > lastMonthStart}
              onPress={() => onSelect(date)}
              style={[
                styles.month,
                { backgroundColor: isSelected ? colors.accent : colors.surfaceMuted },
              ]}
            >
              <AppText
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'onAccent' : 'text'}
              >
                {label}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
  cell: { flexGrow: 1, minWidth: '50%', padding: spacing.xxs },
  month: { alignItems: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.control },
});
