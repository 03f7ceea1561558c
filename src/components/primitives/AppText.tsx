import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '~/hooks/useColors';
import { insertNoBreakSpaces } from '~/i18n/noBreakSpaces';
import type { ColorRole } from '~/theme/colors';
import { fontFamilies, textVariants, type FontWeight, type TextVariant } from '~/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorRole;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  'aria-live': liveRegion,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      // Unlike `View`, `Text` ignores `aria-live` on Android.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      style={[
        styles.text,
        textVariants[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color] },
        style,
      ]}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
