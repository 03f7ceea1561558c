import { act, screen } from '@testing-library/react-native';
import { createTestPair } from '../../support/createTestPair';
import { pressControl } from '../../support/phoneActions';
import { renderPhone } from '../../support/renderPhone';
import { recordSharedFiles } from '../../support/sharedFiles';

// The export writes one chunk for each timer, so it waits until a test runs the timers.
jest.useFakeTimers();

async function renderLog() {
  const { watch, phone } = createTestPair();
  watch.simulateHeartRate({ bpm: 72, durationSec: 60 });
  await renderPhone(phone, { tab: 'Log' });
  return { exportFiles: phone.services.exportFiles, sharedFiles: recordSharedFiles(phone) };
}

async function startDayExport(): Promise<void> {
  await pressControl('button', 'Export log');
  await pressControl('button', 'Export this day');
}

async function runTimers(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

describe('the options', () => {
  it('export the chosen scope and format', async () => {
    const { sharedFiles } = await renderLog();
    await pressControl('button', 'Export log');

    await pressControl('radio', 'Everything');
    await pressControl('radio', 'Zip');
    await pressControl('button', 'Export everything');
    await runTimers();

    expect(sharedFiles).toMatchObject([{ fileName: 'lento-all-2027-01-09.zip' }]);
  });

  it('start on everything when the selected day is empty', async () => {
    await renderLog();
    await pressControl('radio', 'Friday 8 January, Not monitored');

    await pressControl('button', 'Export log');

    expect(screen.getByRole('radio', { name: 'Everything' })).toBeChecked();
  });
});

describe('a running export', () => {
  it('shows its progress', async () => {
    await renderLog();

    await startDayExport();

    const progressBar = screen.getByRole('progressbar', { name: 'Making your file' });
    expect(progressBar).toHaveAccessibilityValue({ now: 41 });
  });

  it.each(['Cancel', 'Close'])('leaves no file after %s', async (buttonName) => {
    const { exportFiles } = await renderLog();
    await startDayExport();

    await pressControl('button', buttonName);
    await runTimers();

    expect(exportFiles.listFileNames()).toEqual([]);
  });
});

describe('the outcome', () => {
  it('offers to share the file again', async () => {
    const { sharedFiles } = await renderLog();
    await startDayExport();
    await runTimers();

    await pressControl('button', 'Share again');

    expect(sharedFiles).toHaveLength(2);
  });

  it('explains a failure and allows another try', async () => {
    const { exportFiles } = await renderLog();
    exportFiles.setFailingOperation('write');

    await startDayExport();

    expect(screen.getByText('The file couldn’t be made')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export this day' })).toBeEnabled();
  });
});
