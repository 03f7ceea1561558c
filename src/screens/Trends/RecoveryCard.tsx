import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { EmptyState } from '~/components/cards/EmptyState';
import { Chart } from '~/components/charts/Chart';
import { DateAxis } from '~/components/charts/DateAxis';
import { ScatterDots } from '~/components/charts/ScatterDots';
import { TrendLine } from '~/components/charts/TrendLine';
import type { Period } from '~/features/trends/period';
import { formatEmptyRecoveryTitle, presentRecovery } from '~/features/trends/recovery';
import { presentRecoveryReadout } from '~/features/trends/recoveryReadout';
import { useLocalizer } from '~/hooks/useLocalizer';
import { TrendSummary } from './TrendSummary';

export function RecoveryCard({ period }: { period: Period }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const view = presentRecovery(period, localizer);

  return (
    <Card>
      <CardTitle icon="trending-down" title={t('trends.recovery.title')} tone="info" />
      {view === null ? (
        <EmptyState
          icon="leaf-outline"
          tone="info"
          title={formatEmptyRecoveryTitle(period, localizer)}
          body={t('trends.recovery.emptyBody')}
        />
      ) : (
        <>
          <TrendSummary keyFigure={view.keyFigure} explanation={t('trends.recovery.explanation')} />
          <Chart
            view={view}
            timeAxis={<DateAxis firstDate={period.firstDate} dayCount={period.days.length} />}
            getReadout={(point) => presentRecoveryReadout(view, point, localizer)}
            renderMarks={(scales) => (
              <>
                <ScatterDots points={view.points} color="info" scales={scales} />
                <TrendLine values={view.mediansSec} color="info" scales={scales} />
              </>
            )}
          />
        </>
      )}
    </Card>
  );
}
