import { EXPORT_FORMATS } from '@silkfold/core/export/exportFormats';
import { loadPdfLibrary } from '@silkfold/core/export/pdf/loadPdfLibrary';

export function createFakeExportServices() {
  return { exportFiles: createFakeExportFileStore(), pdfPrinter: createFakePdfPrinter() };
}

/** Returns a PDF with one blank page for each of `pageWidths`. */
export async function createBlankPdf(pageWidths: number[], pageHeight = 842) {
  const pdfDocument = await loadPdfLibrary().PDFDocument.create();
  pageWidths.forEach((width) => pdfDocument.addPage([width, pageHeight]));
  return pdfDocument.save();
}

/** Prints one blank page for each page of the markup. A cover's data URI contains its file name. */
export function createFakePdfPrinter() {
  return {
    createCoverUri: jest.fn(async (fileName) => `data:image/jpeg,${fileName}`),
    printHtml: jest.fn((html, { width, height }) =>
      createBlankPdf(
        html.match(/<article/g).map(() => width),
        height,
      ),
    ),
  };
}

function createFakeExportFileStore() {
  const exportFiles = {
    /** The chunks of each existing file, by file name. */
    files: new Map<string, Uint8Array[]>(),
    sharedFiles: [] as { fileName: string; bytes: Uint8Array }[],
    isDiskFull: false,
    async createFile(name, format) {
      const fileName = `${name}.${EXPORT_FORMATS[format].extension}`;
      const chunks = [];
      exportFiles.files.set(fileName, chunks);
      return {
        async appendBytes(bytes) {
          if (exportFiles.isDiskFull) throw new Error(`No space left on device for "${fileName}"`);
          chunks.push(bytes.slice());
        },
        async shareFile() {
          exportFiles.sharedFiles.push({ fileName, bytes: new Uint8Array(Buffer.concat(chunks)) });
        },
        async deleteFile() {
          exportFiles.files.delete(fileName);
        },
      };
    },
    deleteExpiredFiles: jest.fn(async () => undefined),
  };
  return exportFiles;
}
