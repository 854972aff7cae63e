import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { createImportServices } from './createImportServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///cache' },
}));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));

const COPY_URI = 'file:///cache/DocumentPicker/1.zip';
const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/1';

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

function mockPickedFile() {
  const bytes = Uint8Array.of(10, 11, 12, 13);
  const handle = {
    offset: 0,
    readBytes: jest.fn((length) => bytes.slice(handle.offset, handle.offset + length)),
    close: jest.fn(),
  };
  const copy = {
    uri: COPY_URI,
    size: bytes.length,
    exists: true,
    open: () => handle,
    delete: jest.fn(),
  };
  File.mockImplementation(() => copy);
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
    canceled: false,
    assets: [{ name: 'Backup.zip', uri: copyToCacheDirectory ? COPY_URI : CONTENT_URI }],
  }));
  return { copy, handle };
}

async function pickFile() {
  return { ...mockPickedFile(), file: await createImportServices().pickFile() };
}

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createImportServices().pickFile()).toBeNull();
});

it('takes the length from the copy, since a provider may report none', async () => {
  const { file } = await pickFile();

  expect(file).toMatchObject({ name: 'Backup.zip', byteLength: 4 });
});

it('reads a range of bytes', async () => {
  const { file } = await pickFile();

  expect(await file.readBytes(1, 2)).toEqual(Uint8Array.of(11, 12));
});

it('closes the handle when a read fails', async () => {
  const { file, handle } = await pickFile();
  handle.readBytes.mockImplementation(() => {
    throw new Error('Unable to read from a file handle');
  });

  await expect(file.readBytes(0, 1)).rejects.toThrow('Unable to read');
  expect(handle.close).toHaveBeenCalledTimes(1);
});

it('deletes the copy in the cache', async () => {
  const { file, copy } = await pickFile();

  file.deleteCopy();

  expect(File).toHaveBeenLastCalledWith(COPY_URI);
  expect(copy.delete).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('copies the file itself, since the picker would block the main thread', async () => {
    await pickFile();

    expect(copyAsync).toHaveBeenLastCalledWith({ from: CONTENT_URI, to: COPY_URI });
  });

  it('deletes a partial copy when the disk fills', async () => {
    const { copy } = mockPickedFile();
    copyAsync.mockRejectedValueOnce(new Error('No space left on device'));

    await expect(createImportServices().pickFile()).rejects.toThrow('No space');
    expect(copy.delete).toHaveBeenCalledTimes(1);
  });
});
