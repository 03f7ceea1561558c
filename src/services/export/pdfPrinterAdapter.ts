import type * as FileSystem from 'expo-file-system';
import type * as Localization from 'expo-localization';
import type * as Print from 'expo-print';
import { PAPER_SIZES, type PdfPrinter } from './pdfPrinter';

/** The directory of the cache to which expo-print writes. */
const PRINT_DIRECTORY_NAME = 'Print';

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function createPdfPrinter(
  { printToFileAsync }: Pick<typeof Print, 'printToFileAsync'>,
  { Directory, File, Paths }: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>,
  { getLocales }: Pick<typeof Localization, 'getLocales'>,
): PdfPrinter {
  return {
    getPaper: () =>
      LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '') ? 'letter' : 'a4',
    async printHtml(html, paper) {
      // Without `textZoom`, the WebView applies the system's text size and the text overflows.
      const { uri } = await printToFileAsync({ html, ...PAPER_SIZES[paper], textZoom: 100 });
      const file = new File(uri);
      const bytes = await file.bytes();
      file.delete();
      return bytes;
    },
    deleteTemporaryFiles() {
      const directory = new Directory(Paths.cache, PRINT_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}
