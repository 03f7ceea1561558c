import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';
import type { ExportFiles } from './exportFiles';

const DIRECTORY_NAME = 'exports';

type FileSystemModule = Pick<typeof FileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;

export function createExportFilesAdapter(
  { Directory, File, FileMode, Paths }: FileSystemModule,
  { shareAsync }: Pick<typeof Sharing, 'shareAsync'>,
): ExportFiles {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);

  return {
    createFile(fileName) {
      const file = new File(directory, fileName);
      file.create({ intermediates: true, overwrite: true });
      return file.open(FileMode.Truncate);
    },
    shareFile: (fileName, mimeType) => shareAsync(new File(directory, fileName).uri, { mimeType }),
    deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    deleteAllFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
