import type { LogScope } from '~/domain/records';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import { listDeleteWarnings, presentDeleteResult } from '~/features/deleteLog/presentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const localizer = createTestLocalizer();
const YESTERDAY: LogScope = { type: 'day', date: '2027-01-08' };

function listWarningTexts(scope: LogScope, settings = DEFAULT_SETTINGS): string[] {
  return listDeleteWarnings(scope, '2027-01-09', settings, localizer).map(({ text }) => text);
}

describe('listDeleteWarnings', () => {
  it('mentions only Health Connect for a past day', () => {
    expect(listWarningTexts(YESTERDAY)).toEqual(['Health Connect keeps its copies.']);
  });

  it.each<LogScope>([{ type: 'all' }, { type: 'day', date: '2027-01-09' }])(
    'says that the budget restarts for %j',
    (scope) => {
      expect(listWarningTexts(scope)).toContain('Today’s budget starts again.');
    },
  );

  it('names the fixed limit when the adaptive limit is on', () => {
    const settings = { ...DEFAULT_SETTINGS, adaptiveLimit: true, limitBpm: 95 };

    expect(listWarningTexts(YESTERDAY, settings)).toContain(
      'Your limit may go back to the fixed 95 bpm for a while.',
    );
  });
});

describe('presentDeleteResult', () => {
  it.each<[LogScope, string]>([
    [YESTERDAY, '8 January was deleted'],
    [{ type: 'all' }, 'Your log was deleted'],
  ])('names the scope %j', (scope, expectedTitle) => {
    const watchState = { hasPendingDelete: false, isConnected: true };

    expect(presentDeleteResult(scope, watchState, localizer).title).toBe(expectedTitle);
  });

  it.each([
    [false, false, 'It is gone from your phone and your watch.'],
    [true, true, 'is being removed from your watch.'],
    [true, false, 'will be removed from your watch when it reconnects.'],
  ])(
    'reports hasPendingDelete %s with isConnected %s',
    (hasPendingDelete, isConnected, expectedText) => {
      const result = presentDeleteResult(YESTERDAY, { hasPendingDelete, isConnected }, localizer);

      expect(result.body).toContain(expectedText);
    },
  );
});
