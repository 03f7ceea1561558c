import { act } from '@testing-library/react-native';
import { createTestPair } from '../support/createTestPair';
import { pressControl } from '../support/phoneActions';
import { renderPair } from '../support/renderPair';
import { readCsvLines, recordSharedFiles } from '../support/sharedFiles';

async function renderLogWithNudge() {
  const pair = createTestPair({ limitBpm: 90 });
  pair.watch.simulateHeartRate({ bpm: 95, durationSec: 12 });
  pair.watch.runtime.stopMonitoring();
  pair.timeline.advanceBy(1000);
  const screens = await renderPair(pair);
  await pressControl('tab', 'Log');
  return { ...pair, ...screens };
}

async function deleteEverything(): Promise<void> {
  await pressControl('button', 'Delete log');
  await pressControl('radio', 'Everything');
  await pressControl('button', 'Delete everything');
  await pressControl('button', 'Done');
}

describe('check 10: export and delete', () => {
  it('exports a file that opens with the CSV header and holds the log', async () => {
    const { phone, phoneScreen } = await renderLogWithNudge();
    const sharedFiles = recordSharedFiles(phone);

    await pressControl('button', 'Export log');
    await pressControl('button', 'Export this day');
    await phoneScreen.findByText('Your file is ready');

    const [header, ...rows] = readCsvLines(sharedFiles[0]?.bytes);
    expect(header).toBe('ts,bpm,type,effectiveLimit');
    expect(rows).toContain('2027-01-09T10:00:17+00:00,95,nudge,90');
  });

  it('shows an empty log after deleting everything', async () => {
    const { timeline, phoneScreen } = await renderLogWithNudge();

    await deleteEverything();
    await act(async () => timeline.advanceBy(60_000));

    expect(phoneScreen.getByText('Your log is empty')).toBeOnTheScreen();
  });

  it('empties the day log on the watch too', async () => {
    const { timeline, watchScreen } = await renderLogWithNudge();

    await deleteEverything();
    await act(async () => timeline.advanceBy(1000));

    expect(
      watchScreen.getByText('No events today', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});
