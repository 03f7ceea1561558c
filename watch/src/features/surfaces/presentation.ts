import type { Localizer } from '~/i18n/localizer';
import { TONE_ROLES, watchColors } from '~/theme/colors';
import type { ComplicationContent, Snapshot, TileContent } from '../../services/surfaces';
import { presentSnapshot, type SurfaceSource, type SurfaceView } from './surfaceView';

function formatBpm({ reading }: SurfaceView, { t }: Localizer): string {
  return reading === null ? t('surfaces.noValue') : String(reading.bpm);
}

function describeState({ label, reading }: SurfaceView, { t, formatTime }: Localizer): string {
  if (reading === null) return label;
  return t('surfaces.readingDescription', {
    status: label,
    bpm: reading.bpm,
    time: formatTime(reading),
  });
}

function presentBudget(
  { remainingBudgetMin }: SurfaceView,
  budgetMin: number,
  { t }: Localizer,
): Pick<TileContent, 'budgetFraction' | 'footerText'> {
  if (remainingBudgetMin === null) {
    return { budgetFraction: null, footerText: t('surfaces.tapToOpen') };
  }
  return {
    budgetFraction: budgetMin === 0 ? 0 : Math.min(1, remainingBudgetMin / budgetMin),
    footerText: t('monitor.minutesLeft', { count: remainingBudgetMin }),
  };
}

export function presentTile(source: SurfaceSource, localizer: Localizer): Snapshot<TileContent> {
  const { t, formatTime } = localizer;
  return presentSnapshot(source, localizer, (view) => {
    const budget = presentBudget(view, source.settings.dailyBudgetMin, localizer);
    return {
      bpmText: formatBpm(view, localizer),
      unitText: t('common.bpm'),
      statusText: view.label,
      statusColor: watchColors[TONE_ROLES[view.tone].text],
      statusSuffix:
        view.reading === null ? '' : t('surfaces.readingTime', { time: formatTime(view.reading) }),
      ...budget,
      description: t('surfaces.tileDescription', {
        state: describeState(view, localizer),
        footer: budget.footerText,
      }),
    };
  });
}

export function presentComplication(
  source: SurfaceSource,
  localizer: Localizer,
): Snapshot<ComplicationContent> {
  const { effectiveLimit } = source.monitor;
  return presentSnapshot(source, localizer, (view) => ({
    text: formatBpm(view, localizer),
    rangeValue: Math.min(view.reading?.bpm ?? 0, effectiveLimit),
    rangeMax: effectiveLimit,
    description: localizer.t('surfaces.complicationDescription', {
      state: describeState(view, localizer),
    }),
  }));
}
