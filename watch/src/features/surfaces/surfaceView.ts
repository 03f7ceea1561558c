import { getRemainingBudgetMin } from '~/domain/monitor/budget';
import { getDayBudgetMin } from '~/domain/monitor/reducedLimit';
import type { DailySummary, Reading } from '~/domain/records';
import { addDays, getLocalDate, getMsUntilMidnight } from '~/domain/time';
import {
  presentLiveView,
  STATUS_STYLES,
  type LiveSource,
  type LiveView,
} from '~/features/monitor/presentation';
import { getSnapshotValidity } from '~/features/monitor/snapshotValidity';
import type { Localizer } from '~/i18n/localizer';
import type { Tone } from '~/theme/colors';
import type { Snapshot } from '../../services/surfaces';

export interface SurfaceSource extends Omit<LiveSource, 'surface'> {
  summary: DailySummary;
  isStartBlocked: boolean;
}

/** What the tile and the complication have in common. */
export interface SurfaceView {
  label: string;
  tone: Tone;
  reading: Reading | null;
  quietEndTime: string | null;
  /** Null when the minutes left are unknown. */
  budget: { remainingMin: number; totalMin: number } | null;
}

function presentCurrentView(view: LiveView, source: SurfaceSource, { t }: Localizer): SurfaceView {
  const { summary, settings, now, isStartBlocked } = source;
  const { status, tone, reading, quietEndTime } = view;
  const date = getLocalDate(now);
  const totalMin = getDayBudgetMin(settings, date);
  const remainingMin = summary.date === date ? getRemainingBudgetMin(summary) : totalMin;
  const budget = { remainingMin, totalMin };
  if (isStartBlocked) {
    const label = t('surfaces.tapToResume');
    return { label, tone: 'warning', reading: null, quietEndTime: null, budget };
  }
  // Quiet time has its own line, so the status line says what continues during it.
  const label = status === 'quiet' ? t('monitor.quiet.recording') : view.label;
  return { label, tone, reading, quietEndTime, budget };
}

function presentStaleView(
  current: SurfaceView,
  { monitor, settings, now }: SurfaceSource,
  { t }: Localizer,
): SurfaceView {
  // Monitoring cannot start without a new snapshot, so only the budget changes on the next day.
  if (monitor.phase === 'off') {
    const totalMin = getDayBudgetMin(settings, addDays(getLocalDate(now), 1));
    return { ...current, budget: { remainingMin: totalMin, totalMin } };
  }
  return {
    label: t('monitor.status.stale'),
    tone: STATUS_STYLES.stale.tone,
    reading: null,
    quietEndTime: null,
    budget: null,
  };
}

/** Builds a snapshot whose two versions `presentContent` turns into the content of one surface. */
export function presentSnapshot<Content>(
  source: SurfaceSource,
  localizer: Localizer,
  presentContent: (view: SurfaceView) => Content,
): Snapshot<Content> {
  const liveView = presentLiveView({ ...source, surface: 'snapshot' }, localizer);
  const currentView = presentCurrentView(liveView, source, localizer);
  const { validFromTs, expiryTs } = getSnapshotValidity(liveView, source, source.now.ts);
  const budgetResetTs = source.now.ts + getMsUntilMidnight(source.now);
  return {
    current: presentContent(currentView),
    stale: presentContent(presentStaleView(currentView, source, localizer)),
    validFromTs,
    expiryTs: Math.min(expiryTs ?? Infinity, budgetResetTs),
  };
}
