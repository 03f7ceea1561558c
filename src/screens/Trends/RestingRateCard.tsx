import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { EmptyState } from '~/components/cards/EmptyState';
import { Chart } from '~/components/charts/Chart';
import { DateAxis } from '~/components/charts/DateAxis';
import { TrendLine } from '~/components/charts/TrendLine';
import type { Period } from '~/features/trends/period';
import { presentRestingRate, presentRestingRateReadout } from '~/features/trends/restingRate';
import { useLocalizer } from '~/hooks/useLocalizer';
import { TrendSummary } from './TrendSummary';

export function RestingRateCard({ period }: { period: Period }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const view = presentRestingRate(period, localizer);

  return (
    <Card>
      <CardTitle icon="heart-outline" title={t('trends.restingRate.title')} />
      {view === null ? (
        <EmptyState
          icon="bed-outline"
          tone="accent"
          title={t('trends.restingRate.emptyTitle')}
          body={t('trends.restingRate.emptyBody')}
        />
      ) : (
        <>
          <TrendSummary
            keyFigure={view.keyFigure}
            explanation={t('trends.restingRate.explanation')}
          />
          <Chart
            view={view}
            timeAxis={<DateAxis firstDate={period.firstDate} dayCount={period.days.length} />}
            getReadout={({ x }) => presentRestingRateReadout(period, x, localizer)}
            renderMarks={(scales) => (
              <TrendLine values={view.valuesBpm} color="accent" scales={scales} />
            )}
          />
        </>
      )}
    </Card>
  );
}
