import { unzipSync } from 'fflate';
import type { LogScope } from '~/domain/records';
import type { SimulatedPhone } from '../../../dev/simulatedPhone';
import { createTestPair } from '../../support/createTestPair';
import { readCsvLines, recordSharedFiles } from '../../support/sharedFiles';

async function exportZip(phone: SimulatedPhone, scope: LogScope = { type: 'all' }) {
  const files = recordSharedFiles(phone);
  await phone.runtime.logExport.startExport(scope, 'zip');
  return unzipSync(files[0]?.bytes ?? new Uint8Array());
}

describe('notes.csv', () => {
  it.each<[LogScope, string[]]>([
    [{ type: 'all' }, ['2026-12-30,true,', '2027-01-02,false,Tired']],
    [{ type: 'day', date: '2026-12-30' }, ['2026-12-30,true,']],
  ])('lists the unmonitored days of %j', async (scope, expectedRows) => {
    const { phone } = createTestPair();
    phone.runtime.annotations.setNote('2027-01-02', 'Tired');
    phone.runtime.annotations.setHasPem('2026-12-30', true);

    const entries = await exportZip(phone, scope);

    expect(readCsvLines(entries['notes.csv'])).toEqual(['date,hasPem,note', ...expectedRows]);
  });

  it.each([
    ['=1+1', `"'=1+1"`],
    [' =1+1', `"'=1+1"`],
    ['=1+1\n+2', `"'=1+1\n+2"`],
    ['@home', `"'@home"`],
    ['7/10', `'7/10`],
    ['<b>', '<b>'],
    ['A "good" day, mostly', '"A ""good"" day, mostly"'],
    ['疲れた Устала 😴', '疲れた Устала 😴'],
  ])('keeps %j as text', async (note, expectedCell) => {
    const { phone } = createTestPair();
    phone.runtime.annotations.setNote('2027-01-09', note);

    const entries = await exportZip(phone);

    expect(readCsvLines(entries['notes.csv'])[1]).toBe(`2027-01-09,false,${expectedCell}`);
  });

  it('starts with the UTF-8 byte order mark', async () => {
    const entries = await exportZip(createTestPair().phone);

    expect(entries['notes.csv']?.slice(0, 3)).toEqual(Uint8Array.of(0xef, 0xbb, 0xbf));
  });
});

describe('episodes.csv', () => {
  it('ends each row with its tag', async () => {
    const { watch, phone } = createTestPair();
    watch.simulateHeartRate({ bpm: 120, durationSec: 30 });
    watch.simulateHeartRate({ bpm: 80, durationSec: 100 });
    const { date, episodes } = phone.runtime.store.getState().today;
    episodes.forEach(({ id }) => phone.runtime.annotations.toggleTag(date, id, 'stairs'));

    const entries = await exportZip(phone);

    expect(readCsvLines(entries['episodes.csv'])[1]).toMatch(/,stairs$/);
  });
});
