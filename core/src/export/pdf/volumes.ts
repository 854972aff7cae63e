import type { CataloguePage } from './markup';
import { formatNumber } from '../../content/counts';
import type { ScarfEntry } from '../../scarf/schema';
import { createExportName } from '../exportFormats';

/** A whole volume is in memory twice while it is saved, at up to 250 KB per page. */
export const PAGES_PER_VOLUME = 250;

export const VOLUME_HINT = `A catalogue of more than ${PAGES_PER_VOLUME} scarves comes in volumes, one file each.`;

/** One PDF file of the catalogue. Page numbers continue from one volume to the next. */
export interface Volume {
  index: number;
  volumeCount: number;
  entries: readonly ScarfEntry[];
  firstPageNumber: number;
  totalPageCount: number;
}

/** Returns the volume at `requestedIndex`, or the last one if `entries` no longer reaches that index. */
export function getVolume(entries: readonly ScarfEntry[], requestedIndex: number): Volume {
  const volumeCount = Math.max(1, Math.ceil(entries.length / PAGES_PER_VOLUME));
  const index = Math.min(requestedIndex, volumeCount - 1);
  const offset = index * PAGES_PER_VOLUME;
  return {
    index,
    volumeCount,
    entries: entries.slice(offset, offset + PAGES_PER_VOLUME),
    firstPageNumber: offset + 1,
    totalPageCount: entries.length,
  };
}

/** Returns the pages of `volume`, with no cover loaded yet. */
export function listVolumePages({
  entries,
  firstPageNumber,
  totalPageCount,
}: Volume): CataloguePage[] {
  return entries.map((entry, index) => ({
    entry,
    coverUri: null,
    pageNumber: firstPageNumber + index,
    totalPageCount,
  }));
}

export function createVolumeName({ index, volumeCount }: Volume, time: number): string {
  const name = createExportName('pdf', time);
  return volumeCount === 1 ? name : `${name}-volume-${index + 1}-of-${volumeCount}`;
}

export function formatVolumeTitle({ index, volumeCount }: Volume): string {
  return `Volume ${index + 1} of ${volumeCount}`;
}

export function formatVolumePages({ firstPageNumber, entries }: Volume): string {
  const firstPage = formatNumber(firstPageNumber);
  const lastPage = formatNumber(firstPageNumber + entries.length - 1);
  return entries.length === 1 ? `Page ${firstPage}` : `Pages ${firstPage}–${lastPage}`;
}
