import { chromium, type Browser, type Page } from 'playwright-core';
import which from 'which';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the Chromium that is on PATH, headless. */
export function launchBrowser(): Promise<Browser> {
  const executablePath = BROWSER_COMMANDS.map((command) =>
    which.sync(command, { nothrow: true }),
  ).find((path) => path !== null);
  if (!executablePath) throw new Error(`None of ${BROWSER_COMMANDS.join(', ')} is on PATH`);
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** Returns a list that receives the uncaught exceptions and console errors of `page`. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return errors;
}
