import { Camera } from 'expo-camera';
import { getMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { photoPermissions } from './photoPermissions';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({ getMediaLibraryPermissionsAsync: jest.fn() }));

it.each([
  ['granted', true, 'allowed'],
  ['undetermined', true, 'allowed'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('reports status %s with canAskAgain %s as %s', async (status, canAskAgain, expectedState) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await photoPermissions.getStates()).toEqual({
    camera: expectedState,
    library: expectedState,
  });
});

it.each([true, false])('returns %s as the answer to the camera prompt', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await photoPermissions.requestCamera()).toBe(granted);
});
