import { Zip, ZipPassThrough } from 'fflate';
import * as v from 'valibot';

import {
  backupScarfSchema,
  MANIFEST_ENTRY_NAME,
  serializeManifest,
  type BackupPhoto,
  type BackupScarf,
} from './manifest';
import type { PhotoFileStore } from '../db/storage';
import { getLivePhotos } from '../scarf/photos';
import type { Photo, ScarfEntry } from '../scarf/schema';
import { processInTimeSlices, type TaskOptions } from '../utils/timeSlices';

type ChunkSink = (chunk: Uint8Array) => void | Promise<void>;

interface WriteBackupOptions extends TaskOptions {
  /** The scarves that are not deleted. Progress counts them. */
  entries: readonly ScarfEntry[];
  photoFiles: PhotoFileStore;
  time: number;
  writeChunk: ChunkSink;
}

interface ZipWriter {
  addEntry(entryName: string, bytes: Uint8Array): Promise<void>;
  endArchive(): Promise<void>;
}

/**
 * Streams the archive that docs/backup-format.md describes, holding one photo at a time.
 * Returns the number of photos that were left out because their file is not on the device.
 */
export async function writeBackup({
  entries,
  photoFiles,
  time,
  writeChunk,
  ...taskOptions
}: WriteBackupOptions): Promise<{ missingPhotoCount: number }> {
  const zipWriter = createZipWriter(writeChunk);
  const scarves: BackupScarf[] = [];
  let missingPhotoCount = 0;

  await processInTimeSlices(entries, taskOptions, async (entry) => {
    const photos: BackupPhoto[] = [];
    await processInTimeSlices(
      getLivePhotos(entry),
      { signal: taskOptions.signal },
      async (photo) => {
        const backupPhoto = await writePhoto(zipWriter, photoFiles, photo);
        if (backupPhoto) photos.push(backupPhoto);
        else missingPhotoCount += 1;
      },
    );
    // Parsing drops the owner and the device's state, and proves that a restore accepts the record.
    scarves.push(v.parse(backupScarfSchema, { ...entry.scarf, photos }));
  });

  await zipWriter.addEntry(MANIFEST_ENTRY_NAME, serializeManifest({ createdAt: time, scarves }));
  await zipWriter.endArchive();
  return { missingPhotoCount };
}

async function writePhoto(
  zipWriter: ZipWriter,
  photoFiles: PhotoFileStore,
  photo: Photo,
): Promise<BackupPhoto | null> {
  async function copyFile(fileName: string | null, entryName: string): Promise<string | null> {
    const bytes = fileName === null ? null : await photoFiles.readFile(fileName);
    if (bytes === null) return null;
    await zipWriter.addEntry(entryName, bytes);
    return entryName;
  }

  const entryName = await copyFile(photo.fileName, `photos/${photo.id}.jpg`);
  if (entryName === null) return null;
  const thumbnailEntryName = await copyFile(photo.thumbnailFileName, `thumbnails/${photo.id}.jpg`);
  return { ...photo, entryName, thumbnailEntryName: thumbnailEntryName ?? entryName };
}

/** fflate switches to ZIP64 beyond 65,535 entries or 4 GB. Entries are stored, since JPEG does not compress. */
function createZipWriter(writeChunk: ChunkSink): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writeChunk(chunk);
  }

  return {
    addEntry(entryName, bytes) {
      const entry = new ZipPassThrough(entryName);
      zip.add(entry);
      entry.push(bytes, true);
      return flushChunks();
    },
    endArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
