import type { ExportFormat } from '@silkfold/core/export/exportFormats';
import type { PdfPrinter } from '@silkfold/core/export/pdf/printVolume';

/** A temporary file for the share sheet. */
export interface ExportFile {
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  /** Resolves in the same way whether the user shares the file or cancels. */
  shareFile: () => Promise<void>;
  deleteFile: () => Promise<void>;
}

export interface ExportFileStore {
  /** Creates an empty file with the extension of `format`. */
  createFile(name: string, format: ExportFormat): Promise<ExportFile>;
  /** A shared file is kept for a while, because the receiving app may read it after the sheet closes. */
  deleteExpiredFiles(): Promise<void>;
}

export interface ExportServices {
  exportFiles: ExportFileStore;
  pdfPrinter: PdfPrinter;
}
