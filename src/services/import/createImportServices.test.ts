import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { createImportServices } from './createImportServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));

const COPY_URI = 'file:///cache/DocumentPicker/1.zip';

async function pickFile() {
  const bytes = Uint8Array.of(10, 11, 12, 13);
  const handle = {
    offset: 0,
    readBytes: jest.fn((length) => bytes.slice(handle.offset, handle.offset + length)),
    close: jest.fn(),
  };
  const copy = { size: bytes.length, exists: true, open: () => handle, delete: jest.fn() };
  File.mockImplementation(() => copy);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Backup.zip', uri: COPY_URI }],
  });
  return { file: await createImportServices().pickFile(), copy, handle };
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
