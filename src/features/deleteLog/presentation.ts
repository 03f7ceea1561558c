import type { LogScope } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import type { LocalDate } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { IconName } from '~/theme/icons';

interface DeleteWarning {
  icon: IconName;
  text: string;
}

interface WatchDeleteState {
  hasPendingDelete: boolean;
  isConnected: boolean;
}

/** Returns what the user should know before deleting `scope`. */
export function listDeleteWarnings(
  scope: LogScope,
  todayDate: LocalDate,
  { adaptiveLimit, limitBpm }: Settings,
  { t }: Localizer,
): DeleteWarning[] {
  const warnings: DeleteWarning[] = [];
  if (scope.type === 'all' || scope.date === todayDate) {
    warnings.push({ icon: 'hourglass-outline', text: t('log.delete.warnings.budget') });
  }
  if (adaptiveLimit) {
    warnings.push({ icon: 'pulse', text: t('log.delete.warnings.adaptiveLimit', { limitBpm }) });
  }
  warnings.push({ icon: 'heart-outline', text: t('log.delete.warnings.healthConnect') });
  return warnings;
}

export function presentDeleteResult(
  scope: LogScope,
  { hasPendingDelete, isConnected }: WatchDeleteState,
  { t, formatDate }: Localizer,
): { icon: IconName; title: string; body: string } {
  const title =
    scope.type === 'day'
      ? t('log.delete.deleted.day', { date: formatDate(scope.date, 'long') })
      : t('log.delete.deleted.all');
  if (!hasPendingDelete) return { icon: 'checkmark', title, body: t('log.delete.watchConfirmed') };

  const body = t(isConnected ? 'log.delete.watchInProgress' : 'log.delete.watchUnreachable');
  return { icon: 'watch-outline', title, body };
}
