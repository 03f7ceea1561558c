import { useTranslation } from 'react-i18next';
import { PERIOD_DAY_COUNTS, type PeriodDayCount } from '~/features/trends/period';
import { SegmentedControl } from '../controls/SegmentedControl';

interface PeriodPickerProps {
  dayCount: PeriodDayCount;
  onChange: (dayCount: PeriodDayCount) => void;
}

export function PeriodPicker({ dayCount, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('trends.period.label')}
      options={PERIOD_DAY_COUNTS.map((value) => ({
        value,
        label: t(`trends.period.days${value}`),
      }))}
      value={dayCount}
      onChange={onChange}
    />
  );
}
