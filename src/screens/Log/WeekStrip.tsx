import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayButton } from '~/components/calendar/DayButton';
import { listDatesBetween, type LocalDate } from '~/domain/time';
import { getWeekRange } from '~/features/calendar/calendarDates';
import { useDayStatuses } from '~/features/calendar/useDayStatuses';
import { usePhoneState } from '~/state/phoneContext';
import { useAnnotations } from '~/state/useAnnotations';
import { spacing } from '~/theme/tokens';

interface WeekStripProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ selectedDate, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const todayDate = usePhoneState((state) => state.today.date);
  const week = getWeekRange(selectedDate, todayDate);
  const annotations = useAnnotations();
  const getStatus = useDayStatuses(week);

  return (
    <View role="radiogroup" aria-label={t('log.chooseDate')} style={styles.strip}>
      {listDatesBetween(week.firstDate, week.lastDate).map((date) => (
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
