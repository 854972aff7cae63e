import { File } from 'expo-file-system';

import { createDatePicker } from './createDatePicker';
import { createPhotoEncoder } from './createPhotoEncoder';
import type { EditorServices } from './editorServices';
import { photoLibrary } from './photoLibrary';
import { photoPermissions } from './photoPermissions';
import { Viewfinder } from './Viewfinder';

export function createEditorServices(): EditorServices {
  return {
    photoPermissions,
    photoLibrary,
    photoEncoder: createPhotoEncoder({
      readFile: (uri) => new File(uri).bytes(),
      deleteFile: async (uri) => new File(uri).delete(),
    }),
    Viewfinder,
    datePicker: createDatePicker(),
  };
}
