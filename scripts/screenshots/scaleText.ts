import type { Page } from 'playwright-core';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Enlarges text as Android's font-size setting does. A browser has no such setting, and
 * react-native-web drops the two props that limit it, so they are read from React's tree.
 */
export async function scaleText(page: Page, textScale: number): Promise<void> {
  await page
    .locator(':is([dir], [dir] span):not([data-scaled])')
    .evaluateAll((elements: HTMLElement[], scale) => {
      const fontSizes = elements.map((element) => parseFloat(getComputedStyle(element).fontSize));

      elements.forEach((element, index) => {
        const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
        let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
        let elementScale = scale;
        for (; fiber && !(fiber.stateNode instanceof HTMLElement); fiber = fiber.return) {
          if (fiber.memoizedProps?.allowFontScaling === false) elementScale = 1;
          elementScale = Math.min(
            elementScale,
            fiber.memoizedProps?.maxFontSizeMultiplier ?? scale,
          );
        }
        element.style.fontSize = `${Number(fontSizes[index]) * elementScale}px`;
        element.dataset.scaled = 'true';
      });
    }, textScale);
}
