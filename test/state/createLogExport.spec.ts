import { createTestPair } from '../support/createTestPair';
import { recordSharedFiles } from '../support/sharedFiles';

const EVERYTHING = { type: 'all' } as const;

/** Creates a phone whose log takes several chunks to export. */
function createExportingPhone() {
  const { watch, phone } = createTestPair();
  watch.simulateHeartRate({ bpm: 72, durationSec: 3000 });
  const { exportFiles } = phone.services;
  return { phone, exportFiles, sharedFiles: recordSharedFiles(phone), ...phone.runtime.logExport };
}

describe('a finished export', () => {
  it.each([
    [{ type: 'day', date: '2027-01-09' }, 'csv', 'lento-2027-01-09.csv', 'text/csv'],
    [EVERYTHING, 'zip', 'lento-all-2027-01-09.zip', 'application/zip'],
  ] as const)('shares %j in %s as %s', async (scope, format, fileName, mimeType) => {
    const { startExport, sharedFiles } = createExportingPhone();

    await startExport(scope, format);

    expect(sharedFiles).toMatchObject([{ fileName, mimeType }]);
  });

  it('reports the size of the file', async () => {
    const { startExport, store, sharedFiles } = createExportingPhone();

    await startExport(EVERYTHING, 'zip');

    expect(store.getState()).toMatchObject({
      status: 'ready',
      file: { byteCount: sharedFiles[0]?.bytes.length },
    });
  });

  it('stays in the cache when the sheet closes', async () => {
    const { startExport, cancelExport, exportFiles } = createExportingPhone();
    await startExport(EVERYTHING, 'csv');

    cancelExport();

    expect(exportFiles.listFileNames()).toEqual(['lento-all-2027-01-09.csv']);
  });

  it('is removed at the next launch', async () => {
    const { startExport, phone, exportFiles } = createExportingPhone();
    await startExport(EVERYTHING, 'csv');

    phone.restartApp();

    expect(exportFiles.listFileNames()).toEqual([]);
  });

  it('is removed when any part of the log is deleted', async () => {
    const { startExport, phone, exportFiles } = createExportingPhone();
    await startExport(EVERYTHING, 'csv');

    phone.runtime.deleteLog({ type: 'day', date: '2027-01-09' });

    expect(exportFiles.listFileNames()).toEqual([]);
  });
});

describe('a running export', () => {
  it('lets a timer run before it ends', async () => {
    const { startExport, store } = createExportingPhone();
    const statuses: string[] = [];

    const completion = startExport(EVERYTHING, 'csv');
    setTimeout(() => statuses.push(store.getState().status), 0);
    await completion;

    expect(statuses).toEqual(['writing']);
  });

  it('reports how far through the day it is', async () => {
    const { startExport, store } = createExportingPhone();
    const percents: number[] = [];
    store.subscribe((state) => state.status === 'writing' && percents.push(state.percent));

    await startExport(EVERYTHING, 'csv');

    expect(percents).toEqual([0, 42, 44, 45]);
  });

  it('ignores a second start', async () => {
    const { startExport, sharedFiles } = createExportingPhone();

    await Promise.all([startExport(EVERYTHING, 'csv'), startExport(EVERYTHING, 'zip')]);

    expect(sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  });

  it('leaves and shares no file when it is cancelled', async () => {
    const { startExport, cancelExport, exportFiles, sharedFiles } = createExportingPhone();
    const completion = startExport(EVERYTHING, 'csv');

    cancelExport();
    await completion;

    expect(exportFiles.listFileNames()).toEqual([]);
    expect(sharedFiles).toEqual([]);
  });

  it('can start again at once after a cancel', async () => {
    const { startExport, cancelExport, sharedFiles } = createExportingPhone();
    const cancelledCompletion = startExport(EVERYTHING, 'csv');

    cancelExport();
    await Promise.all([cancelledCompletion, startExport(EVERYTHING, 'csv')]);

    expect(sharedFiles).toHaveLength(1);
  });

  it('is cancelled by a deletion', async () => {
    const { startExport, phone, store, sharedFiles } = createExportingPhone();
    const completion = startExport(EVERYTHING, 'zip');

    phone.runtime.deleteLog(EVERYTHING);
    await completion;

    expect(store.getState()).toEqual({ status: 'idle' });
    expect(sharedFiles).toEqual([]);
  });
});

describe('a failure', () => {
  it.each([
    ['create', 'csv', 'write'],
    ['write', 'csv', 'write'],
    ['write', 'zip', 'write'],
    ['share', 'csv', 'share'],
  ] as const)('to %s a %s is reported and leaves no file', async (operation, format, step) => {
    const { startExport, store, exportFiles } = createExportingPhone();
    exportFiles.setFailingOperation(operation);

    await startExport(EVERYTHING, format);

    expect(store.getState()).toEqual({ status: 'failed', step });
    expect(exportFiles.listFileNames()).toEqual([]);
  });

  it('to clear the cache at launch is only logged', () => {
    const { phone, exportFiles } = createExportingPhone();
    exportFiles.setFailingOperation('delete');

    phone.restartApp();

    expect(phone.services.logger.messages).toEqual(['Deleting cached export files failed']);
  });
});
