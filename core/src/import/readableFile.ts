/** A file that the user picked. It is read by range, so that it never has to fit in memory. */
export interface ReadableFile {
  name: string;
  byteLength: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}
