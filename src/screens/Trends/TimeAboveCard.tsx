import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { Card } from '~/components/cards/Card';
import { CardTitle } from '~/components/cards/CardTitle';
import { EmptyState } from '~/components/cards/EmptyState';
import { Bars } from '~/components/charts/Bars';
import { Chart } from '~/components/charts/Chart';
import { DateAxis } from '~/components/charts/DateAxis';
import { createMarkerRowPath, MARKER_ROW_HEIGHT_DP } from '~/components/charts/markPaths';
import { ThresholdLine } from '~/components/charts/ThresholdLine';
import { AppText } from '~/components/primitives/AppText';
import { PEM_MARK, formatPemDays } from '~/features/trends/pemDays';
import type { Period } from '~/features/trends/period';
import { presentTimeAbove, presentTimeAboveReadout } from '~/features/trends/timeAbove';
import { useColors } from '~/hooks/useColors';
import { useLocalizer } from '~/hooks/useLocalizer';
import { TrendSummary } from './TrendSummary';

export function TimeAboveCard({ period }: { period: Period }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const colors = useColors();
  const pemDays = formatPemDays(period, localizer);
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
            footerHeight={pemDays === null ? 0 : MARKER_ROW_HEIGHT_DP}
            timeAxis={<DateAxis firstDate={period.firstDate} dayCount={period.days.length} />}
            getReadout={({ x }) => presentTimeAboveReadout(period, x, localizer)}
            renderMarks={(scales) => (
              <>
                <ThresholdLine thresholds={view.budgetsMin} scales={scales} />
                <Bars bars={view.barsWithinBudget} color="accent" scales={scales} />
                <Bars bars={view.barsOverBudget} color="alert" scales={scales} />
                <Path
                  d={createMarkerRowPath(PEM_MARK.symbol, view.pemDayIndexes, scales)}
                  fill={colors[PEM_MARK.color]}
                />
              </>
            )}
          />
        </>
      )}
      {view === null && pemDays !== null && (
        <AppText variant="secondary" weight="semibold" style={styles.pemDays}>
          {pemDays}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pemDays: { textAlign: 'center' },
});
