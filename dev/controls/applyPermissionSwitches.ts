import { devSwitches } from './devSwitches';
import type { PhotoPermissions } from '../../src/services/editor/editorServices';

/** Returns `permissions` with the denials of devSwitches applied. */
export function applyPermissionSwitches(permissions: PhotoPermissions): PhotoPermissions {
  return {
    ...permissions,
    async getStates() {
      const { camera, library } = await permissions.getStates();
      const { isCameraDenied, isLibraryDenied } = devSwitches.getState();
      return {
        camera: isCameraDenied ? 'blocked' : camera,
        library: isLibraryDenied ? 'blocked' : library,
      };
    },
    requestCamera: async () =>
      !devSwitches.getState().isCameraDenied && permissions.requestCamera(),
  };
}
