import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayButton } from '~/components/calendar/DayButton';
import { listDatesBetween, type LocalDate } from '~/domain/time';
import { DAYS_PER_WEEK, getPageRange } from '~/features/calendar/calendarDates';
import { useDayStatuses } from '~/features/calendar/useDayStatuses';
import { useLayoutWidth } from '~/hooks/useLayoutWidth';
import { usePhoneState } from '~/state/phoneContext';
import { useAnnotations } from '~/state/useAnnotations';
import { MIN_TOUCH_TARGET_DP, spacing } from '~/theme/tokens';

interface WeekStripProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Seven days, or as many full-size touch targets as fit a narrow screen. */
export function WeekStrip({ selectedDate, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const todayDate = usePhoneState((state) => state.today.date);
  const { width, onLayout } = useLayoutWidth();
  const fittingDayCount = Math.floor(Math.round(width) / MIN_TOUCH_TARGET_DP);
  const dayCount = fittingDayCount > 0 ? Math.min(fittingDayCount, DAYS_PER_WEEK) : DAYS_PER_WEEK;
  const page = getPageRange(selectedDate, todayDate, dayCount);
  const annotations = useAnnotations();
  const getStatus = useDayStatuses(page);

  return (
    <View
      role="radiogroup"
      aria-label={t('log.chooseDate')}
      onLayout={onLayout}
      style={styles.strip}
    >
      {listDatesBetween(page.firstDate, page.lastDate).map((date) => (
        <DayButton
          key={date}
          date={date}
          status={getStatus(date)}
          hasPem={annotations.loadAnnotation(date).hasPem}
          isSelected={date === selectedDate}
          isToday={date === todayDate}
          hasWeekday
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.xxs },
});
