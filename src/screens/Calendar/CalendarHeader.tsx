import { StyleSheet, View } from 'react-native';
import { IconButton } from '~/components/controls/IconButton';
import { AppText } from '~/components/primitives/AppText';
import { Icon } from '~/components/primitives/Icon';
import { Touchable } from '~/components/primitives/Touchable';
import type { LocalDate } from '~/domain/time';
import { getMonthStart, MONTHS_PER_YEAR } from '~/features/calendar/calendarDates';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';

interface CalendarHeaderProps {
  monthStart: LocalDate;
  lastMonthStart: LocalDate;
  /** The arrows step by a year instead of a month. */
  isYearView: boolean;
  onChangeMonth: (monthStart: LocalDate) => void;
  onToggleView: () => void;
}

export function CalendarHeader(props: CalendarHeaderProps) {
  const { monthStart, lastMonthStart, isYearView, onChangeMonth, onToggleView } = props;
  const { t, formatDate } = useLocalizer();
  const month = formatDate(monthStart, 'month');
  const stepMonthCount = isYearView ? MONTHS_PER_YEAR : 1;
  const nextMonthStart = getMonthStart(monthStart, stepMonthCount);
  const year = new Date(monthStart).getUTCFullYear();
  const hasNextPage = isYearView
    ? year < new Date(lastMonthStart).getUTCFullYear()
    : monthStart < lastMonthStart;

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('log.calendar.chooseMonth', { month })}
        aria-expanded={isYearView}
        onPress={onToggleView}
        style={styles.titleButton}
      >
        <AppText weight="semibold" aria-live="polite" style={styles.title}>
          {isYearView ? year : month}
        </AppText>
        <Icon name={isYearView ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
      </Touchable>
      <IconButton
        icon="chevron-back"
        label={t(isYearView ? 'log.calendar.previousYear' : 'log.calendar.previousMonth')}
        onPress={() => onChangeMonth(getMonthStart(monthStart, -stepMonthCount))}
      />
      <IconButton
        icon="chevron-forward"
        label={t(isYearView ? 'log.calendar.nextYear' : 'log.calendar.nextMonth')}
        disabled={!hasNextPage}
        onPress={() =>
          onChangeMonth(nextMonthStart < lastMonthStart ? nextMonthStart : lastMonthStart)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xxs,
  },
  title: { flexShrink: 1 },
});
