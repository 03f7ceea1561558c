import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '~/components/primitives/Touchable';
import { isAlerting, isEscalating } from '~/domain/status';
import { PillButton } from '../../components/PillButton';
import { WatchText } from '../../components/WatchText';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime } from '../../state/watchContext';
import { AlarmGlow } from './AlarmGlow';
import { BudgetLine } from './BudgetLine';
import { LiveReadout } from './LiveReadout';
import { StopButton } from './StopButton';

export function LiveDial() {
  const { t } = useTranslation();
  const { startMonitoring, snoozeAlert } = useWatchRuntime();
  const phase = useVisibleState((state) => state.monitor.phase);
  const hasReading = useVisibleState((state) => state.monitor.sensorStatus === 'valid');

  return (
    <View style={styles.dial}>
      {phase === 'alarm' && hasReading && <AlarmGlow />}
      <LiveReadout>
        <BudgetLine />
      </LiveReadout>
      {isEscalating(phase) && (
        <Touchable
          aria-label={t('watch.live.snooze')}
          onPress={snoozeAlert}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isAlerting(phase) ? (
        <View style={[styles.action, styles.snoozeHint]}>
          <WatchText weight="semibold" color="info">
            {t('watch.live.snoozeHint')}
          </WatchText>
        </View>
      ) : (
        <View style={styles.action}>
          {phase === 'off' ? (
            <PillButton label={t('watch.live.start')} icon="play" onPress={startMonitoring} />
          ) : (
            <StopButton />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  action: { position: 'absolute', bottom: '4%', height: '25%', justifyContent: 'center' },
  snoozeHint: { pointerEvents: 'none' },
});
