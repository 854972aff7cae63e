import { ImageManipulator } from 'expo-image-manipulator';

import { createPhotoEncoder } from './createPhotoEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Simulates the manipulator on a source of `sourceSize`, or on an undecodable one when it is null. */
function createTestEncoder(sourceSize, { isDiskFull = false } = {}) {
  const liveObjects = new Set();
  const cacheFiles = new Map();
  const reductionFactors = [];

  function createSharedObject(members) {
    const sharedObject = { ...members, release: () => liveObjects.delete(sharedObject) };
    liveObjects.add(sharedObject);
    return sharedObject;
  }

  function createImage({ width, height }) {
    async function saveAsync(options) {
      if (isDiskFull) throw new Error('ENOSPC');
      const uri = `file:///cache/${width}x${height}.jpg`;
      cacheFiles.set(uri, { width, height, ...options });
      return { uri };
    }
    return createSharedObject({ width, height, saveAsync });
  }

  ImageManipulator.manipulate.mockImplementation(() => {
    let size = sourceSize;
    const context = createSharedObject({
      resize(targetSize) {
        reductionFactors.push(size.width / targetSize.width);
        size = targetSize;
        return context;
      },
      renderAsync: async () =>
        size ? createImage(size) : Promise.reject(new Error('Could not load the image')),
    });
    return context;
  });

  const encoder = createPhotoEncoder({
    readFile: async (uri) => cacheFiles.get(uri),
    async deleteFile(uri) {
      if (!cacheFiles.delete(uri)) throw new Error(`File "${uri}" does not exist`);
    },
  });
  return { encoder, liveObjects, cacheFiles, reductionFactors };
}

it('encodes a 2048 px JPEG and a 400 px thumbnail at quality 0.85', async () => {
  const { encoder } = createTestEncoder({ width: 3024, height: 4032 });

  expect(await encoder.encodePhoto('file:///source.heic')).toEqual({
    width: 1536,
    height: 2048,
    bytes: { width: 1536, height: 2048, format: 'jpeg', compress: 0.85 },
    thumbnailBytes: { width: 300, height: 400, format: 'jpeg', compress: 0.85 },
  });
});

it('reduces a 50-megapixel photo by at most half in each resize', async () => {
  const { encoder, reductionFactors } = createTestEncoder({ width: 8160, height: 6120 });

  await encoder.encodePhoto('file:///source.jpg');

  expect(Math.max(...reductionFactors)).toBe(2);
});

it('does not enlarge a small image', async () => {
  const { encoder } = createTestEncoder({ width: 300, height: 300 });

  const { bytes, thumbnailBytes } = await encoder.encodePhoto('file:///small.png');

  expect([bytes.width, thumbnailBytes.width]).toEqual([300, 300]);
});

it('leaves no native object or cache file behind', async () => {
  const { encoder, liveObjects, cacheFiles } = createTestEncoder({ width: 4032, height: 3024 });

  await encoder.encodePhoto('file:///source.jpg');

  expect([liveObjects.size, cacheFiles.size]).toEqual([0, 0]);
});

it('returns null for a file that cannot be decoded', async () => {
  expect(await createTestEncoder(null).encoder.encodePhoto('file:///not-an-image.jpg')).toBeNull();
});

it('rejects on a full disk and still releases its native objects', async () => {
  const { encoder, liveObjects } = createTestEncoder(
    { width: 900, height: 900 },
    { isDiskFull: true },
  );

  await expect(encoder.encodePhoto('file:///source.jpg')).rejects.toThrow('ENOSPC');
  expect(liveObjects.size).toBe(0);
});

it('releases a source that the system has already deleted', async () => {
  await expect(
    createTestEncoder(null).encoder.releaseSource('file:///missing.jpg'),
  ).resolves.toBeUndefined();
});
