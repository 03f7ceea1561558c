import { formatCsvRows, RECORD_TABLE } from '~/services/export/csvTables';

describe('formatCsvRows', () => {
  const textTable = { text: (text: string) => text };

  it('writes the time with the offset of the record', () => {
    const event = {
      ts: Date.parse('2027-01-08T10:00:00Z'),
      utcOffsetMin: -210,
      type: 'nudge',
      bpm: 115,
      effectiveLimit: 100,
    } as const;

    expect(formatCsvRows(RECORD_TABLE, [event])).toBe(
      '2027-01-08T06:30:00-03:30,115,nudge,100\r\n',
    );
  });

  it('writes nothing for no rows', () => {
    expect(formatCsvRows(RECORD_TABLE, [])).toBe('');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the formula %s', (formula) => {
    expect(formatCsvRows(textTable, [formula])).toBe(`"'${formula}"\r\n`);
  });
});
