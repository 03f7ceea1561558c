import { createStore } from 'zustand/vanilla';
import type { LogScope } from '~/domain/records';
import { EXPORT_FORMATS, type ExportFormat } from '~/services/export/exportFormats';
import type { PhoneCore } from './phoneCore';
import type { PhoneServices } from './phoneServices';

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  byteCount: number;
}

/** `sharing` lasts while the share sheet is open. */
type LogExportState =
  | { status: 'idle' }
  | { status: 'writing'; percent: number }
  | { status: 'sharing' | 'ready'; file: ExportedFile }
  | { status: 'failed'; step: 'write' | 'share' };

interface ExportJob {
  scope: LogScope;
  format: ExportFormat;
  fileName: string;
}

function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Streams the log into a cached file and shares it. One export runs at a time. */
export function createLogExport(
  core: PhoneCore,
  { exportFiles, logger }: Pick<PhoneServices, 'exportFiles' | 'logger'>,
) {
  const store = createStore<LogExportState>(() => ({ status: 'idle' }));
  const setState = (state: LogExportState) => store.setState(state, true);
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

  /** Stops after the current chunk when `job` is no longer the active job. */
  async function writeFile(job: ExportJob): Promise<ExportedFile> {
    const { scope, format, fileName } = job;
    const { mimeType, writeLog } = EXPORT_FORMATS[format];
    const dates = scope.type === 'day' ? [scope.date] : core.log.listDates();
    const writer = exportFiles.createFile(fileName);
    let byteCount = 0;
    const steps = writeLog({ log: core.log, dates }, (bytes) => {
      writer.writeBytes(bytes);
      byteCount += bytes.length;
    });
    try {
      for (const fraction of steps) {
        reportProgress(fraction);
        await yieldToUi();
        if (job !== activeJob) break;
      }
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
  async function startExport(scope: LogScope, format: ExportFormat): Promise<void> {
    if (activeJob) return;
    const suffix = scope.type === 'day' ? scope.date : `all-${core.store.getState().today.date}`;
    const job = { scope, format, fileName: `lento-${suffix}.${format}` };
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

  runCleanup(exportFiles.deleteAllFiles);
  core.onLogDelete(() => {
    cancelExport();
    runCleanup(exportFiles.deleteAllFiles);
  });

  return { store, startExport, repeatShare, cancelExport };
}
