import { Camera } from 'expo-camera';
import { getMediaLibraryPermissionsAsync, type PermissionResponse } from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PermissionState, PhotoPermissions } from './editorServices';

export const photoPermissions: PhotoPermissions = {
  getStates: async () => ({
    camera: toPermissionState(await Camera.getCameraPermissionsAsync()),
    library: toPermissionState(await getMediaLibraryPermissionsAsync()),
  }),
  requestCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};

function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status !== 'denied') return 'allowed';
  // Android also reports an expired "Only this time" grant as denied, with canAskAgain true.
  return canAskAgain ? 'denied' : 'blocked';
}
