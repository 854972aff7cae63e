import { createPhotoLoader } from './createPhotoLoader';
import { createFakePhotoFileStore } from '../../../test/fakes/createFakePhotoFileStore';

const REMOTE_BYTES = Uint8Array.of(1, 2, 3);
const REQUEST = {
  ownerId: 'owner',
  scarfId: 'scarf',
  photo: { id: 'photo', fileName: 'photo.jpg', thumbnailFileName: null },
  variant: 'full',
};

function createTestLoader() {
  const options = {
    photoFiles: createFakePhotoFileStore(),
    downloadCache: createFakePhotoFileStore(),
    mediaStore: { get: jest.fn(async () => REMOTE_BYTES) },
  };
  return { ...options, loader: createPhotoLoader(options) };
}

test('prefers the file of a photo that was added in this browser', async () => {
  const { loader, photoFiles } = createTestLoader();
  await photoFiles.writeFile('photo.jpg', Uint8Array.of(9));

  expect(await loader.readPhoto(REQUEST)).toEqual(Uint8Array.of(9));
});

test('downloads a photo only once', async () => {
  const { loader, mediaStore } = createTestLoader();
  await loader.readPhoto(REQUEST);

  expect(await loader.readPhoto(REQUEST)).toEqual(REMOTE_BYTES);
  expect(mediaStore.get.mock.calls).toEqual([['owner/scarf/photo/full.jpg']]);
});

test('skips a download that is aborted before it starts', async () => {
  const { loader, mediaStore } = createTestLoader();
  const controller = new AbortController();
  const result = loader.readPhoto(REQUEST, controller.signal);

  controller.abort();

  expect(await result).toBeNull();
  expect(mediaStore.get).not.toHaveBeenCalled();
});

test('downloads again after a failure', async () => {
  const { loader, mediaStore } = createTestLoader();
  mediaStore.get.mockRejectedValueOnce(new Error('Network request failed'));
  await expect(loader.readPhoto(REQUEST)).rejects.toThrow('Network request failed');

  expect(await loader.readPhoto(REQUEST)).toEqual(REMOTE_BYTES);
});

test('returns a download that the cache has no space for', async () => {
  const { loader, downloadCache } = createTestLoader();
  downloadCache.isDiskFull = true;

  expect(await loader.readPhoto(REQUEST)).toEqual(REMOTE_BYTES);
});

test('stores nothing from a download that ends after clearCache', async () => {
  const { loader, downloadCache } = createTestLoader();
  const result = loader.readPhoto(REQUEST);

  await loader.clearCache();
  await result;

  expect(await downloadCache.listFileNames()).toEqual([]);
});
