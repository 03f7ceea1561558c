import type { Localizer } from '~/i18n/localizer';
import type { ConnectionStatus } from '~/services/sync/pushChannel';
import type { Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';

const CONNECTION_STYLES: Record<ConnectionStatus, { icon: IconName; tone: Tone }> = {
  checking: { icon: 'search', tone: 'neutral' },
  connected: { icon: 'checkmark', tone: 'accent' },
  outOfRange: { icon: 'bluetooth', tone: 'warning' },
  noWatch: { icon: 'help', tone: 'warning' },
  appMissing: { icon: 'arrow-down', tone: 'warning' },
};

/** Describes the link to the watch. `lastSyncAgeMs` is null before the first sync. */
export function presentConnection(
  status: ConnectionStatus,
  lastSyncAgeMs: number | null,
  { t, formatAge }: Localizer,
) {
  const isUnreachable = status === 'outOfRange' || status === 'noWatch';
  const body =
    isUnreachable && lastSyncAgeMs !== null
      ? t('app.connection.lastSync', { age: formatAge(lastSyncAgeMs) })
      : t(`app.connection.${status}.body`);
  return { ...CONNECTION_STYLES[status], title: t(`app.connection.${status}.title`), body };
}
