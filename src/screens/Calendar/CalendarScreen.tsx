import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/controls/Button';
import { Sheet } from '~/components/layout/Sheet';
import type { LocalDate } from '~/domain/time';
import { getMonthStart } from '~/features/calendar/calendarDates';
import type { RootScreenProps } from '~/navigation/routes';
import { usePhoneState } from '~/state/phoneContext';
import { CalendarHeader } from './CalendarHeader';
import { DayGrid } from './DayGrid';
import { MonthGrid } from './MonthGrid';

export function CalendarScreen({ route, navigation }: RootScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const todayDate = usePhoneState((state) => state.today.date);
  const [monthStart, setMonthStart] = useState(getMonthStart(route.params.date));
  const [isYearView, setIsYearView] = useState(false);
  const lastMonthStart = getMonthStart(todayDate);

  const selectDate = (date: LocalDate) =>
    navigation.popTo('Tabs', {
      screen: 'Log',
      params: { date: date === todayDate ? undefined : date },
    });

  const selectMonth = (nextMonthStart: LocalDate) => {
    setMonthStart(nextMonthStart);
    setIsYearView(false);
  };

  return (
    <Sheet title={t('log.chooseDate')} onClose={() => navigation.goBack()}>
      <CalendarHeader
        monthStart={monthStart}
        lastMonthStart={lastMonthStart}
        isYearView={isYearView}
        onChangeMonth={setMonthStart}
        onToggleView={() => setIsYearView(!isYearView)}
      />
      {isYearView ? (
        <MonthGrid monthStart={monthStart} lastMonthStart={lastMonthStart} onSelect={selectMonth} />
      ) : (
        <DayGrid monthStart={monthStart} selectedDate={route.params.date} onSelect={selectDate} />
      )}
      <Button
        variant="secondary"
        label={t('log.calendar.showToday')}
        onPress={() => selectDate(todayDate)}
      />
    </Sheet>
  );
}
