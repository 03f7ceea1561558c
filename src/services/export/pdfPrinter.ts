/** In points, of which an inch has 72. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

export type Paper = keyof typeof PAPER_SIZES;

/** Makes PDF files on the device. Every method throws or rejects when it fails. */
export interface PdfPrinter {
  /** Returns the paper that is usual in the device's region. */
  getPaper: () => Paper;
  /** Resolves to the bytes of the PDF. `html` must be self-contained; no script in it runs. */
  printHtml: (html: string, paper: Paper) => Promise<Uint8Array>;
  /** Deletes what a failed or interrupted print has left in the cache. */
  deleteTemporaryFiles: () => void;
}
