import type { Browser, Page } from 'playwright-core';
import { renderSummaryPage } from '~/components/summaryPage/renderSummaryPage';
import { EPISODE_TAGS, MAX_NOTE_LENGTH } from '~/domain/annotations';
import { listDatesBetween } from '~/domain/time';
import type { Period } from '~/features/trends/period';
import type { Paper } from '~/services/export/pdfPrinter';
import { launchBrowser } from '../../scripts/browser';
import { createTestPeriod } from '../features/trends/createTestPeriod';
import { createTestLocalizer } from '../support/createTestLocalizer';

const DATES = listDatesBetween('2026-10-12', '2027-01-09');

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchBrowser();
  page = await browser.newPage();
});

afterAll(() => browser?.close());

/** Creates 90 days with 40 episodes, every tag and a full-length note, half of them crash days. */
function createBusyPeriod(notePhrase: string): Period {
  const note = notePhrase.padEnd(MAX_NOTE_LENGTH, notePhrase);
  const recoveriesSec = Array.from({ length: 40 }, (_, index) => 1 + index * 127);
  const annotations = DATES.map((date, dayIndex) => {
    const tags = Object.fromEntries(EPISODE_TAGS.map((tag, index) => [`${date}-${index}`, tag]));
    return [date, { note, tags, hasPem: dayIndex % 2 === 0 }];
  });
  const days = DATES.map((_, index) => ({
    recoveriesSec,
    rollingMedianSec: 90,
    minutesAbove: 5 * index,
    limitBpm: 100 + index,
    restingBpm: 50 + index,
  }));
  return createTestPeriod(days, Object.fromEntries(annotations));
}

function loadSummary(period: Period, paper: Paper): Promise<void> {
  return page.setContent(renderSummaryPage(period, paper, createTestLocalizer()));
}

function listOverflowingTexts(): Promise<(string | null)[]> {
  return page
    .locator('main, main > *, section')
    .evaluateAll((elements) =>
      elements
        .filter((box) => box.scrollHeight > box.clientHeight || box.scrollWidth > box.clientWidth)
        .map((box) => box.textContent),
    );
}

describe.each(['a4', 'letter'] as const)('the summary on %s', (paper) => {
  describe.each([
    ['no days', createTestPeriod(DATES.map(() => null))],
    ['90 busy days', createBusyPeriod('Woke unrefreshed, with heavy legs. ')],
    ['notes without spaces', createBusyPeriod('W')],
    ['notes in other scripts', createBusyPeriod('今日は疲れた Очень устала ')],
    ['notes with line breaks', createBusyPeriod('Dizzy when standing up for a while\n')],
  ])('with %s', (_, period) => {
    it('prints as one page', async () => {
      await loadSummary(period, paper);

      const pdf = await page.pdf({ format: paper });

      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    });

    it('cuts nothing off', async () => {
      await loadSummary(period, paper);

      expect(await listOverflowingTexts()).toEqual([]);
    });
  });
});

it.each(['=1+1', '<b>bold</b>', '"A" &amp; \'B\'', 'one\ntwo', '疲れた'])(
  'shows the note %j as text',
  async (note) => {
    await loadSummary(createTestPeriod([null], { '2027-01-09': { note } }), 'a4');

    expect(await page.locator('.note p').innerText()).toBe(note);
  },
);
