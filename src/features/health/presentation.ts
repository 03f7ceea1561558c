import type { Localizer } from '~/i18n/localizer';
import { CYCLE_INTERVAL_MS, type HealthProblem } from '~/services/health/healthProgress';

interface HealthSource {
  isEnabled: boolean;
  isRequesting: boolean;
  lastWriteAt: number | null;
  nowTs: number;
}

export function presentHealthSubtitle(
  { isEnabled, isRequesting, lastWriteAt, nowTs }: HealthSource,
  { t, formatAge, formatElapsed }: Localizer,
): string {
  if (isRequesting) return t('health.requesting');
  if (!isEnabled) return t('health.off');
  if (lastWriteAt !== null) return t('health.lastSaved', { age: formatAge(nowTs - lastWriteAt) });
  return t('health.waiting', { interval: formatElapsed(CYCLE_INTERVAL_MS) });
}

interface HealthNoticeView {
  title: string;
  body: string;
  /** Null when nothing in Health Connect would solve the problem. */
  linkLabel: string | null;
}

function getLinkLabel(problem: HealthProblem, { t }: Localizer): string | null {
  switch (problem) {
    case 'refused':
    case 'revoked':
      return t('health.openSettings');
    case 'updateRequired':
      return t('health.openStoreListing');
    default:
      return null;
  }
}

export function presentHealthNotice(
  problem: HealthProblem,
  localizer: Localizer,
): HealthNoticeView {
  return {
    title: localizer.t(`health.problems.${problem}.title`),
    body: localizer.t(`health.problems.${problem}.body`),
    linkLabel: getLinkLabel(problem, localizer),
  };
}
