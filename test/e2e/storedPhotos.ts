import type { Page } from '@playwright/test';
import { imageSize } from 'image-size';

/** What both clients must store for test/photos/rotated-with-gps.jpg, in the form of readStoredPhotos. */
export const UPRIGHT_PHOTO_FILES = [
  { type: 'jpg', width: 1536, height: 2048, hasExif: false, isTopEdgeDark: true },
  { type: 'jpg', width: 300, height: 400, hasExif: false, isTopEdgeDark: true },
];

export function getSamplePhotoPath(name: string) {
  return `dev/sample-collection/${name}.jpg`;
}

/** Describes each photo file in the IndexedDB database `databaseName`, widest first. */
export async function readStoredPhotos(page: Page, databaseName: string) {
  const files = await page.evaluate(readFilesInBrowser, databaseName);
  return files
    .map(({ bytes, topEdgeRed }) => {
      const { type, width, height } = imageSize(bytes);
      return {
        type,
        width,
        height,
        hasExif: Buffer.from(bytes).includes('Exif\0\0'),
        isTopEdgeDark: topEdgeRed < 128,
      };
    })
    .sort((left, right) => right.width - left.width);
}

async function readFilesInBrowser(databaseName: string) {
  const awaitRequest = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await awaitRequest(indexedDB.open(databaseName));
  const storedFiles = await awaitRequest(
    database.transaction('files').objectStore('files').getAll(),
  );
  return Promise.all(
    storedFiles.map(async (storedFile) => {
      // The website stores bytes, and the preview stores a File.
      const blob = new Blob([storedFile instanceof File ? storedFile : storedFile.bytes]);
      const bitmap = await createImageBitmap(blob);
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(bitmap, -bitmap.width / 2, -Math.round(bitmap.height / 20));
      return {
        bytes: new Uint8Array(await blob.arrayBuffer()),
        topEdgeRed: context.getImageData(0, 0, 1, 1).data[0],
      };
    }),
  );
}
