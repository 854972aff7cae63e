// fflate's Unzip finds the end of a streamed entry by scanning for signatures, which photo bytes can
// contain, and unzipSync needs the whole archive in memory. So entries are located through the
// central directory. Offsets follow PKWARE's APPNOTE, sections 4.3 and 4.5.3.
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import { BackupError } from './BackupError';
import type { ReadableFile } from '../import/readableFile';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const DEFLATE_METHOD = 8;
// A corrupt length must not exhaust memory.
const MAX_READ_LENGTH = 512 * 1024 * 1024;

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  checksum: number;
  byteLength: number;
  compressedLength: number;
  headerOffset: number;
}

export async function readZipDirectory(file: ReadableFile): Promise<Map<string, ZipEntry>> {
  if (readInteger(await file.readBytes(0, 4), 0, 4) !== LOCAL_HEADER.signature) {
    throw new BackupError('not-a-backup', `File "${file.name}" has no ZIP signature`);
  }
  const { offset, length } = await locateDirectory(file);
  let bytes = await readRange(file, offset, length);
  const entries = new Map<string, ZipEntry>();
  while (bytes.length > 0) {
    const { entry, headerLength } = parseDirectoryHeader(bytes);
    entries.set(entry.name, entry);
    bytes = bytes.subarray(headerLength);
  }
  return entries;
}

export async function readZipEntry(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readRange(file, entry.headerOffset, LOCAL_HEADER.length);
  assertSignature(header, LOCAL_HEADER.signature);
  const headerLength =
    LOCAL_HEADER.length + readInteger(header, 26, 2) + readInteger(header, 28, 2);
  const bytes = await readRange(file, entry.headerOffset + headerLength, entry.compressedLength);
  if (!entry.isDeflated) return bytes;
  try {
    return inflateSync(bytes, { out: new Uint8Array(Math.min(entry.byteLength, MAX_READ_LENGTH)) });
  } catch (cause) {
    throw new BackupError('corrupt', `Entry "${entry.name}" failed to inflate`, { cause });
  }
}

export async function readVerifiedZipEntry(
  file: ReadableFile,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const bytes = await readZipEntry(file, entry);
  if (computeChecksum(bytes) !== entry.checksum) {
    throw new BackupError('corrupt', `Entry "${entry.name}" does not match its CRC-32`);
  }
  return bytes;
}

async function locateDirectory(file: ReadableFile): Promise<{ offset: number; length: number }> {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tailOffset = Math.max(0, file.byteLength - maxTailLength);
  const tail = await readRange(file, tailOffset, file.byteLength - tailOffset);
  const endIndex = findEndRecord(tail);
  const locatorIndex = endIndex - ZIP64_LOCATOR.length;
  if (readInteger(tail, locatorIndex, 4) !== ZIP64_LOCATOR.signature) {
    return {
      length: readInteger(tail, endIndex + 12, 4),
      offset: readInteger(tail, endIndex + 16, 4),
    };
  }
  const recordOffset = readInteger(tail, locatorIndex + 8, 8);
  const record = await readRange(file, recordOffset, ZIP64_END_RECORD.length);
  assertSignature(record, ZIP64_END_RECORD.signature);
  return { length: readInteger(record, 40, 8), offset: readInteger(record, 48, 8) };
}

function findEndRecord(tail: Uint8Array): number {
  for (let index = tail.length - END_RECORD.length; index >= 0; index -= 1) {
    const recordEnd = index + END_RECORD.length + readInteger(tail, index + 20, 2);
    if (recordEnd === tail.length && readInteger(tail, index, 4) === END_RECORD.signature) {
      return index;
    }
  }
  throw new BackupError('truncated', `No end record in the last ${tail.length} bytes`);
}

function parseDirectoryHeader(bytes: Uint8Array): { entry: ZipEntry; headerLength: number } {
  assertSignature(bytes, DIRECTORY_HEADER.signature);
  const nameEnd = DIRECTORY_HEADER.length + readInteger(bytes, 28, 2);
  const extraFieldsEnd = nameEnd + readInteger(bytes, 30, 2);
  const zip64Values = readZip64Values(bytes.subarray(nameEnd, extraFieldsEnd));

  function readSize(offset: number): number {
    const size = readInteger(bytes, offset, 4);
    return size === ZIP64_MARKER ? (zip64Values.shift() ?? size) : size;
  }

  const entry = {
    name: strFromU8(bytes.subarray(DIRECTORY_HEADER.length, nameEnd)),
    isDeflated: readInteger(bytes, 10, 2) === DEFLATE_METHOD,
    checksum: readInteger(bytes, 16, 4),
    // The ZIP64 field holds only those of the next three that overflowed, in this order.
    byteLength: readSize(24),
    compressedLength: readSize(20),
    headerOffset: readSize(42),
  };
  return { entry, headerLength: extraFieldsEnd + readInteger(bytes, 32, 2) };
}

function readZip64Values(fields: Uint8Array): number[] {
  for (let index = 0; index < fields.length; index += 4 + readInteger(fields, index + 2, 2)) {
    if (readInteger(fields, index, 2) === ZIP64_EXTRA_FIELD_ID) {
      return [4, 12, 20].map((offset) => readInteger(fields, index + offset, 8));
    }
  }
  return [];
}

function readRange(file: ReadableFile, offset: number, length: number): Promise<Uint8Array> {
  if (length > MAX_READ_LENGTH || offset + length > file.byteLength) {
    throw new BackupError('corrupt', `Invalid range: offset ${offset}, length ${length}`);
  }
  return file.readBytes(offset, length);
}

/** Reads an unsigned little-endian integer. A byte outside `bytes` counts as zero. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = offset + byteCount - 1; index >= offset; index -= 1) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}

function assertSignature(bytes: Uint8Array, signature: number): void {
  const actualSignature = readInteger(bytes, 0, 4);
  if (actualSignature !== signature) {
    throw new BackupError(
      'corrupt',
      `Invalid ZIP signature 0x${actualSignature.toString(16)}; expected 0x${signature.toString(16)}`,
    );
  }
}

/** fflate exposes its CRC-32 only through an entry stream. */
function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}
