import { strToU8 } from 'fflate';
import type { PdfPrinter } from '~/services/export/pdfPrinter';

type PrintOutcome = 'success' | 'failure' | 'pending';

/** A `PdfPrinter` whose output is the HTML itself. */
export function createFakePdfPrinter() {
  let outcome: PrintOutcome = 'success';

  const printer: PdfPrinter = {
    getPaper: () => 'a4',
    printHtml: (html) =>
      new Promise((resolve, reject) => {
        if (outcome === 'success') resolve(strToU8(html));
        if (outcome === 'failure') reject(new Error('Simulated print failure'));
      }),
    deleteTemporaryFiles: () => undefined,
  };

  return {
    ...printer,
    setOutcome: (nextOutcome: PrintOutcome) => {
      outcome = nextOutcome;
    },
  };
}
