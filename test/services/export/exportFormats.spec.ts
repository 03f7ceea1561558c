import { unzipSync } from 'fflate';
import type { LogScope } from '~/domain/records';
import type { ExportFormat } from '~/services/export/exportFormats';
import type { Simulation } from '../../../dev/simulation';
import { createTestPair } from '../../support/createTestPair';
import { readCsvLines, recordSharedFiles } from '../../support/sharedFiles';

const HEADER = 'ts,bpm,type,effectiveLimit';

/** Stops monitoring, so that the phone has every record, and returns the exported bytes. */
async function exportLog(
  { timeline, watch, phone }: Simulation,
  format: ExportFormat,
  scope: LogScope = { type: 'all' },
): Promise<Uint8Array> {
  watch.runtime.stopMonitoring();
  timeline.advanceBy(1000);
  const files = recordSharedFiles(phone);
  await phone.runtime.logExport.startExport(scope, format);
  return files[0]?.bytes ?? new Uint8Array();
}

function createTwoDayPair(): Simulation {
  const pair = createTestPair({}, { startTime: '2027-01-08T23:00:00Z' });
  pair.watch.simulateHeartRate({ bpm: 72, durationSec: 7200 });
  return pair;
}

describe('the CSV export', () => {
  it('puts an event after the reading that caused it', async () => {
    const pair = createTestPair({ limitBpm: 90, delaySec: 10 });
    pair.watch.simulateHeartRate({ bpm: 95, durationSec: 11 });

    const lines = readCsvLines(await exportLog(pair, 'csv'));

    expect(lines.slice(-4)).toEqual([
      '2027-01-09T10:00:17+00:00,95,reading,90',
      '2027-01-09T10:00:17+00:00,95,nudge,90',
      '2027-01-09T10:00:18+00:00,95,reading,90',
      '2027-01-09T10:00:18+00:00,95,stop,90',
    ]);
  });

  it('leaves bpm empty for an event without a reading', async () => {
    const lines = readCsvLines(await exportLog(createTestPair(), 'csv'));

    expect(lines.slice(0, 2)).toEqual([HEADER, '2027-01-09T10:00:01+00:00,,start,100']);
  });

  it('lists several days in time order under one header', async () => {
    const [, ...rows] = readCsvLines(await exportLog(createTwoDayPair(), 'csv'));

    expect(rows).toEqual([...rows].sort());
    expect(rows).not.toContain(HEADER);
  });

  it('has one row for each reading of a day that spans several chunks', async () => {
    const scope = { type: 'day', date: '2027-01-09' } as const;

    const lines = readCsvLines(await exportLog(createTwoDayPair(), 'csv', scope));

    // One reading a second from 00:00:00 to 01:00:07.
    expect(lines.filter((line) => line.includes(',reading,'))).toHaveLength(3608);
  });
});

describe('the zip export', () => {
  it.each<[LogScope, string[]]>([
    [{ type: 'all' }, ['days/2027-01-08.csv', 'days/2027-01-09.csv']],
    [{ type: 'day', date: '2027-01-08' }, ['days/2027-01-08.csv']],
  ])(
    'holds a CSV for each day of %j, the summaries, episodes and notes',
    async (scope, dayPaths) => {
      const entries = unzipSync(await exportLog(createTwoDayPair(), 'zip', scope));

      expect(Object.keys(entries)).toEqual([
        ...dayPaths,
        'summaries.csv',
        'episodes.csv',
        'notes.csv',
      ]);
    },
  );

  it('holds the same table for a day as the CSV export', async () => {
    const pair = createTwoDayPair();
    const csvBytes = await exportLog(pair, 'csv', { type: 'day', date: '2027-01-08' });

    const entries = unzipSync(await exportLog(pair, 'zip'));

    expect(readCsvLines(entries['days/2027-01-08.csv'])).toEqual(readCsvLines(csvBytes));
  });

  it.each([
    [
      'summaries.csv',
      'date,minutesAbove,minutesMonitored,budgetMin,limitBpm,restingBpm',
      '2027-01-09,0.5,2.02,30,100,',
    ],
    [
      'episodes.csv',
      'startAbove,backUnder,peakBpm,aboveSec,recoverySec,peakRecoverySec,tag',
      '2027-01-09T10:00:07+00:00,2027-01-09T10:01:37+00:00,120,30,60,20,',
    ],
  ])('writes %s', async (path, expectedHeader, expectedRow) => {
    const pair = createTestPair();
    pair.watch.simulateHeartRate({ bpm: 120, durationSec: 10 });
    pair.watch.simulateHeartRate({ bpm: 110, durationSec: 20 });
    pair.watch.simulateHeartRate({ bpm: 80, durationSec: 90 });

    const entries = unzipSync(await exportLog(pair, 'zip'));

    expect(readCsvLines(entries[path])).toEqual([expectedHeader, expectedRow]);
  });
});
