import { BackupError } from './BackupError';
import { MANIFEST_ENTRY_NAME, parseManifest, type Manifest } from './manifest';
import { readVerifiedZipEntry, readZipDirectory, readZipEntry, type ZipEntry } from './zipReader';
import type { ReadableFile } from '../import/readableFile';
import { processInTimeSlices, type TaskOptions } from '../utils/timeSlices';

export interface VerifiedBackup extends Manifest {
  photoCount: number;
  readEntry(entryName: string): Promise<Uint8Array>;
}

/** Validates every record and the checksum of every photo. It writes nothing. */
export async function openBackup(
  file: ReadableFile,
  taskOptions: TaskOptions = {},
): Promise<VerifiedBackup> {
  const zipEntries = await readZipDirectory(file);

  function getZipEntry(entryName: string): ZipEntry {
    const zipEntry = zipEntries.get(entryName);
    if (zipEntry) return zipEntry;
    const reason = entryName === MANIFEST_ENTRY_NAME ? 'not-a-backup' : 'corrupt';
    throw new BackupError(reason, `Archive "${file.name}" has no entry "${entryName}"`);
  }

  const manifestBytes = await readVerifiedZipEntry(file, getZipEntry(MANIFEST_ENTRY_NAME));
  const manifest = await parseManifest(manifestBytes, taskOptions.signal);
  const photos = manifest.scarves.flatMap((scarf) => scarf.photos);
  await processInTimeSlices(photos, taskOptions, async (photo) => {
    await readVerifiedZipEntry(file, getZipEntry(photo.entryName));
    await readVerifiedZipEntry(file, getZipEntry(photo.thumbnailEntryName));
  });
  return {
    ...manifest,
    photoCount: photos.length,
    readEntry: (entryName) => readZipEntry(file, getZipEntry(entryName)),
  };
}
