import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { presentLiveView } from '~/features/monitor/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';
import { WatchText } from '../../components/WatchText';
import { useWatchRuntime, useWatchState } from '../../state/watchContext';

/** The system redraws it about once a minute, too seldom to show a heart rate or a countdown. */
export function AmbientScreen() {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const { clock, display } = useWatchRuntime().services;
  const [redrawTime, setRedrawTime] = useState(clock.getNow);
  const status = useWatchState(
    (state) =>
      presentLiveView({ ...state, now: clock.getNow(), surface: 'screen' }, localizer).status,
  );

  useEffect(
    () => display.onScreenStateChange(() => setRedrawTime(clock.getNow())),
    [clock, display],
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <WatchText variant="label" weight="regular" role="heading" color="textMuted">
        {t(`monitor.status.${status}`)}
      </WatchText>
      <WatchText variant="clock" allowFontScaling={false}>
        {formatTime(redrawTime)}
      </WatchText>
      <WatchText
        variant="label"
        weight="regular"
        color="textMuted"
        aria-label={t('watch.live.noBpm')}
      >
        {t('common.bpmValue', { bpm: t('watch.live.bpmPlaceholder') })}
      </WatchText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
