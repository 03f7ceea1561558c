import { en } from '~/i18n/en';
import { watchColors } from '~/theme/colors';
import { fontFamilies } from '~/theme/typography';
import { SURFACES_RES_DIRECTORY } from './androidResources';
import type { SvgImage } from './svg';

const PREVIEW_PATH = `${SURFACES_RES_DIRECTORY}/drawable-nodpi/surfaces_tile_preview.png`;
const PREVIEW_SIZE_PX = 400;

/** Draws the tile with a sample reading, for the watch's tile picker. */
export function createTileImages(): Record<string, SvgImage> {
  const { background, text, textMuted, accent, surfaceMuted } = watchColors;
  const markup = `
    <rect width="192" height="192" fill="${background}" />
    <rect x="40" y="126" width="112" height="8" rx="4" fill="${surfaceMuted}" />
    <rect x="40" y="126" width="71" height="8" rx="4" fill="${accent}" />
    <g text-anchor="middle" font-family="${fontFamilies.regular}" font-size="15" fill="${textMuted}">
      <text x="96" y="44" font-size="13">${en.common.appName}</text>
      <text x="96" y="91"><tspan font-size="48" fill="${text}">82</tspan> ${en.common.bpm}</text>
      <text x="96" y="114" font-size="13"><tspan font-family="${fontFamilies.semibold}"
        font-size="15" fill="${accent}">${en.monitor.status.watching}</tspan> · 19:41</text>
      <text x="96" y="156" font-family="${fontFamilies.semibold}" fill="${text}">19 min left</text>
    </g>`;
  return {
    [PREVIEW_PATH]: {
      widthPx: PREVIEW_SIZE_PX,
      heightPx: PREVIEW_SIZE_PX,
      viewBox: '0 0 192 192',
      markup,
    },
  };
}
