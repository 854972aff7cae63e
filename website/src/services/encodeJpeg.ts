import { fitImageSize } from '@silkfold/core/scarf/photos';

/** Encodes `bitmap` without metadata, scaled down until its longer edge is at most `maxEdge`. */
export function encodeJpeg(bitmap: ImageBitmap, maxEdge: number, quality: number): Promise<Blob> {
  const { width, height } = fitImageSize(bitmap, maxEdge);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error(`No 2d context for a ${width}×${height} OffscreenCanvas`);

  // JPEG has no alpha channel, so a transparent background would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}
