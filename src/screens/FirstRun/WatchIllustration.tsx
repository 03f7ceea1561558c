import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Icon } from '~/components/primitives/Icon';
import { useColors } from '~/hooks/useColors';
import { TONE_ROLES, type Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';

const SIZE_DP = 200;

/** A round watch that shows `icon` on its face. */
export function WatchIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const colors = useColors();
  const { fill, text, container } = TONE_ROLES[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE_DP} height={SIZE_DP} viewBox="-100 -100 200 200" style={styles.watch}>
        <Circle r={100} fill={colors[container]} />
        <Rect x={-27} y={-80} width={54} height={160} rx={16} fill={colors[fill]} opacity={0.35} />
        <Rect x={50} y={-9} width={10} height={18} rx={4} fill={colors[fill]} />
        <Circle r={50} fill={colors.surface} stroke={colors[fill]} strokeWidth={6} />
      </Svg>
      <View>
        <Icon name={icon} size={44} color={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: SIZE_DP, height: SIZE_DP, alignItems: 'center', justifyContent: 'center' },
  watch: { position: 'absolute' },
});
