import { loadPdfLibrary } from '@silkfold/core/export/pdf/loadPdfLibrary';

/** Returns the size in points and the number of embedded JPEG images of each page in `bytes`. */
export async function readPdfPages(bytes) {
  const { PDFDict, PDFDocument, PDFName } = loadPdfLibrary();
  const pdfDocument = await PDFDocument.load(new Uint8Array(bytes), { parseSpeed: Infinity });
  return pdfDocument.getPages().map((page) => {
    const references =
      page.node.Resources().lookupMaybe(PDFName.of('XObject'), PDFDict)?.values() ?? [];
    const filters = references.map((reference) =>
      pdfDocument.context.lookup(reference).dict.get(PDFName.of('Filter')),
    );
    return {
      width: Math.round(page.getWidth()),
      height: Math.round(page.getHeight()),
      imageCount: filters.filter((filter) => filter === PDFName.of('DCTDecode')).length,
    };
  });
}
