import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BrowserContext, Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios/scenario';
import { collectPageErrors } from '../browser';
import { scaleText } from './scaleText';
import type { Variant } from './variants';

/** The first load also waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;
const ANIMATION_DURATION_MS = 500;
const PIXELS_PER_DP = 2;

interface CaptureOptions {
  serverUrl: string;
  outputDirectory: string;
  variants: Variant[];
}

/** Returns how much of the visible screen's content lies outside its scroll area. */
function measureOverflow(page: Page): Promise<number> {
  return page.locator('div:not([aria-hidden="true"] *)').evaluateAll((elements) => {
    const scrollAreas = elements.filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollAreas.map((area) => area.scrollHeight - area.clientHeight));
  });
}

async function pressControl(page: Page, name: string): Promise<void> {
  const roles = ['button', 'tab', 'link', 'radio', 'switch', 'checkbox'] as const;
  const controls = roles.map((role) => page.getByRole(role, { name, exact: true }));
  // A sheet comes after the screen that it covers.
  await controls
    .reduce((union, control) => union.or(control))
    .last()
    .click();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function turnWatchPage(page: Page, { watchPageIndex }: Scenario): Promise<void> {
  if (watchPageIndex === undefined) return;
  await page
    .getByTestId('watch-pager')
    .evaluate((pager, index) => pager.scroll({ left: index * pager.clientWidth }), watchPageIndex);
}

async function applyVariant(page: Page, scenario: Scenario, variant: Variant): Promise<void> {
  const { width, height, colorScheme = 'light', textScale } = variant;
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (textScale) await scaleText(page, textScale);
  await turnWatchPage(page, scenario);
  if (scenario.isFullLength) {
    await page.setViewportSize({ width, height: height + (await measureOverflow(page)) });
  }
  if (scenario.scrollToText) {
    const text = page.getByText(scenario.scrollToText).first();
    await text.evaluate((element) => element.scrollIntoView({ block: 'center', inline: 'center' }));
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  // A virtualized list has rendered more rows by now.
  if (textScale) await scaleText(page, textScale);
}

/** Unlike `page.screenshot`, this does not wait for the fonts, which the splash scenario withholds. */
async function saveScreenshot(page: Page, filePath: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  const clip = { x: 0, y: 0, width, height, scale: PIXELS_PER_DP };
  const { data } = await session.send('Page.captureScreenshot', { clip });
  await writeFile(filePath, data, 'base64');
}

/** Writes one PNG per variant, and returns the errors that the page or the capture raised. */
export async function captureScenario(
  context: BrowserContext,
  scenario: Scenario,
  { serverUrl, outputDirectory, variants }: CaptureOptions,
): Promise<string[]> {
  const page = await context.newPage();
  const errors = collectPageErrors(page);
  try {
    if (variants[0])
      await page.setViewportSize({ width: variants[0].width, height: variants[0].height });
    if (scenario.areFontsPending) await page.route(/\.ttf/, () => undefined);
    // Without Metro's socket, an edit made during the run does not reload the page.
    await page.routeWebSocket('**', () => undefined);
    await page.goto(`${serverUrl}/?scenario=${scenario.name}`, { timeout: LOAD_TIMEOUT_MS });
    await page.addStyleTag({
      content: '#error-overlay, #error-toast { display: none !important }',
    });
    await page.getByTestId(scenario.surface).locator('*').first().waitFor({ state: 'attached' });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await turnWatchPage(page, scenario);
    for (const name of scenario.presses ?? []) await pressControl(page, name);
    // The watch disables Stop for a few seconds after it appears.
    await page
      .getByRole('button', { name: 'Stop', exact: true, disabled: true })
      .waitFor({ state: 'hidden' });
    for (const variant of variants) {
      await applyVariant(page, scenario, variant);
      await saveScreenshot(
        page,
        path.join(outputDirectory, `${scenario.name}.${variant.name}.png`),
      );
    }
  } catch (error) {
    errors.push(String(error));
  }
  await page.close();
  const { expectedError } = scenario;
  return errors.filter((error) => expectedError === undefined || !error.includes(expectedError));
}
