import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_TARGET_DP, opacities } from '~/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a full-size touch target that dims while pressed or disabled. */
export function Touchable({ role = 'button', disabled, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET_DP,
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
