import { listLogRows } from '~/features/log/logRows';
import type { LogEntry } from '~/features/log/logEntries';

function listRowKeys(ids: string[], expandedKeys: string[] = []): string[] {
  const entries = ids.map((id): LogEntry => ({
    id,
    label: id,
    icon: 'pulse',
    tone: 'neutral',
    time: '10:00',
    detail: null,
    isBrief: id.startsWith('brief'),
    episode: null,
  }));
  return listLogRows(entries, expandedKeys).map(({ key }) => key);
}

describe('listLogRows', () => {
  it('folds adjacent brief crossings into one row', () => {
    expect(listRowKeys(['stop', 'brief2', 'brief1', 'start'])).toEqual([
      'stop',
      'fold:brief1',
      'start',
    ]);
  });

  it('does not fold across another event', () => {
    expect(listRowKeys(['brief2', 'nudge', 'brief1'])).toEqual(['brief2', 'nudge', 'brief1']);
  });

  it('lists the crossings under an expanded fold', () => {
    const rowKeys = listRowKeys(['brief2', 'brief1'], ['fold:brief1']);

    expect(rowKeys).toEqual(['fold:brief1', 'brief2', 'brief1']);
  });

  it('keeps a fold expanded when a newer crossing joins it', () => {
    const expandedKeys = listRowKeys(['brief2', 'brief1']);

    expect(listRowKeys(['brief3', 'brief2', 'brief1'], expandedKeys)).toContain('brief3');
  });
});
