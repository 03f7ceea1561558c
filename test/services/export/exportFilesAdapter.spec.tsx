// Runs under the Android preset, where expo-file-system works on its own in-memory native module.
import * as FileSystem from 'expo-file-system';
import { createExportFilesAdapter } from '~/services/export/exportFilesAdapter';

const { File, Paths } = FileSystem;

function createAdapter() {
  const shareAsync = jest.fn(() => Promise.resolve());
  const exportFiles = createExportFilesAdapter(FileSystem, { shareAsync });
  exportFiles.deleteAllFiles();
  return { exportFiles, shareAsync, file: new File(Paths.cache, 'exports', 'log.csv') };
}

describe('createExportFilesAdapter', () => {
  it('writes the chunks in order', async () => {
    const { exportFiles, file } = createAdapter();
    const writer = exportFiles.createFile('log.csv');

    writer.writeBytes(Uint8Array.of(1, 2));
    writer.writeBytes(Uint8Array.of(3));
    writer.close();

    expect([...(await file.bytes())]).toEqual([1, 2, 3]);
  });

  it('replaces an earlier file of the same name', () => {
    const { exportFiles, file } = createAdapter();
    exportFiles.createFile('log.csv').writeBytes(Uint8Array.of(1, 2));

    exportFiles.createFile('log.csv').close();

    expect(file.size).toBe(0);
  });

  it('shares the URI of the file with its MIME type', async () => {
    const { exportFiles, shareAsync, file } = createAdapter();

    await exportFiles.shareFile('log.csv', 'text/csv');

    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
  });

  describe.each(['deleteFile', 'deleteAllFiles'] as const)('%s', (methodName) => {
    it('deletes an export and no other cached file', () => {
      const { exportFiles, file } = createAdapter();
      const otherFile = new File(Paths.cache, 'log.csv');
      otherFile.create({ overwrite: true });
      exportFiles.createFile('log.csv').close();

      exportFiles[methodName]('log.csv');

      expect([file.exists, otherFile.exists]).toEqual([false, true]);
    });

    it('does nothing when there is no export', () => {
      const { exportFiles } = createAdapter();

      expect(() => exportFiles[methodName]('log.csv')).not.toThrow();
    });
  });
});
