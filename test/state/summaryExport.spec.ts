import { createTestPair } from '../support/createTestPair';
import { recordSharedFiles } from '../support/sharedFiles';

function createPrintingPhone() {
  const { phone } = createTestPair();
  const { logExport } = phone.runtime;
  return {
    ...phone.services,
    phone,
    logExport,
    sharedFiles: recordSharedFiles(phone),
    exportSummary: () => logExport.startSummaryExport(14, (paper) => `<p>${paper}</p>`),
  };
}

describe('the summary export', () => {
  it('shares a PDF that is named after its period', async () => {
    const { exportSummary, sharedFiles } = createPrintingPhone();

    await exportSummary();

    expect(sharedFiles).toMatchObject([
      { fileName: 'lento-summary-14-days-2027-01-09.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('shares nothing when it is cancelled while printing', async () => {
    const { exportSummary, logExport, sharedFiles } = createPrintingPhone();
    const completion = exportSummary();

    logExport.cancelExport();
    await completion;

    expect(sharedFiles).toEqual([]);
  });

  it('leaves no file when printing fails', async () => {
    const { exportSummary, pdfPrinter, exportFiles } = createPrintingPhone();
    pdfPrinter.setOutcome('failure');

    await exportSummary();

    expect(exportFiles.listFileNames()).toEqual([]);
  });

  it('is deleted with the log', async () => {
    const { exportSummary, phone, exportFiles } = createPrintingPhone();
    await exportSummary();

    phone.runtime.deleteLog({ type: 'all' });

    expect(exportFiles.listFileNames()).toEqual([]);
  });

  it('has the temporary files of the printer deleted with the log', () => {
    const { phone, pdfPrinter } = createPrintingPhone();
    const deleteTemporaryFiles = jest.spyOn(pdfPrinter, 'deleteTemporaryFiles');

    phone.runtime.deleteLog({ type: 'all' });

    expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });
});
