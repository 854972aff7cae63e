import type { ReadableFile } from '@silkfold/core/import/readableFile';

export function toReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    byteLength: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
