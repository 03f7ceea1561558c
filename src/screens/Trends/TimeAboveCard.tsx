import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { EmptyState } from '~/components/cards/EmptyState';
import { Bars } from '~/components/charts/Bars';
import { Chart } from '~/components/charts/Chart';
import { DateAxis } from '~/components/charts/DateAxis';
import { ThresholdLine } from '~/components/charts/ThresholdLine';
import type { Period } from '~/features/trends/period';
import { presentTimeAbove, presentTimeAboveReadout } from '~/features/trends/timeAbove';
import { useLocalizer } from '~/hooks/useLocalizer';
import { TrendSummary } from './TrendSummary';

export function TimeAboveCard({ period }: { period: Period }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const view = presentTimeAbove(period, localizer);

  return (
    <Card>
      <CardTitle icon="hourglass-outline" title={t('trends.timeAbove.title')} />
      {view === null ? (
        <EmptyState
          icon="stats-chart-outline"
          tone="accent"
          title={t('trends.timeAbove.emptyTitle')}
          body={t('trends.timeAbove.emptyBody')}
        />
      ) : (
        <>
          <TrendSummary keyFigure={view.keyFigure} explanation={view.budgetSummary} />
          <Chart
            view={view}
            timeAxis={<DateAxis firstDate={period.firstDate} dayCount={period.days.length} />}
            getReadout={({ x }) => presentTimeAboveReadout(period, x, localizer)}
            renderMarks={(scales) => (
              <>
                <ThresholdLine thresholds={view.budgetsMin} scales={scales} />
                <Bars bars={view.barsWithinBudget} color="accent" scales={scales} />
                <Bars bars={view.barsOverBudget} color="alert" scales={scales} />
              </>
            )}
          />
        </>
      )}
    </Card>
  );
}
