import { View } from 'react-native';
import type { LogScope } from '~/domain/records';
import type { LocalDate } from '~/domain/time';
import { formatDayTitle } from '~/features/calendar/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePhoneState } from '~/state/phoneContext';
import { RadioRow } from '../controls/RadioRow';
import { ListGroup } from '../lists/ListGroup';

interface LogScopePickerProps {
  /** Names the group for screen readers. */
  label: string;
  date: LocalDate;
  recordedDates: readonly LocalDate[];
  scope: LogScope;
  onChange: (scope: LogScope) => void;
}

/** The choice between the day of `date` and the whole log. */
export function LogScopePicker({
  label,
  date,
  recordedDates,
  scope,
  onChange,
}: LogScopePickerProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const todayDate = usePhoneState((state) => state.today.date);
  const count = recordedDates.length;

  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        <RadioRow
          title={formatDayTitle(date, todayDate, localizer)}
          subtitle={recordedDates.includes(date) ? undefined : t('log.scope.nothingRecorded')}
          isSelected={scope.type === 'day'}
          onSelect={() => onChange({ type: 'day', date })}
        />
        <RadioRow
          title={t('log.scope.everything')}
          subtitle={count > 0 ? t('common.days', { count }) : t('log.scope.nothingRecorded')}
          isSelected={scope.type === 'all'}
          onSelect={() => onChange({ type: 'all' })}
        />
      </ListGroup>
    </View>
  );
}
