import type { Localizer } from '~/i18n/localizer';
import { TONE_ROLES, watchColors } from '~/theme/colors';
import type { ComplicationContent, Snapshot, TileContent } from '../../services/surfaces';
import { presentSnapshot, type SurfaceSource, type SurfaceView } from './surfaceView';

function formatBpm({ reading }: SurfaceView, { t }: Localizer): string {
  return reading === null ? t('watch.live.bpmPlaceholder') : String(reading.bpm);
}

function describeReading({ label, reading }: SurfaceView, { t, formatTime }: Localizer): string {
  if (reading === null) return label;
  return t('surfaces.readingDescription', {
    status: label,
    bpm: reading.bpm,
    time: formatTime(reading),
  });
}

function describeState(view: SurfaceView, localizer: Localizer): string {
  const state = describeReading(view, localizer);
  if (view.quietEndTime === null) return state;
  return localizer.t('surfaces.quietDescription', { time: view.quietEndTime, state });
}

function presentQuietNotice(
  { quietEndTime }: SurfaceView,
  { t }: Localizer,
): TileContent['quietNotice'] {
  if (quietEndTime === null) return undefined;
  return {
    title: t('monitor.status.quiet'),
    detail: t('monitor.quiet.endTime', { time: quietEndTime }),
  };
}

function presentBudget(
  { budget, quietEndTime }: SurfaceView,
  { t }: Localizer,
): Pick<TileContent, 'budgetFraction' | 'footerText'> {
  if (budget === null) return { budgetFraction: null, footerText: t('surfaces.tapToOpen') };

  const { remainingMin, totalMin } = budget;
  const footerText = t('monitor.minutesLeft', { count: remainingMin });
  // The second line of the quiet notice takes the height of the gauge.
  if (quietEndTime !== null) return { budgetFraction: null, footerText };
  return { budgetFraction: totalMin === 0 ? 0 : Math.min(1, remainingMin / totalMin), footerText };
}

export function presentTile(source: SurfaceSource, localizer: Localizer): Snapshot<TileContent> {
  const { t, formatTime } = localizer;
  return presentSnapshot(source, localizer, (view) => {
    const budget = presentBudget(view, localizer);
    return {
      quietNotice: presentQuietNotice(view, localizer),
      bpmText: formatBpm(view, localizer),
      unitText: view.reading === null ? '' : t('common.bpm'),
      statusText: view.label,
      statusColor: watchColors[TONE_ROLES[view.tone].text],
      // After "Snoozed", a time would read as the end of the snooze.
      statusSuffix:
        view.reading === null || source.monitor.phase === 'snoozed'
          ? ''
          : t('surfaces.readingTime', { time: formatTime(view.reading) }),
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
  const { t } = localizer;
  const { phase, effectiveLimit } = source.monitor;
  return presentSnapshot(source, localizer, (view) => ({
    text: phase === 'off' ? t('monitor.status.off') : formatBpm(view, localizer),
    quietTitle: presentQuietNotice(view, localizer)?.title,
    rangeValue: Math.min(view.reading?.bpm ?? 0, effectiveLimit),
    rangeMax: effectiveLimit,
    description: t('surfaces.complicationDescription', { state: describeState(view, localizer) }),
  }));
}
