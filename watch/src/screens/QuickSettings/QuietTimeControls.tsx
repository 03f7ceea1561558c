import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Touchable } from '~/components/primitives/Touchable';
import { createMute, presentQuietTime } from '~/features/monitor/quietTime';
import { useColors } from '~/hooks/useColors';
import { useLocalizer } from '~/hooks/useLocalizer';
import { MIN_TOUCH_TARGET_DP, radii, spacing } from '~/theme/tokens';
import { PillButton } from '../../components/PillButton';
import { QuietLabel } from '../../components/QuietLabel';
import { WatchText } from '../../components/WatchText';
import { useScreenScale } from '../../hooks/useDiameter';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime } from '../../state/watchContext';

export function QuietTimeControls() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const colors = useColors();
  const minHeight = MIN_TOUCH_TARGET_DP * useScreenScale();
  const { updateSettings, services } = useWatchRuntime();
  // `quietUntil` is selected so that the start and the end of quiet time cause a render.
  const { settings } = useVisibleState(
    useShallow((state) => ({ settings: state.settings, quietUntil: state.monitor.quietUntil })),
  );
  const { current, muteOptions } = presentQuietTime(settings, services.clock.getNow(), localizer);

  return (
    <View style={styles.section}>
      <View accessible aria-live="polite">
        {current ? (
          <QuietLabel text={t('monitor.quiet.until', { time: current.endTime })} />
        ) : (
          <QuietLabel text={t('watch.quickSettings.quietFor')} color="textMuted" />
        )}
      </View>
      <View style={styles.options}>
        {muteOptions.map(({ durationHours, label }) => (
          <Touchable
            key={durationHours}
            aria-label={label}
            onPress={() => updateSettings(createMute(durationHours, services.clock.getNow()))}
            style={[styles.option, { minHeight, backgroundColor: colors.accentContainer }]}
          >
            <WatchText variant="label" color="accent">
              {t('common.hours', { count: durationHours })}
            </WatchText>
          </Touchable>
        ))}
      </View>
      {current && (
        <PillButton
          label={current.endLabel}
          variant="info"
          textVariant="detail"
          onPress={() => updateSettings(current.endChanges)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxs, paddingTop: spacing.md, paddingBottom: spacing.xxs },
  options: { flexDirection: 'row', gap: spacing.xs },
  option: { flex: 1, alignItems: 'center', borderRadius: radii.round },
});
