import { renderSummaryPage } from '~/components/summaryPage/renderSummaryPage';
import { createTestPeriod } from '../../features/trends/createTestPeriod';
import { createTestLocalizer } from '../../support/createTestLocalizer';

function renderHtml(...periodArgs: Parameters<typeof createTestPeriod>): string {
  return renderSummaryPage(createTestPeriod(...periodArgs), 'a4', createTestLocalizer());
}

describe('renderSummaryPage', () => {
  it('escapes a note', () => {
    const html = renderHtml([null], { '2027-01-09': { note: '<b>"A" & B' } });

    expect(html).toContain('&#60;b&#62;&#34;A&#34; &#38; B');
  });

  describe.each([
    ['no monitored day', [null, null]],
    ['monitored days', [{ recoveriesSec: [30], restingBpm: 60 }, null, { minutesAbove: 40 }]],
  ])('with %s', (_, days) => {
    it('has the disclaimer', () => {
      expect(renderHtml(days)).toContain('not a medical device');
    });

    it('loads no resource and runs no script', () => {
      expect(renderHtml(days)).not.toMatch(/src=|href=|url\(|<script/);
    });

    it('prints no missing value', () => {
      expect(renderHtml(days)).not.toMatch(/NaN|Infinity|undefined|null/);
    });
  });
});
