import { readFileSync } from 'node:fs';
import { fontFamilies } from '~/theme/typography';
import { launchBrowser } from '../browser';
import type { SvgImage } from './svg';

const FONT_MODULES = {
  [fontFamilies.light]: '@expo-google-fonts/figtree/300Light/Figtree_300Light.ttf',
  [fontFamilies.regular]: '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
  [fontFamilies.semibold]: '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf',
  Ionicons: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
};

function createStyleSheet(): string {
  return Object.entries(FONT_MODULES)
    .map(([family, modulePath]) => {
      const base64 = readFileSync(require.resolve(modulePath), 'base64');
      return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`;
    })
    .join('\n');
}

/** Renders each image in Chromium, on a transparent background. Keeps the keys of `images`. */
export async function renderImages(
  images: Record<string, SvgImage>,
): Promise<Record<string, Buffer>> {
  const styleSheet = createStyleSheet();
  const files: Record<string, Buffer> = {};
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    for (const [path, { widthPx, heightPx, viewBox, markup }] of Object.entries(images)) {
      await page.setContent(`
        <style>${styleSheet}</style>
        <svg width="${widthPx}" height="${heightPx}" viewBox="${viewBox}">${markup}</svg>`);
      files[path] = await page.locator('svg').screenshot({ omitBackground: true });
    }
  } finally {
    await browser.close();
  }
  return files;
}
