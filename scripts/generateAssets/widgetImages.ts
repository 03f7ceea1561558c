import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { STATUS_STYLES } from '~/features/monitor/presentation';
import { en } from '~/i18n/en';
import { brandMark } from '~/theme/brandMark';
import { darkColors, lightColors, type Colors } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { fontFamilies } from '~/theme/typography';
import { getResourceName, WIDGET_RES_DIRECTORY } from './androidResources';
import { drawAppIcon, type SvgImage } from './svg';

const LIGHT_DIRECTORY = `${WIDGET_RES_DIRECTORY}/drawable-xxxhdpi`;
const DARK_DIRECTORY = `${WIDGET_RES_DIRECTORY}/drawable-night-xxxhdpi`;
const PX_PER_DP = 4;
const ICON_SIZE_DP = 14;
const MARK_SIZE_DP = 22;

function createImage(widthDp: number, heightDp: number, markup: string): SvgImage {
  const viewBox = `0 0 ${widthDp} ${heightDp}`;
  return { widthPx: widthDp * PX_PER_DP, heightPx: heightDp * PX_PER_DP, viewBox, markup };
}

function drawIcon(icon: IconName, color: string): string {
  return `<text y="${ICON_SIZE_DP / 2}" dominant-baseline="central" font-family="Ionicons"
    font-size="${ICON_SIZE_DP}" fill="${color}">&#${glyphMap[icon]};</text>`;
}

function drawSmallMark(colors: Colors): string {
  return `<g transform="scale(${MARK_SIZE_DP / brandMark.size})">${drawAppIcon(colors)}</g>`;
}

/** Draws `home_widget.xml` with a sample reading, for the launcher's widget picker. */
function createPickerPreview(colors: Colors): SvgImage {
  const markup = `
    <rect x="0.5" y="0.5" width="227" height="107" rx="24" fill="${colors.surface}"
      stroke="${colors.border}" />
    <g transform="translate(16 14)">${drawSmallMark(colors)}</g>
    <rect x="114" y="13" width="98" height="24" rx="12" fill="${colors.accentContainer}" />
    <g transform="translate(126 18)">${drawIcon(STATUS_STYLES.watching.icon, colors.accent)}</g>
    <text x="144" y="29.5" font-family="${fontFamilies.semibold}" font-size="13"
      fill="${colors.accent}">${en.monitor.status.watching}</text>
    <text x="16" y="85" font-family="${fontFamilies.light}" font-size="44"
      fill="${colors.text}">82</text>
    <g font-family="${fontFamilies.regular}" font-size="13" fill="${colors.textMuted}">
      <text x="72" y="85">${en.common.bpm}</text>
      <text x="212" y="85" text-anchor="end">at 19:41</text>
    </g>`;
  return createImage(228, 108, markup);
}

function createThemedImages(directory: string, colors: Colors): Record<string, SvgImage> {
  return {
    [`${directory}/widget_mark.png`]: createImage(
      MARK_SIZE_DP,
      MARK_SIZE_DP,
      drawSmallMark(colors),
    ),
    [`${directory}/widget_preview.png`]: createPickerPreview(colors),
  };
}

/** Returns the widget's images by their paths. The status icons are tinted by their views. */
export function createWidgetImages(): Record<string, SvgImage> {
  const images = {
    ...createThemedImages(LIGHT_DIRECTORY, lightColors),
    ...createThemedImages(DARK_DIRECTORY, darkColors),
  };
  for (const { icon } of Object.values(STATUS_STYLES)) {
    const path = `${LIGHT_DIRECTORY}/${getResourceName('widget_icon', icon)}.png`;
    images[path] = createImage(ICON_SIZE_DP, ICON_SIZE_DP, drawIcon(icon, 'black'));
  }
  return images;
}
