import { StyleSheet, type TextProps } from 'react-native';
import { AppText } from '~/components/primitives/AppText';
import type { ColorRole } from '~/theme/colors';
import type { FontWeight } from '~/theme/typography';
import { useScreenScale } from '../hooks/useDiameter';

/** Sizes on the smallest screen. Wear OS allows no essential text under 12 sp. */
const VARIANTS = {
  numeral: { fontSize: 52, weight: 'regular' },
  clock: { fontSize: 34, weight: 'light' },
  value: { fontSize: 19, weight: 'semibold' },
  label: { fontSize: 14, weight: 'semibold' },
  body: { fontSize: 13, weight: 'regular' },
  detail: { fontSize: 12, weight: 'regular' },
} satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type WatchTextVariant = keyof typeof VARIANTS;

interface WatchTextProps extends TextProps {
  variant?: WatchTextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorRole;
}

/** Centred text in the watch's type scale, which grows with the screen. */
export function WatchText({ variant = 'body', weight, style, ...textProps }: WatchTextProps) {
  const fontSize = Math.floor(VARIANTS[variant].fontSize * useScreenScale());
  return (
    <AppText
      {...textProps}
      weight={weight ?? VARIANTS[variant].weight}
      style={[styles.text, { fontSize }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
