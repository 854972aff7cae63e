import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoLibrary } from './photoLibrary';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PICKED_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///a.heic', width: 4032, height: 3024 }],
};

it('asks for at most maxCount images and returns their URIs', async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  expect(await photoLibrary.pickImages(7)).toEqual([{ uri: 'file:///a.heic' }]);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 7,
    }),
  );
});

it('returns no images when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoLibrary.pickImages(10)).toEqual([]);
});

it.each([
  [PICKED_RESULT, [{ uri: 'file:///a.heic' }]],
  [{ code: 'ERR_FAILED_TO_PICK', message: 'Failed to pick media' }, []],
  [null, []],
])('converts the pending result %j to %j', async (pendingResult, expectedImages) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await photoLibrary.getUndeliveredImages()).toEqual(expectedImages);
});
