import type { ExportFiles } from '~/services/export/exportFiles';
import { createEmitter } from '~/services/platform/emitter';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

type Operation = 'create' | 'write' | 'share' | 'delete';

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Keeps export files in memory and hands each shared file to the `onShare` handlers. */
export function createFakeExportFiles() {
  const chunksByFileName = new Map<string, Uint8Array[]>();
  const shares = createEmitter<SharedFile>();
  let failingOperation: Operation | null = null;

  function throwIfFailing(operation: Operation): void {
    if (operation === failingOperation) throw new Error(`Simulated ${operation} failure`);
  }

  const exportFiles: ExportFiles = {
    createFile(fileName) {
      throwIfFailing('create');
      const chunks: Uint8Array[] = [];
      chunksByFileName.set(fileName, chunks);
      let isOpen = true;
      return {
        writeBytes(bytes) {
          throwIfFailing('write');
          if (!isOpen) throw new Error(`fileName (${fileName}) is closed`);
          chunks.push(bytes.slice());
        },
        close() {
          isOpen = false;
        },
      };
    },
    shareFile(fileName, mimeType) {
      throwIfFailing('share');
      const chunks = chunksByFileName.get(fileName);
      if (!chunks) throw new Error(`fileName (${fileName}) does not exist`);
      shares.emit({ fileName, mimeType, bytes: concatenateChunks(chunks) });
      return Promise.resolve();
    },
    deleteFile(fileName) {
      throwIfFailing('delete');
      chunksByFileName.delete(fileName);
    },
    deleteAllFiles() {
      throwIfFailing('delete');
      chunksByFileName.clear();
    },
  };

  return {
    ...exportFiles,
    onShare: shares.subscribe,
    listFileNames: () => [...chunksByFileName.keys()],
    /** Makes `operation` throw from now on; null ends the failure. */
    setFailingOperation: (operation: Operation | null) => {
      failingOperation = operation;
    },
  };
}
