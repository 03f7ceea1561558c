import { brandMark } from '~/theme/brandMark';
import { darkColors, lightColors } from '~/theme/colors';
import { drawMark, drawAppIcon, type SvgImage } from './svg';

const IMAGE_SIZE_PX = 1024;
/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_MARGIN = brandMark.size / 4;

function createSquareImage(markup: string, margin = 0): SvgImage {
  const side = brandMark.size + 2 * margin;
  const viewBox = `${-margin} ${-margin} ${side} ${side}`;
  return { widthPx: IMAGE_SIZE_PX, heightPx: IMAGE_SIZE_PX, viewBox, markup };
}

/** Returns the launcher icons and splash images of both apps by their paths. */
export function createAppImages(): Record<string, SvgImage> {
  return {
    'assets/images/icon.png': createSquareImage(drawAppIcon(lightColors, 0)),
    'assets/images/adaptive-icon.png': createSquareImage(
      drawMark(lightColors.onAccent),
      ADAPTIVE_ICON_MARGIN,
    ),
    'assets/images/monochrome-icon.png': createSquareImage(drawMark('black'), ADAPTIVE_ICON_MARGIN),
    'assets/images/splash-light.png': createSquareImage(drawAppIcon(lightColors)),
    'assets/images/splash-dark.png': createSquareImage(drawAppIcon(darkColors)),
  };
}
