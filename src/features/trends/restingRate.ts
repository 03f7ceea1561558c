import { median, nice, ticks } from 'd3-array';
import type { Range } from '~/domain/range';
import { addDays } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { ChartView, Readout, ValueAxisView } from '../charts/model';
import { findGaps, getSlotCenter, getSlotIndex } from '../charts/slots';
import type { Period } from './period';

/** Keeps a change of one beat from filling the plot. */
const AXIS_PADDING_BPM = 4;
const TARGET_TICK_COUNT = 3;

interface RestingRateView extends ChartView {
  keyFigure: string;
  medianBpm: number;
  rangeBpm: Range;
  /** The resting rate of each day; null where the line has a gap. */
  valuesBpm: (number | null)[];
}

function createValueAxis({ min, max }: Range, { t }: Localizer): ValueAxisView {
  const [start, end] = nice(min - AXIS_PADDING_BPM, max + AXIS_PADDING_BPM, TARGET_TICK_COUNT);
  const values = ticks(start, end, TARGET_TICK_COUNT);
  return {
    range: { min: start, max: end },
    ticks: values.map((value) => ({ value, label: String(value) })),
    unit: t('common.bpm'),
  };
}

/** Returns null for a period without a resting rate. */
export function presentRestingRate({ days }: Period, localizer: Localizer): RestingRateView | null {
  const { t } = localizer;
  const valuesBpm = days.map((day) => day?.summary.restingBpm ?? null);
  const knownBpms = valuesBpm.filter((value) => value !== null);
  const latestBpm = knownBpms.at(-1);
  if (latestBpm === undefined) return null;

  const medianBpm = Math.round(median(knownBpms) ?? latestBpm);
  const rangeBpm = { min: Math.min(...knownBpms), max: Math.max(...knownBpms) };
  const count = knownBpms.length;
  return {
    keyFigure: t('trends.restingRate.keyFigure', { count, bpm: medianBpm }),
    medianBpm,
    rangeBpm,
    valuesBpm,
    slotCount: days.length,
    valueAxis: createValueAxis(rangeBpm, localizer),
    gaps: findGaps(days),
    legend: [],
    spokenSummary: t('trends.restingRate.summary', { count, ...rangeBpm, latestBpm }),
  };
}

/** Describes the day at `x`. */
export function presentRestingRateReadout(
  { firstDate, days }: Period,
  x: number,
  { t, formatDate }: Localizer,
): Readout {
  const index = getSlotIndex(x, days.length);
  const readout = {
    x: getSlotCenter(index),
    details: [formatDate(addDays(firstDate, index), 'full')],
  };
  const bpm = days[index]?.summary.restingBpm;
  if (bpm === undefined) return { ...readout, value: t('chart.notMonitored') };
  if (bpm === null) return { ...readout, value: t('trends.restingRate.tooFewReadings') };
  return { ...readout, y: bpm, value: t('common.bpmValue', { bpm }) };
}
