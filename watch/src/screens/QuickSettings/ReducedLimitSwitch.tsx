import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '~/components/primitives/Icon';
import { Touchable } from '~/components/primitives/Touchable';
import { presentReducedLimit } from '~/features/monitor/reducedLimit';
import { useColors } from '~/hooks/useColors';
import { useLocalizer } from '~/hooks/useLocalizer';
import { radii, spacing } from '~/theme/tokens';
import { WatchText } from '../../components/WatchText';
import { selectDayLimitSource } from '../../features/quickSettings/presentation';
import { useScreenScale } from '../../hooks/useDiameter';
import { useVisibleState } from '../../state/useVisibleState';
import { useWatchRuntime } from '../../state/watchContext';

const ICON_SIZE_DP = 17;

export function ReducedLimitSwitch() {
  const localizer = useLocalizer();
  const colors = useColors();
  const scale = useScreenScale();
  const { updateSettings } = useWatchRuntime();
  const source = useVisibleState(useShallow(selectDayLimitSource));
  const { isOn, detail } = presentReducedLimit(source, localizer);
  const title = localizer.t('monitor.reducedLimit.title');
  const backgroundColor = isOn ? colors.infoContainer : colors.surfaceMuted;

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => updateSettings({ reducedLimitDate: isOn ? null : source.date })}
      style={[styles.chip, { backgroundColor }]}
    >
      <View style={styles.heading}>
        <Icon
          name={isOn ? 'checkmark-circle' : 'ellipse-outline'}
          size={ICON_SIZE_DP * scale}
          color={isOn ? 'info' : 'textMuted'}
        />
        <WatchText variant="label">{title}</WatchText>
      </View>
      <WatchText variant="detail" color={isOn ? 'info' : 'textMuted'} aria-live="polite">
        {detail}
      </WatchText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { marginTop: spacing.xxs, padding: spacing.xs, borderRadius: radii.card },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
