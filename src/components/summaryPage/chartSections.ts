import { PEM_MARK } from '~/features/trends/pemDays';
import type { Period } from '~/features/trends/period';
import { presentRecovery } from '~/features/trends/recovery';
import { presentRestingRate } from '~/features/trends/restingRate';
import { presentTimeAbove } from '~/features/trends/timeAbove';
import type { Localizer } from '~/i18n/localizer';
import {
  createBarsPath,
  createMarkerRowPath,
  createScatterLayers,
  createThresholdPath,
  createTrendPath,
} from '../charts/markPaths';
import type { Markup } from './markup';
import { renderSection } from './section';
import {
  renderChart,
  renderDashedLine,
  renderLine,
  renderShapes,
  type ChartFrame,
} from './svgChart';

/** The printed plot is half as tall as the one on screen, so its dots are smaller and lighter. */
const DOT_SCALE = 0.7;

type ChartSize = ChartFrame['size'];

export function renderTimeAbove(period: Period, size: ChartSize, localizer: Localizer): Markup {
  const view = presentTimeAbove(period, localizer);
  return renderSection({
    title: localizer.t('summary.page.timeAboveTitle'),
    caption: view?.budgetSummary,
    emptyText: localizer.t('trends.timeAbove.emptyTitle'),
    body:
      view &&
      renderChart(view, { firstDate: period.firstDate, size }, localizer, (scales) => [
        renderDashedLine(createThresholdPath(view.budgetsMin, scales)),
        renderShapes(createBarsPath(view.barsWithinBudget, scales), 'accent'),
        renderShapes(createBarsPath(view.barsOverBudget, scales), 'alert'),
        renderShapes(
          createMarkerRowPath(PEM_MARK.symbol, view.pemDayIndexes, scales),
          PEM_MARK.color,
        ),
      ]),
  });
}

export function renderRestingRate(period: Period, size: ChartSize, localizer: Localizer): Markup {
  const view = presentRestingRate(period, localizer);
  return renderSection({
    title: localizer.t('summary.page.restingRateTitle'),
    caption: view?.keyFigure,
    emptyText: localizer.t('trends.restingRate.emptyTitle'),
    body:
      view &&
      renderChart(view, { firstDate: period.firstDate, size }, localizer, (scales) => [
        renderLine(createTrendPath(view.valuesBpm, scales), 'accent'),
      ]),
  });
}

export function renderRecovery(period: Period, size: ChartSize, localizer: Localizer): Markup {
  const view = presentRecovery(period, localizer);
  return renderSection({
    title: localizer.t('trends.recovery.title'),
    caption: view?.keyFigure,
    emptyText: localizer.t('trends.recovery.emptyPeriodTitle'),
    body:
      view &&
      renderChart(view, { firstDate: period.firstDate, size }, localizer, (scales) => {
        const { paths, diameter, opacity } = createScatterLayers(view.points, scales);
        return [
          ...paths.map((path) =>
            renderLine(path, 'info', diameter * DOT_SCALE, opacity * DOT_SCALE),
          ),
          renderLine(createTrendPath(view.mediansSec, scales), 'info'),
        ];
      }),
  });
}
