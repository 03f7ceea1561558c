import { StyleSheet, View } from 'react-native';
import { DayButton } from '~/components/calendar/DayButton';
import { WeekdayLabel } from '~/components/calendar/WeekdayLabel';
import { Legend } from '~/components/charts/Legend';
import type { LocalDate } from '~/domain/time';
import { getMonthRange, listGridWeeks } from '~/features/calendar/calendarDates';
import { listCalendarLegendEntries } from '~/features/calendar/presentation';
import { useDayStatuses } from '~/features/calendar/useDayStatuses';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { useAnnotations } from '~/state/useAnnotations';
import { MIN_TOUCH_TARGET_DP, spacing } from '~/theme/tokens';

interface DayGridProps {
  monthStart: LocalDate;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DayGrid({ monthStart, selectedDate, onSelect }: DayGridProps) {
  const localizer = useLocalizer();
  const { localeSource } = usePhoneRuntime().services;
  const todayDate = usePhoneState((state) => state.today.date);
  const month = getMonthRange(monthStart);
  const annotations = useAnnotations();
  const getStatus = useDayStatuses(month);
  const weeks = listGridWeeks(monthStart, localeSource.getFirstWeekday());

  function renderDay(date: LocalDate) {
    if (date < month.firstDate || date > month.lastDate) {
      return <View key={date} style={styles.cell} />;
    }
    const status = getStatus(date);
    return (
      <DayButton
        key={date}
        date={date}
        status={status}
        hasPem={annotations.loadAnnotation(date).hasPem}
        isSelected={date === selectedDate}
        isToday={date === todayDate}
        // After a flight to the west, a date later than today can have records.
        disabled={date > todayDate && status === 'unmonitored'}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={localizer.formatDate(monthStart, 'month')}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <View key={date} style={styles.cell}>
            <WeekdayLabel date={date} />
          </View>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={[styles.row, styles.week]}>
          {dates.map(renderDay)}
        </View>
      ))}
      <Legend entries={listCalendarLegendEntries(localizer)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A row extends into the padding of the sheet, which keeps a day 44 dp wide at 320 dp.
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  weekdays: { paddingBottom: spacing.xs },
  week: { minHeight: MIN_TOUCH_TARGET_DP },
  cell: { flex: 1, alignItems: 'center' },
});
