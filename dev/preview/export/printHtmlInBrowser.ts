import { loadPdfLibrary } from '@silkfold/core/export/pdf/loadPdfLibrary';
import type { PaperSize } from '@silkfold/core/export/pdf/paperSize';

const CSS_PIXELS_PER_POINT = 96 / 72;
const CANVAS_PIXELS_PER_POINT = 2;

/** Stands in for expo-print. A browser cannot print to a file, so each page becomes an image in a PDF. */
export async function printHtmlInBrowser(html: string, paperSize: PaperSize): Promise<Uint8Array> {
  const { width, height } = paperSize;
  const { head, body } = new DOMParser().parseFromString(html, 'text/html');
  const pdfDocument = await loadPdfLibrary().PDFDocument.create();
  for (const page of Array.from(body.children)) {
    const elements = [...Array.from(head.querySelectorAll('style')), page];
    const image = await pdfDocument.embedJpg(await rasterizeElements(elements, paperSize));
    pdfDocument.addPage([width, height]).drawImage(image, { width, height });
  }
  return pdfDocument.save();
}

async function rasterizeElements(
  elements: readonly Element[],
  { width, height }: PaperSize,
): Promise<ArrayBuffer> {
  const canvas = new OffscreenCanvas(
    width * CANVAS_PIXELS_PER_POINT,
    height * CANVAS_PIXELS_PER_POINT,
  );
  const viewBox = `0 0 ${width * CSS_PIXELS_PER_POINT} ${height * CSS_PIXELS_PER_POINT}`;
  const xhtml = elements.map((element) => new XMLSerializer().serializeToString(element)).join('');
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${canvas.width}" height="${canvas.height}" viewBox="${viewBox}">
      <rect width="100%" height="100%" fill="white"/>
      <foreignObject width="100%" height="100%">${xhtml}</foreignObject>
    </svg>`,
  )}`;
  await image.decode();
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 })).arrayBuffer();
}
