import { createStore } from 'zustand/vanilla';
import type { ByteSink } from '~/services/export/exportFormats';
import type { PhoneServices } from './phoneServices';

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  byteCount: number;
}

/** `sharing` lasts while the share sheet is open. */
type ExportState =
  | { status: 'idle' }
  | { status: 'writing'; percent: number }
  | { status: 'sharing' | 'ready'; file: ExportedFile }
  | { status: 'failed'; step: 'write' | 'share' };

interface ExportJob {
  fileName: string;
  mimeType: string;
  /** Must stop writing once `isCancelled` returns true. */
  writeContent: (writeBytes: ByteSink, isCancelled: () => boolean) => Promise<void>;
}

/** Writes the file of one job at a time to the cache and shares it. */
export function createExportRunner({
  exportFiles,
  logger,
}: Pick<PhoneServices, 'exportFiles' | 'logger'>) {
  const store = createStore<ExportState>(() => ({ status: 'idle' }));
  const setState = (state: ExportState) => store.setState(state, true);
  let activeJob: ExportJob | null = null;

  /** A file that cannot be deleted now is deleted at the next launch. */
  function runCleanup(deleteFiles: () => void): void {
    try {
      deleteFiles();
    } catch (error) {
      logger.logWarning('Deleting cached export files failed', error);
    }
  }

  function failExport(step: 'write' | 'share', fileName: string, error: unknown): void {
    logger.logError(`The export failed in its ${step} step`, error);
    runCleanup(() => exportFiles.deleteFile(fileName));
    setState({ status: 'failed', step });
  }

  function reportProgress(fraction: number): void {
    const state = store.getState();
    const percent = Math.floor(fraction * 100);
    if (state.status === 'writing' && percent > state.percent) setState({ ...state, percent });
  }

  async function writeFile(job: ExportJob): Promise<ExportedFile> {
    const { fileName, mimeType, writeContent } = job;
    const writer = exportFiles.createFile(fileName);
    let byteCount = 0;
    const writeBytes: ByteSink = (bytes) => {
      writer.writeBytes(bytes);
      byteCount += bytes.length;
    };
    try {
      await writeContent(writeBytes, () => job !== activeJob);
    } finally {
      writer.close();
    }
    return { fileName, mimeType, byteCount };
  }

  async function shareFile(file: ExportedFile): Promise<void> {
    const sharingState = { status: 'sharing', file } as const;
    setState(sharingState);
    try {
      await exportFiles.shareFile(file.fileName, file.mimeType);
      if (store.getState() === sharingState) setState({ status: 'ready', file });
    } catch (error) {
      failExport('share', file.fileName, error);
    }
  }

  /** Never rejects: `store` reports the outcome. */
  async function runJob(job: ExportJob): Promise<void> {
    if (activeJob) return;
    activeJob = job;
    setState({ status: 'writing', percent: 0 });
    try {
      const file = await writeFile(job);
      if (job !== activeJob) return;
      activeJob = null;
      await shareFile(file);
    } catch (error) {
      if (job !== activeJob) return;
      activeJob = null;
      failExport('write', job.fileName, error);
    }
  }

  async function repeatShare(): Promise<void> {
    const state = store.getState();
    if (state.status === 'ready') await shareFile(state.file);
  }

  /** Returns to `idle`. A finished file stays, because the app that received it may still read it. */
  function cancelExport(): void {
    const job = activeJob;
    activeJob = null;
    if (job) runCleanup(() => exportFiles.deleteFile(job.fileName));
    setState({ status: 'idle' });
  }

  return { store, runJob, reportProgress, repeatShare, cancelExport, runCleanup };
}
