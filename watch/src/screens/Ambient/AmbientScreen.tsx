import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { presentLiveView } from '~/features/monitor/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import { spacing } from '~/theme/tokens';
import { QuietLabel } from '../../components/QuietLabel';
import { WatchText } from '../../components/WatchText';
import { useWatchRuntime, useWatchState } from '../../state/watchContext';

/** The system redraws it about once a minute, too seldom to show a heart rate or a countdown. */
export function AmbientScreen() {
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const { clock, display } = useWatchRuntime().services;
  const [redrawTime, setRedrawTime] = useState(clock.getNow);
  const { status, quietEndTime } = useWatchState(
    useShallow((state) => {
      const view = presentLiveView({ ...state, now: clock.getNow(), surface: 'screen' }, localizer);
      return { status: view.status, quietEndTime: view.quietEndTime };
    }),
  );

  useEffect(
    () => display.onScreenStateChange(() => setRedrawTime(clock.getNow())),
    [clock, display],
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <WatchText variant="label" weight="regular" role="heading" color="textMuted">
        {t(status === 'quiet' ? 'monitor.quiet.recording' : `monitor.status.${status}`)}
      </WatchText>
      <WatchText variant="clock" allowFontScaling={false}>
        {formatTime(redrawTime)}
      </WatchText>
      {quietEndTime !== null && (
        <QuietLabel text={t('monitor.quiet.until', { time: quietEndTime })} color="textMuted" />
      )}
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
