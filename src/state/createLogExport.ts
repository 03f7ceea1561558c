import { isDateInScope } from '~/domain/logScope';
import type { LogScope } from '~/domain/records';
import type { LocalDate } from '~/domain/time';
import { EXPORT_FORMATS, type ExportFormat } from '~/services/export/exportFormats';
import type { Paper } from '~/services/export/pdfPrinter';
import type { AnnotationReader } from '~/services/storage/annotationStore';
import { createExportRunner } from './exportRunner';
import type { PhoneCore } from './phoneCore';
import type { PhoneServices } from './phoneServices';

function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Exports the log or its summary, and deletes the cached files at launch and with the log. */
export function createLogExport(
  core: PhoneCore,
  annotations: AnnotationReader,
  services: Pick<PhoneServices, 'exportFiles' | 'pdfPrinter' | 'logger'>,
) {
  const { exportFiles, pdfPrinter } = services;
  const { store, runJob, reportProgress, repeatShare, cancelExport, runCleanup } =
    createExportRunner(services);

  function startExport(scope: LogScope, format: ExportFormat): Promise<void> {
    const { mimeType, writeLog } = EXPORT_FORMATS[format];
    const suffix = scope.type === 'day' ? scope.date : `all-${core.store.getState().today.date}`;
    const isInScope = (date: LocalDate) => isDateInScope(date, scope);
    const source = {
      log: core.log,
      dates: core.log.listDates().filter(isInScope),
      annotations,
      annotatedDates: annotations.listDates().filter(isInScope),
    };
    return runJob({
      fileName: `lento-${suffix}.${format}`,
      mimeType,
      async writeContent(writeBytes, isCancelled) {
        for (const fraction of writeLog(source, writeBytes)) {
          reportProgress(fraction);
          await yieldToUi();
          if (isCancelled()) break;
        }
      },
    });
  }

  function startSummaryExport(
    dayCount: number,
    renderHtml: (paper: Paper) => string,
  ): Promise<void> {
    return runJob({
      fileName: `lento-summary-${dayCount}-days-${core.store.getState().today.date}.pdf`,
      mimeType: 'application/pdf',
      async writeContent(writeBytes, isCancelled) {
        const paper = pdfPrinter.getPaper();
        const bytes = await pdfPrinter.printHtml(renderHtml(paper), paper);
        if (!isCancelled()) writeBytes(bytes);
      },
    });
  }

  function deleteCachedFiles(): void {
    runCleanup(exportFiles.deleteAllFiles);
    runCleanup(pdfPrinter.deleteTemporaryFiles);
  }

  deleteCachedFiles();
  core.onLogDelete(() => {
    cancelExport();
    deleteCachedFiles();
  });

  return { store, startExport, startSummaryExport, repeatShare, cancelExport };
}
