import { range } from 'd3-array';
import { addDays, type LocalDate } from '~/domain/time';
import { listLegendEntries } from '~/features/charts/legend';
import type { ChartView, LegendEntry } from '~/features/charts/model';
import { getSlotCenter } from '~/features/charts/slots';
import type { Localizer } from '~/i18n/localizer';
import type { ColorRole } from '~/theme/colors';
import { createGapsPath, createGridPath, MARKER_ROW_HEIGHT_DP } from '../charts/markPaths';
import { createMarkerPath, DASH_PATTERN } from '../charts/paths';
import { createPlotScales, type PlotScales } from '../charts/plotScales';
import { markup, type Markup } from './markup';
import { PRINT_COLORS } from './pageLayout';

const VALUE_AXIS_WIDTH_PX = 40;
const DATE_AXIS_HEIGHT_PX = 13;
const DATE_LABEL_WIDTH_PX = 46;
const LEGEND_HEIGHT_PX = 15;
const DATE_STEPS = [1, 2, 3, 7, 14];
const MAX_DATE_STEP = 21;

export interface ChartFrame {
  firstDate: LocalDate;
  /** Includes the axes and the legend. */
  size: { width: number; height: number };
}

export function renderShapes(path: string, color: ColorRole): Markup {
  return markup`<path d="${path}" fill="${PRINT_COLORS[color]}"/>`;
}

export function renderLine(path: string, color: ColorRole, width = 2, opacity = 1): Markup {
  return markup`<path d="${path}" fill="none" stroke="${PRINT_COLORS[color]}"
    stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round"/>`;
}

export function renderDashedLine(path: string): Markup {
  return markup`<g stroke-dasharray="${DASH_PATTERN.join()}">${renderLine(path, 'textMuted', 1)}</g>`;
}

export function renderSymbol({ symbol, color }: Omit<LegendEntry, 'label'>): Markup {
  if (symbol === 'line' || symbol === 'dashedLine') {
    const path = 'M1,4H18';
    const line = symbol === 'line' ? renderLine(path, color) : renderDashedLine(path);
    return markup`<svg width="19" height="8">${line}</svg>`;
  }
  const shape = renderShapes(createMarkerPath(symbol, { x: 4, y: 4 }, 8), color);
  return markup`<svg width="8" height="8">${shape}</svg>`;
}

/** Labels the last day, and earlier ones at the smallest step whose labels do not touch. */
function renderDateLabels(
  firstDate: LocalDate,
  dayCount: number,
  scales: PlotScales,
  { formatDate }: Localizer,
): Markup[] {
  const step =
    DATE_STEPS.find((days) => scales.x(days) - scales.x(0) >= DATE_LABEL_WIDTH_PX) ?? MAX_DATE_STEP;
  const y = scales.height + MARKER_ROW_HEIGHT_DP;
  return range(dayCount - 1, -1, -step)
    .map((index) => ({
      x: scales.x(getSlotCenter(index)),
      label: formatDate(addDays(firstDate, index), 'short'),
    }))
    .filter(({ x }) => x >= DATE_LABEL_WIDTH_PX / 2)
    .map(
      ({ x, label }) =>
        markup`<text x="${x}" y="${y}" dy="1.1em" text-anchor="middle">${label}</text>`,
    );
}

function renderValueLabels({ valueAxis }: ChartView, scales: PlotScales): Markup[] {
  return valueAxis.ticks.map(
    ({ value, label, isThreshold }) => markup`<text x="${scales.width}" y="${scales.y(value)}"
      dx="0.5em" dy="0.35em" class="${isThreshold ? 'threshold' : null}">${label}</text>`,
  );
}

/** The printed counterpart of `Chart`: axes, grid, gaps and legend around the marks. */
export function renderChart(
  view: ChartView,
  { firstDate, size }: ChartFrame,
  localizer: Localizer,
  renderMarks: (scales: PlotScales) => Markup[],
): Markup {
  const svgHeight = size.height - LEGEND_HEIGHT_PX;
  const plotHeight = svgHeight - MARKER_ROW_HEIGHT_DP - DATE_AXIS_HEIGHT_PX;
  const scales = createPlotScales(view, size.width - VALUE_AXIS_WIDTH_PX, plotHeight);
  const legend = listLegendEntries(view, localizer).map(
    (entry) => markup`<span class="labelled">${renderSymbol(entry)}${entry.label}</span>`,
  );
  return markup`
    <svg width="${size.width}" height="${svgHeight}" role="img" aria-label="${view.spokenSummary}">
      <g opacity="0.6">${renderShapes(createGapsPath(view.gaps, scales), 'border')}</g>
      ${renderLine(createGridPath(view.valueAxis.ticks, scales), 'border', 0.75)}
      ${renderMarks(scales)}
      ${renderValueLabels(view, scales)}
      ${renderDateLabels(firstDate, view.slotCount, scales, localizer)}
    </svg>
    <div class="legend">${legend}</div>`;
}
