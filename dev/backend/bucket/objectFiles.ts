import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface ObjectFiles {
  readObject(key: string): Promise<Buffer | null>;
  writeObject(key: string, bytes: Buffer): Promise<void>;
  deleteObject(key: string): Promise<void>;
  listKeys(keyPrefix: string): Promise<string[]>;
}

/** Stores each object as one file named by its URL-encoded key, so no key can leave `directory`. */
export async function openObjectFiles(directory: string): Promise<ObjectFiles> {
  const objectsDirectory = path.join(directory, 'objects');
  await mkdir(objectsDirectory, { recursive: true });
  const getFilePath = (key: string): string => path.join(objectsDirectory, encodeURIComponent(key));

  return {
    readObject: (key) =>
      readFile(getFilePath(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    async writeObject(key, bytes) {
      // Renamed into place, because S3 never serves a partly written object.
      const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, getFilePath(key));
    },
    deleteObject: (key) => rm(getFilePath(key), { force: true }),
    async listKeys(keyPrefix) {
      const keys = (await readdir(objectsDirectory)).map(decodeURIComponent);
      return keys.filter((key) => key.startsWith(keyPrefix)).sort();
    },
  };
}
