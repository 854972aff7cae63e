import { PreviewCalendar } from './PreviewCalendar';
import { PreviewViewfinder } from './PreviewViewfinder';
import { createPhotoEncoder } from '../../../src/services/editor/createPhotoEncoder';
import type { EditorServices } from '../../../src/services/editor/editorServices';
import { photoLibrary } from '../../../src/services/editor/photoLibrary';
import { devSwitches } from '../../controls/devSwitches';

/** The picker and the manipulator are the phone's own, since both work in a browser. */
export function createPreviewEditorServices(): EditorServices {
  return {
    photoPermissions: {
      getStates: async () => ({ camera: 'allowed', library: 'allowed' }),
      requestCamera: async () => true,
      async openSettings() {
        if (
          window.confirm('System settings (simulated): allow the camera and the photo library?')
        ) {
          devSwitches.setState({ isCameraDenied: false, isLibraryDenied: false });
          // AppState reports this as the return to the foreground.
          document.dispatchEvent(new Event('visibilitychange'));
        }
      },
    },
    photoLibrary,
    photoEncoder: createPhotoEncoder({
      readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      deleteFile: async (uri) => URL.revokeObjectURL(uri),
    }),
    Viewfinder: PreviewViewfinder,
    datePicker: { kind: 'inline', Calendar: PreviewCalendar },
  };
}
