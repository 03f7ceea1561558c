import { useState } from 'react';
import { SegmentedControl } from '~/components/controls/SegmentedControl';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { ScrollScreen } from '~/components/layout/ScrollScreen';
import { PERIOD_DAY_COUNTS, type PeriodDayCount } from '~/features/trends/period';
import { usePeriod } from '~/features/trends/usePeriod';
import { useLocalizer } from '~/hooks/useLocalizer';
import { RecoveryCard } from './RecoveryCard';
import { TimeAboveCard } from './TimeAboveCard';

export function TrendsScreen() {
  const { t, formatDate } = useLocalizer();
  const [dayCount, setDayCount] = useState<PeriodDayCount>(30);
  const period = usePeriod(dayCount);

  return (
    <ScrollScreen hasTabBar>
      <ScreenHeader
        title={t('trends.title')}
        subtitle={t('trends.dateRange', {
          start: formatDate(period.firstDate, 'long'),
          end: formatDate(period.lastDate, 'long'),
        })}
      />
      <SegmentedControl
        label={t('trends.period.label')}
        options={PERIOD_DAY_COUNTS.map((value) => ({
          value,
          label: t(`trends.period.days${value}`),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <RecoveryCard period={period} />
      <TimeAboveCard period={period} />
    </ScrollScreen>
  );
}
