import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '~/domain/time';
import { DAY_STATUS_MARKS, type DayStatus } from '~/features/calendar/presentation';
import { PEM_MARK } from '~/features/trends/pemDays';
import { useColors } from '~/hooks/useColors';
import { useLocalizer } from '~/hooks/useLocalizer';
import { radii, spacing } from '~/theme/tokens';
import { LegendSymbol, SYMBOL_SIZE_DP } from '../charts/LegendSymbol';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';
import { WeekdayLabel } from './WeekdayLabel';

/** Two digits at this scale still fit a seventh of a 320 dp screen. */
const MAX_FONT_SCALE = 1.4;

interface DayButtonProps {
  date: LocalDate;
  status: DayStatus;
  hasPem: boolean;
  isSelected: boolean;
  isToday: boolean;
  hasWeekday?: boolean;
  disabled?: boolean;
  onSelect: (date: LocalDate) => void;
}

/** One day of the week strip or the calendar. */
export function DayButton(props: DayButtonProps) {
  const { date, status, hasPem, isSelected, isToday, hasWeekday, disabled, onSelect } = props;
  const { t, formatDate } = useLocalizer();
  const colors = useColors();
  const selectedColor = isSelected ? 'onAccent' : undefined;
  const statusMark = DAY_STATUS_MARKS[status];
  const label = t(hasPem ? 'log.calendar.crashDay' : 'log.calendar.day', {
    date: isToday ? t('common.today') : formatDate(date, 'full'),
    status: t(`log.calendar.status.${status}`),
  });

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onSelect(date)}
      style={[
        styles.button,
        hasWeekday && styles.withWeekday,
        isToday && { backgroundColor: colors.accentContainer },
        isSelected && { backgroundColor: colors.accent },
      ]}
    >
      {hasWeekday && <WeekdayLabel date={date} color={selectedColor} />}
      <AppText weight="semibold" color={selectedColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {new Date(date).getUTCDate()}
      </AppText>
      <View style={styles.marks}>
        {!disabled && (
          <LegendSymbol symbol={statusMark.symbol} color={selectedColor ?? statusMark.color} />
        )}
        {hasPem && (
          <LegendSymbol symbol={PEM_MARK.symbol} color={selectedColor ?? PEM_MARK.color} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven full-size targets need 336 dp, so a narrower calendar divides its width instead.
  button: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2, borderRadius: radii.list },
  marks: { flexDirection: 'row', gap: 2, height: SYMBOL_SIZE_DP },
  withWeekday: { paddingVertical: spacing.xs },
});
