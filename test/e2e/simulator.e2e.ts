import { readFile } from 'node:fs/promises';
import { collectPageErrors, launchBrowser } from '../../scripts/browser';
import { startDevServer } from '../../scripts/devServer';

let server;
let browser;
let page;
let pageErrors;

beforeAll(async () => {
  server = await startDevServer();
  browser = await launchBrowser();
});

afterAll(async () => {
  await browser?.close();
  server?.stop();
});

beforeEach(async () => {
  page = await browser.newPage({ viewport: { width: 1280, height: 900 } });
  page.setDefaultTimeout(120_000);
  page.setDefaultNavigationTimeout(280_000);
  pageErrors = collectPageErrors(page);
  await page.goto(server.url);
});

afterEach(() => page.close());

function pressButton(device, name) {
  return page.getByTestId(device).getByRole('button', { name, exact: true }).click();
}

async function waitForWatchStatus(status) {
  const heading = page.getByTestId('watch').getByRole('heading', { name: status });
  return heading.innerText();
}

async function startAlarm() {
  await pressButton('watch', 'I understand');
  await pressButton('watch', 'Start');
  await page.getByRole('slider', { name: 'Heart rate', exact: true }).fill('120');
  await page.getByRole('button', { name: 'Skip 10 min' }).click();
  await waitForWatchStatus('Alarm');
}

describe('the simulator', () => {
  it('goes from Start to alarm to snooze without a console error', async () => {
    await startAlarm();

    await pressButton('watch', 'Snooze');

    expect(await waitForWatchStatus('Snoozed')).toMatch(/Snoozed (10:00|09:\d\d)/);
    expect(pageErrors).toEqual([]);
  });

  it('shows the alarm’s vibration', async () => {
    await startAlarm();

    expect(await page.getByLabel('Watch output').innerText()).toBe('Vibrating');
  });

  it('downloads an export of a sample day', async () => {
    await page.getByRole('button', { name: 'Load 45 sample days' }).click();
    await page.getByTestId('phone').getByRole('tab', { name: 'Log' }).click();
    await pressButton('phone', 'Export log');

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton('phone', 'Export this day'),
    ]);

    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /^ts,bpm,type,effectiveLimit\r\n/,
    );
  });
});
