import type * as PdfLib from 'pdf-lib';

/** Evaluates pdf-lib on first use. Its UMD build is self-contained, so Metro resolves none of its dependencies. */
export function loadPdfLibrary(): typeof PdfLib {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate pdf-lib at launch.
  return require('pdf-lib/dist/pdf-lib.min.js');
}
