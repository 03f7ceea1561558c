import { StyleSheet, View } from 'react-native';
import { useColors } from '~/hooks/useColors';
import { TONE_ROLES, type Tone } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { radii } from '~/theme/tokens';
import { Icon } from '../primitives/Icon';

export const BADGE_SIZE_DP = 36;

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone = 'accent', size = BADGE_SIZE_DP }: IconBadgeProps) {
  const colors = useColors();
  const { text, container } = TONE_ROLES[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[container] }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
