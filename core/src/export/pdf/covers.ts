import type { CataloguePage } from './markup';
import { formatCount } from '../../content/counts';
import { getCoverPhoto } from '../../scarf/photos';

/** About 170 pixels per inch at the largest printed size. */
export const COVER_MAX_EDGE_PX = 900;
export const COVER_JPEG_QUALITY = 0.7;

/** Counts the pages whose scarf has a photo that the page lacks. */
export function countMissingCovers(pages: readonly CataloguePage[]): number {
  return pages.filter(({ entry, coverUri }) => coverUri === null && getCoverPhoto(entry)).length;
}

export function formatCoverCount(count: number): string {
  return formatCount(count, 'cover photograph');
}
