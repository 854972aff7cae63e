import type * as PdfLib from 'pdf-lib';

/** Evaluates pdf-lib on first use. It takes the UMD build, since the main entry's tslib import fails under Metro. */
export function loadPdfLibrary(): typeof PdfLib {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate pdf-lib at launch.
  return require('pdf-lib/dist/pdf-lib.min.js');
}
