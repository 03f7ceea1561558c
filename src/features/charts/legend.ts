import type { Localizer } from '~/i18n/localizer';
import type { ChartView, LegendEntry } from './model';

/** Returns the legend of `view`, with an entry for its gaps if it has any. */
export function listLegendEntries(
  { legend, gaps }: ChartView,
  { t }: Localizer,
): readonly LegendEntry[] {
  if (gaps.length === 0) return legend;
  return [...legend, { label: t('chart.notMonitored'), symbol: 'square', color: 'border' }];
}
