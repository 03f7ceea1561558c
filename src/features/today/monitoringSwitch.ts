import type { WatchStatus } from '~/domain/status';
import type { Localizer } from '~/i18n/localizer';
import type { PhoneState } from '~/state/phoneCore';

type SwitchSource = Pick<
  PhoneState,
  'running' | 'isRunningPending' | 'watchStatus' | 'connectionStatus'
>;

interface SwitchView {
  isOn: boolean;
  isDisabled: boolean;
  /** Says why the watch is not yet doing what the switch shows, or cannot. */
  note?: string;
}

/** Returns the reason why the watch cannot monitor, or null when it can. */
export function getMonitoringBlocker({
  hasHeartRateSensor,
  permissions,
  isStartBlocked,
}: WatchStatus) {
  if (!hasHeartRateSensor) return 'needsSensor';
  if (permissions.heartRate !== 'granted') return 'needsPermission';
  return isStartBlocked ? 'needsTap' : null;
}

function getPendingKey({ running, connectionStatus }: SwitchSource) {
  if (connectionStatus === 'connected') return running ? 'starting' : 'stopping';
  return running ? 'startsLater' : 'stopsLater';
}

export function presentMonitoringSwitch(source: SwitchSource, { t }: Localizer): SwitchView {
  const { running, isRunningPending, watchStatus } = source;
  const blocker = watchStatus && getMonitoringBlocker(watchStatus);
  if (blocker === 'needsSensor' || blocker === 'needsPermission') {
    return { isOn: false, isDisabled: true, note: t(`today.monitoring.${blocker}`) };
  }

  const view = { isOn: running, isDisabled: false };
  if (running && blocker === 'needsTap') return { ...view, note: t('today.monitoring.needsTap') };
  if (isRunningPending) return { ...view, note: t(`today.monitoring.${getPendingKey(source)}`) };
  return view;
}
