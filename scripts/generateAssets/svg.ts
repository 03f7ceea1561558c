import { brandMark } from '~/theme/brandMark';
import type { Colors } from '~/theme/colors';

const { size, pulse, limit } = brandMark;

/** An image to render as a PNG file. */
export interface SvgImage {
  widthPx: number;
  heightPx: number;
  viewBox: string;
  /** The children of the `svg` element. */
  markup: string;
}

export function drawMark(color: string): string {
  return `
    <path d="${limit.path}" fill="${color}" opacity="${limit.opacity}" />
    <path d="${pulse.path}" fill="none" stroke="${color}" stroke-width="${pulse.strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round" />`;
}

export function drawAppIcon(colors: Colors, cornerRadius: number = brandMark.cornerRadius): string {
  return `
    <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${colors.accent}" />
    ${drawMark(colors.onAccent)}`;
}
