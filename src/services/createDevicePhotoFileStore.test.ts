import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

import { createDevicePhotoFileStore } from './createDevicePhotoFileStore';
import { createFakePhotoFileStore } from '../../test/fakes/createFakePhotoFileStore';

const bytes = new Uint8Array([1, 2, 3]);

function setDocumentDirectory(directory) {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(directory);
}

function createEmptyDirectory() {
  const directory = new Directory(Paths.cache, randomUUID());
  directory.create();
  return directory;
}

beforeEach(() => setDocumentDirectory(createEmptyDirectory()));

async function createStoreWithFile(createStore) {
  const photoFiles = createStore();
  await photoFiles.writeFile('a.jpg', bytes);
  return photoFiles;
}

describe.each([
  ['the device store', createDevicePhotoFileStore],
  ['the fake store', createFakePhotoFileStore],
])('%s', (_, createStore) => {
  it('reads the written bytes', async () => {
    const photoFiles = await createStoreWithFile(createStore);

    expect(await photoFiles.readFile('a.jpg')).toEqual(bytes);
  });

  it('returns null for a missing file', async () => {
    expect(await createStore().readFile('missing.jpg')).toBeNull();
  });

  it('reports the length of a file', async () => {
    const photoFiles = await createStoreWithFile(createStore);

    expect(await photoFiles.getFileInfo('a.jpg')).toMatchObject({ byteLength: 3 });
  });

  it('lists a file that was written twice once', async () => {
    const photoFiles = await createStoreWithFile(createStore);

    await photoFiles.writeFile('a.jpg', bytes);

    expect(await photoFiles.listFileNames()).toEqual(['a.jpg']);
  });

  it('accepts a repeated deletion', async () => {
    const photoFiles = await createStoreWithFile(createStore);

    await photoFiles.deleteFile('a.jpg');
    await photoFiles.deleteFile('a.jpg');

    expect(await photoFiles.getFileInfo('a.jpg')).toBeNull();
  });
});

it('leaves no file under the final name when a write stops halfway', async () => {
  const photoFiles = createDevicePhotoFileStore();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    this.create();
    throw new Error('No space left on device');
  });

  await expect(photoFiles.writeFile('a.jpg', bytes)).rejects.toThrow('No space');

  expect(await photoFiles.getFileInfo('a.jpg')).toBeNull();
});

it('rejects a short write, which Android does not report', async () => {
  const photoFiles = createDevicePhotoFileStore();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    this.write(bytes.slice(0, 2));
  });

  await expect(photoFiles.writeFile('a.jpg', bytes)).rejects.toThrow('expected 3');

  expect(await photoFiles.getFileInfo('a.jpg')).toBeNull();
});

it('resolves a stored file name after the document directory has moved', async () => {
  await createStoreWithFile(createDevicePhotoFileStore);
  const movedDirectory = createEmptyDirectory();
  await new Directory(Paths.document, 'photos').move(movedDirectory);
  setDocumentDirectory(movedDirectory);

  const uri = createDevicePhotoFileStore().getFileUri('a.jpg');

  expect(await new File(uri).bytes()).toEqual(bytes);
});
