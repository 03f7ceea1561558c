import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '~/components/layout/Screen';
import type { LocalDate } from '~/domain/time';
import { isDayEmpty } from '~/features/log/dayStats';
import type { TabScreenProps } from '~/navigation/routes';
import { usePhoneState } from '~/state/phoneContext';
import { useAnnotations } from '~/state/useAnnotations';
import { useLogHistory } from '~/state/useLogHistory';
import { spacing } from '~/theme/tokens';
import { DayAnnotationGroup } from './DayAnnotationGroup';
import { DayCard } from './DayCard';
import { EmptyDayCard } from './EmptyDayCard';
import { EventList } from './EventList';
import { LogHeader } from './LogHeader';
import { WeekStrip } from './WeekStrip';

export function LogScreen({ route, navigation }: TabScreenProps<'Log'>) {
  const history = useLogHistory();
  const annotations = useAnnotations();
  const todayDate = usePhoneState((state) => state.today.date);
  const date = route.params?.date ?? todayDate;
  const isToday = date === todayDate;
  const pastDay = useMemo(() => (isToday ? null : history.loadDay(date)), [history, date, isToday]);
  const events = usePhoneState(({ today }) => (pastDay ?? today).events);
  const episodes = usePhoneState(({ today }) => (pastDay ?? today).episodes);
  const hasDayRecords = usePhoneState(({ today }) => !isDayEmpty(pastDay ?? today));
  const hasTodayRecords = usePhoneState(({ today }) => !isDayEmpty(today));
  const isLogEmpty =
    !hasDayRecords && !hasTodayRecords && history.isEmpty() && annotations.isEmpty();

  // Today is selected as no date, so that the screen moves on at midnight.
  const selectDate = (nextDate: LocalDate) =>
    navigation.setParams({ date: nextDate === todayDate ? undefined : nextDate });
  const openCalendar = () => navigation.navigate('Calendar', { date });

  return (
    <Screen hasTabBar>
      <EventList date={date} events={events} episodes={episodes}>
        <View style={styles.header}>
          <LogHeader
            date={date}
            canExport={!isLogEmpty}
            onOpenCalendar={openCalendar}
            onExport={() => navigation.navigate('ExportLog', { date })}
            onDelete={() => navigation.navigate('DeleteLog', { date })}
          />
          <WeekStrip selectedDate={date} onSelect={selectDate} />
          {hasDayRecords && <DayCard pastDay={pastDay} />}
          {events.length === 0 && episodes.length === 0 && (
            <EmptyDayCard
              isToday={isToday}
              hasDayRecords={hasDayRecords}
              isLogEmpty={isLogEmpty}
              onOpenCalendar={openCalendar}
              onOpenToday={() => navigation.navigate('Today')}
            />
          )}
          <DayAnnotationGroup
            key={date}
            date={date}
            onEditNote={() => navigation.navigate('DayNote', { date })}
          />
        </View>
      </EventList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
