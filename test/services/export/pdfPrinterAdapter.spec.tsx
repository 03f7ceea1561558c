// Runs under the Android preset, where expo-file-system works on its own in-memory native module.
import * as FileSystem from 'expo-file-system';
import { createPdfPrinter } from '~/services/export/pdfPrinterAdapter';

function createPrinter(regionCode: string | null = 'GB') {
  const file = new FileSystem.File(FileSystem.Paths.cache, 'Print', 'output.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1, 2));
  const printToFileAsync = jest.fn().mockResolvedValue({ uri: file.uri });
  const getLocales = jest.fn().mockReturnValue([{ regionCode }]);
  const printer = createPdfPrinter({ printToFileAsync }, FileSystem, { getLocales });
  return { printer, printToFileAsync, file };
}

describe('createPdfPrinter', () => {
  it.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['DE', 'a4'],
    [null, 'a4'],
  ])('maps region %s to %s', (regionCode, expectedPaper) => {
    expect(createPrinter(regionCode).printer.getPaper()).toBe(expectedPaper);
  });

  it('prints at the size of the paper, whatever the system text size', async () => {
    const { printer, printToFileAsync } = createPrinter();

    await printer.printHtml('<p>', 'a4');

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>',
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  it('resolves to the bytes of the printed file and deletes it', async () => {
    const { printer, file } = createPrinter();

    const bytes = await printer.printHtml('<p>', 'a4');

    expect([...bytes]).toEqual([1, 2]);
    expect(file.exists).toBe(false);
  });

  it('deletes a file that an interrupted print left', () => {
    const { printer, file } = createPrinter();

    printer.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  });
});
