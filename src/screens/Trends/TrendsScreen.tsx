import { useState } from 'react';
import { PeriodPicker } from '~/components/charts/PeriodPicker';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { ScrollScreen } from '~/components/layout/ScrollScreen';
import { LinkRow } from '~/components/lists/LinkRow';
import { ListGroup } from '~/components/lists/ListGroup';
import type { PeriodDayCount } from '~/features/trends/period';
import { usePeriod } from '~/features/trends/usePeriod';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { TabScreenProps } from '~/navigation/routes';
import { RecoveryCard } from './RecoveryCard';
import { RestingRateCard } from './RestingRateCard';
import { TagTotalsCard } from './TagTotalsCard';
import { TimeAboveCard } from './TimeAboveCard';

export function TrendsScreen({ navigation }: TabScreenProps<'Trends'>) {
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
      <PeriodPicker dayCount={dayCount} onChange={setDayCount} />
      <RecoveryCard period={period} />
      <TimeAboveCard period={period} />
      <RestingRateCard period={period} />
      <TagTotalsCard period={period} />
      <ListGroup>
        <LinkRow
          icon="document-text-outline"
          title={t('summary.title')}
          subtitle={t('summary.subtitle')}
          onPress={() => navigation.navigate('Summary', { dayCount })}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
