import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { ScrollPage } from '../../components/ScrollPage';
import { getLimitSettingName } from '../../features/quickSettings/presentation';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime } from '../../state/watchContext';
import { MissingPermissions } from './MissingPermissions';
import { PhoneLaunchResult } from './PhoneLaunchResult';
import { QuietTimeControls } from './QuietTimeControls';
import { ReducedLimitSwitch } from './ReducedLimitSwitch';
import { SettingStepper } from './SettingStepper';

type LaunchStatus = 'idle' | 'pending' | 'sent' | 'failed';

export function QuickSettingsScreen({ isSelected }: { isSelected: boolean }) {
  const { t } = useTranslation();
  const { display, remoteLauncher } = useWatchRuntime().services;
  const isAdaptive = useVisibleState((state) => state.settings.adaptiveLimit);
  const restingBpm = useVisibleState((state) => state.summary.restingBpm);
  const [launchStatus, setLaunchStatus] = useState<LaunchStatus>('idle');

  // The result is out of date by the next time that the screen is on.
  useEffect(() => display.onScreenStateChange(() => setLaunchStatus('idle')), [display]);

  async function openPhoneSettings(): Promise<void> {
    setLaunchStatus('pending');
    const isSent = await remoteLauncher.openApp('settings');
    setLaunchStatus(isSent ? 'sent' : 'failed');
  }

  if (launchStatus === 'sent' || launchStatus === 'failed') {
    return (
      <PhoneLaunchResult isSent={launchStatus === 'sent'} onClose={() => setLaunchStatus('idle')} />
    );
  }

  return (
    <ScrollPage isSelected={isSelected} contentStyle={styles.content}>
      <SettingStepper name={getLimitSettingName(isAdaptive, restingBpm)} />
      <SettingStepper name="snoozeMin" />
      <ReducedLimitSwitch />
      <QuietTimeControls />
      <PillButton
        label={t('watch.quickSettings.openPhone')}
        variant="neutral"
        textVariant="detail"
        disabled={launchStatus === 'pending'}
        onPress={() => void openPhoneSettings()}
      />
      <MissingPermissions />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: '16%', paddingBottom: '14%', paddingHorizontal: '7.5%' },
});
