import { Banner } from '~/components/cards/Banner';
import { ActionMessage } from '~/components/controls/ActionMessage';
import { Button } from '~/components/controls/Button';
import { Sheet } from '~/components/layout/Sheet';
import { LinkRow } from '~/components/lists/LinkRow';
import { AppText } from '~/components/primitives/AppText';
import type { Settings } from '~/domain/settings';
import { MS_PER_SEC } from '~/domain/time';
import { describeQuietHours } from '~/features/alertOptions/presentation';
import { STATUS_STYLES } from '~/features/monitor/presentation';
import { createMute, presentQuietTime } from '~/features/monitor/quietTime';
import { presentQuietControl, selectQuietControlSource } from '~/features/today/quickControls';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { RootScreenProps } from '~/navigation/routes';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { usePhoneNow } from '~/state/usePhoneNow';
import { MuteOptionButton } from './MuteOptionButton';

export function QuietTimeScreen({ navigation }: RootScreenProps<'QuietTime'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { updateSettings } = usePhoneRuntime();
  const now = usePhoneNow(MS_PER_SEC);
  const settings = usePhoneState((state) => state.settings);
  const isConnected = usePhoneState((state) => state.connectionStatus === 'connected');
  const status = usePhoneState(
    (state) => presentQuietControl(selectQuietControlSource(state), now, localizer).status,
  );
  const { current, muteOptions } = presentQuietTime(settings, now, localizer);

  function saveAndClose(changes: Partial<Settings>): void {
    updateSettings(changes);
    navigation.goBack();
  }

  return (
    <Sheet title={t('today.quiet.title')} onClose={() => navigation.goBack()}>
      <AppText variant="secondary" color="textMuted">
        {t('today.quiet.description')}
      </AppText>
      {!isConnected && <ActionMessage text={t('today.quiet.disconnected')} isFailure={false} />}
      {status === 'pending' && <Banner icon="time-outline" title={t('today.changePending')} />}
      {status === 'on' && current && (
        <Banner
          {...STATUS_STYLES.quiet}
          title={t('monitor.quiet.until', { time: current.endTime })}
        />
      )}
      {current && (
        <Button label={current.endLabel} onPress={() => saveAndClose(current.endChanges)} />
      )}
      {muteOptions.map(({ durationHours, label, endTime }) => (
        <MuteOptionButton
          key={durationHours}
          label={label}
          detail={t('monitor.quiet.endTime', { time: endTime })}
          onPress={() => saveAndClose(createMute(durationHours, now))}
        />
      ))}
      <LinkRow
        icon="bed-outline"
        title={t('alertOptions.quietHours.title')}
        subtitle={describeQuietHours(settings.quietHours, localizer)}
        onPress={() => navigation.replace('AlertOptions')}
      />
    </Sheet>
  );
}
