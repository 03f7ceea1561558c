import { isEscalation } from '~/domain/monitor/alert';
import { isAlertActive, type EngineState } from '~/domain/monitor/engineState';
import { isNoReadingNoticeDue } from '~/domain/monitor/signal';
import type { Localizer } from '~/i18n/localizer';
import type { Notifications } from '../services/notifications';

type Notice = 'noPermission' | 'noReading' | 'none';

function getNotice(state: EngineState, isPermissionMissing: boolean): Notice {
  if (isPermissionMissing) return 'noPermission';
  const isDue =
    state.alert.phase !== 'off' && isNoReadingNoticeDue(state.signal, state.now.monotonicMs);
  return isDue ? 'noReading' : 'none';
}

/** Returns a value that changes with each nudge, at the alarm, and when an alert pauses or ends. */
function getAlertKey(state: EngineState): string {
  const { alert } = state;
  return isEscalation(alert) && isAlertActive(state)
    ? `${alert.phase}:${alert.nudgeCount}`
    : 'none';
}

/** Posts each notification once. The first update also clears those of a previous process. */
export function createNotifier(notifications: Notifications, { t }: Localizer) {
  let shownAlertKey: string | undefined;
  let shownNotice: Notice | undefined;

  function updateAlert(state: EngineState): void {
    const { alert, signal, effectiveLimit } = state;
    const alertKey = getAlertKey(state);
    if (alertKey === shownAlertKey) return;

    if (alertKey === 'none' || signal.status !== 'valid') {
      notifications.dismissAlert();
    } else {
      notifications.showAlert({
        title: t(
          alert.phase === 'alarm' ? 'notifications.alarm.title' : 'notifications.nudging.title',
        ),
        body: t('notifications.alertBody', { bpm: signal.bpm, limit: effectiveLimit }),
        snoozeLabel: t('notifications.snooze'),
        stopLabel: t('notifications.stop'),
      });
    }
    shownAlertKey = alertKey;
  }

  function updateNotice(notice: Notice): void {
    if (notice === shownNotice) return;

    if (notice === 'none') {
      notifications.dismissNotice();
    } else {
      notifications.showNotice({
        title: t(`notifications.${notice}.title`),
        body: t(`notifications.${notice}.body`),
      });
    }
    shownNotice = notice;
  }

  return {
    updateNotifications(state: EngineState, isPermissionMissing: boolean): void {
      updateAlert(state);
      updateNotice(getNotice(state, isPermissionMissing));
    },
  };
}
