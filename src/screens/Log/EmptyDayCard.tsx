import { useTranslation } from 'react-i18next';
import { Card } from '~/components/cards/Card';
import { EmptyState } from '~/components/cards/EmptyState';
import { Button } from '~/components/controls/Button';

interface EmptyDayCardProps {
  isToday: boolean;
  hasDayRecords: boolean;
  isLogEmpty: boolean;
  onOpenCalendar: () => void;
  onOpenToday: () => void;
}

/** Says why a day lists no events, and offers the next step where there is one. */
export function EmptyDayCard(props: EmptyDayCardProps) {
  const { isToday, hasDayRecords, isLogEmpty, onOpenCalendar, onOpenToday } = props;
  const { t } = useTranslation();

  if (isLogEmpty) {
    return (
      <Card>
        <EmptyState icon="list" title={t('log.emptyLog.title')} body={t('log.emptyLog.body')} />
        <Button variant="secondary" label={t('log.emptyLog.action')} onPress={onOpenToday} />
      </Card>
    );
  }
  if (!hasDayRecords) {
    return (
      <Card>
        <EmptyState
          icon="calendar-clear-outline"
          title={t(isToday ? 'log.emptyDay.titleToday' : 'log.emptyDay.titlePast')}
          body={t(isToday ? 'log.emptyDay.bodyToday' : 'log.emptyDay.bodyPast')}
        />
        <Button variant="secondary" label={t('log.emptyDay.action')} onPress={onOpenCalendar} />
      </Card>
    );
  }
  return (
    <Card>
      <EmptyState
        icon="leaf-outline"
        tone="accent"
        title={t(isToday ? 'log.noEvents.titleToday' : 'log.noEvents.titlePast')}
        body={t('log.noEvents.body')}
      />
    </Card>
  );
}
