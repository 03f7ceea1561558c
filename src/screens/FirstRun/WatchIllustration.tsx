import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '~/components/primitives/Icon';
import { useColors } from '~/hooks/useColors';
import { TONE_ROLES, type Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';

const SIZE_DP = 176;
const STRAP_PATH = 'M-27 -64q0 -16 16 -16h22q16 0 16 16v128q0 16 -16 16h-22q-16 0 -16 -16z';
const CROWN_PATH = 'M50 -9h6q4 0 4 4v10q0 4 -4 4h-6z';

/** A round watch that shows `icon` on its face. */
export function WatchIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const colors = useColors();
  const { fill, text, container } = TONE_ROLES[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE_DP} height={SIZE_DP} viewBox="-100 -100 200 200" style={styles.watch}>
        <Circle r={100} fill={colors[container]} />
        <Path d={STRAP_PATH} fill={colors[fill]} opacity={0.35} />
        <Path d={CROWN_PATH} fill={colors[fill]} />
        <Circle r={50} fill={colors.surface} stroke={colors[fill]} strokeWidth={6} />
      </Svg>
      <View>
        <Icon name={icon} size={40} color={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: SIZE_DP, height: SIZE_DP, alignItems: 'center', justifyContent: 'center' },
  watch: { position: 'absolute' },
});
