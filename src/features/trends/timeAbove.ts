import { median } from 'd3-array';
import { getOverBudgetMin } from '~/domain/monitor/budget';
import { addDays } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { Bar, ChartView, LegendEntry, Readout, ValueAxisView } from '../charts/model';
import { fillThresholds, findGaps, getSlotCenter, getSlotIndex } from '../charts/slots';
import { createValueTicks } from '../charts/valueTicks';
import { formatTotal, roundMinutesAbove } from '../log/totals';
import { PEM_MARK, formatPemDays, listPemDayIndexes } from './pemDays';
import { listSummaries, type Period } from './period';

const MIN_AXIS_END_MIN = 4;
const AXIS_PADDING_FACTOR = 1.1;

interface TimeAboveView extends ChartView {
  keyFigure: string;
  budgetSummary: string;
  barsWithinBudget: Bar[];
  barsOverBudget: Bar[];
  /** The budget of each day. */
  budgetsMin: number[];
  pemDayIndexes: number[];
}

function splitBarsByBudget({ days }: Period) {
  const barsWithinBudget: Bar[] = [];
  const barsOverBudget: Bar[] = [];
  days.forEach((day, index) => {
    if (day === null) return;
    const bars = getOverBudgetMin(day.summary) > 0 ? barsOverBudget : barsWithinBudget;
    bars.push({ index, min: 0, max: day.summary.minutesAbove });
  });
  return { barsWithinBudget, barsOverBudget };
}

function createValueAxis(valuesMin: number[], budgetMin: number, { t }: Localizer): ValueAxisView {
  const range = { min: 0, max: Math.max(MIN_AXIS_END_MIN, ...valuesMin) * AXIS_PADDING_FACTOR };
  return { range, ticks: createValueTicks(range, budgetMin), unit: t('trends.timeAbove.unit') };
}

function createLegend(
  hasDayOverBudget: boolean,
  hasPemDay: boolean,
  { t }: Localizer,
): LegendEntry[] {
  const entries: LegendEntry[] = [
    { label: t('trends.timeAbove.budgetLegend'), symbol: 'dashedLine', color: 'textMuted' },
  ];
  if (hasDayOverBudget) {
    entries.push({
      label: t('trends.timeAbove.overBudgetLegend'),
      symbol: 'square',
      color: 'alert',
    });
  }
  if (hasPemDay) entries.push({ label: t('annotations.crashDay'), ...PEM_MARK });
  return entries;
}

/** Returns null for a period without a monitored day. */
export function presentTimeAbove(period: Period, localizer: Localizer): TimeAboveView | null {
  const { t } = localizer;
  const summaries = listSummaries(period);
  const lastSummary = summaries.at(-1);
  if (lastSummary === undefined) return null;

  const minutesAbove = summaries.map(roundMinutesAbove);
  const recordedBudgetsMin = period.days.map((day) => day?.summary.budgetMin ?? null);
  const budgetsMin = fillThresholds(recordedBudgetsMin, lastSummary.budgetMin);
  const bars = splitBarsByBudget(period);
  const pemDays = formatPemDays(period, localizer);
  const rangeSummary = t('trends.timeAbove.summary', {
    shortest: formatTotal(Math.min(...minutesAbove), localizer),
    longest: formatTotal(Math.max(...minutesAbove), localizer),
  });
  return {
    keyFigure: t(summaries.length === 1 ? 'trends.timeAbove.single' : 'trends.timeAbove.typical', {
      duration: formatTotal(median(minutesAbove) ?? 0, localizer),
    }),
    budgetSummary: t('trends.timeAbove.withinBudget', {
      withinCount: bars.barsWithinBudget.length,
      count: summaries.length,
    }),
    ...bars,
    budgetsMin,
    pemDayIndexes: listPemDayIndexes(period),
    slotCount: period.days.length,
    valueAxis: createValueAxis([...minutesAbove, ...budgetsMin], lastSummary.budgetMin, localizer),
    gaps: findGaps(period.days),
    legend: createLegend(bars.barsOverBudget.length > 0, pemDays !== null, localizer),
    spokenSummary: pemDays === null ? rangeSummary : `${rangeSummary} ${pemDays}`,
  };
}

/** Describes the day at `x`. */
export function presentTimeAboveReadout(
  { firstDate, days, annotations }: Period,
  x: number,
  localizer: Localizer,
): Readout {
  const { t, formatDate, formatMinutes } = localizer;
  const index = getSlotIndex(x, days.length);
  const date = formatDate(addDays(firstDate, index), 'full');
  const dayDetails = annotations[index]?.hasPem ? [date, t('annotations.crashDay')] : [date];
  const summary = days[index]?.summary;
  if (summary === undefined) {
    return { x: getSlotCenter(index), value: t('chart.notMonitored'), details: dayDetails };
  }
  return {
    x: getSlotCenter(index),
    value: t('trends.timeAbove.above', {
      duration: formatTotal(roundMinutesAbove(summary), localizer),
    }),
    details: [
      ...dayDetails,
      t('trends.timeAbove.budget', { duration: formatMinutes(summary.budgetMin) }),
      t('trends.timeAbove.monitored', {
        duration: formatTotal(summary.minutesMonitored, localizer),
      }),
    ],
  };
}
