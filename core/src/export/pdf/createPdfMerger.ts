import { loadPdfLibrary } from './loadPdfLibrary';

interface PdfMerger {
  /** Appends the pages of the PDF in `bytes`. Rejects when it has fewer than `expectedPageCount`. */
  appendPages(bytes: Uint8Array, expectedPageCount: number): Promise<void>;
  saveDocument(): Promise<Uint8Array>;
}

export async function createPdfMerger(title: string): Promise<PdfMerger> {
  const { PDFDocument } = loadPdfLibrary();
  const mergedDocument = await PDFDocument.create();
  mergedDocument.setTitle(title);
  mergedDocument.setCreator('Silkfold');

  return {
    async appendPages(bytes, expectedPageCount) {
      const sourceDocument = await PDFDocument.load(bytes);
      const pageIndices = sourceDocument.getPageIndices();
      if (pageIndices.length < expectedPageCount) {
        throw new Error(`PDF has ${pageIndices.length} pages; expected ${expectedPageCount}`);
      }
      // WebKit can end a document with a blank page.
      if (pageIndices.length === expectedPageCount + 1) pageIndices.pop();
      const pages = await mergedDocument.copyPages(sourceDocument, pageIndices);
      pages.forEach((page) => mergedDocument.addPage(page));
    },
    // Object streams would be deflated in JavaScript, and save little beside the photos.
    saveDocument: () => mergedDocument.save({ useObjectStreams: false }),
  };
}
