import type { ComponentProps } from 'react';
import { AppText } from '../primitives/AppText';

/** A plot has a fixed height, so larger labels would overlap. Its readout scales in full. */
const MAX_FONT_SCALE = 1.4;

/** The text on and beside a plot. */
export function ChartLabel(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="chartLabel"
      color="textMuted"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
