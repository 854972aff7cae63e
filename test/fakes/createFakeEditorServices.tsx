import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createFakePhotoEncoder } from './createFakePhotoEncoder';

export function createFakeEditorServices() {
  const states = { camera: 'allowed', library: 'allowed' };
  let pictureCount = 0;
  const takePicture = jest.fn(async () => ({ uri: `picture-${++pictureCount}` }));

  /** A test fires `ready` or `error` on it. */
  function Viewfinder({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePicture }));
    return <View testID="viewfinder" {...props} />;
  }

  return {
    photoPermissions: {
      states,
      getStates: async () => ({ ...states }),
      requestCamera: jest.fn(async () => states.camera === 'allowed'),
      openSettings: jest.fn(async () => undefined),
    },
    photoLibrary: {
      pickImages: jest.fn(async () => []),
      getUndeliveredImages: jest.fn(async () => []),
    },
    photoEncoder: createFakePhotoEncoder(),
    Viewfinder,
    takePicture,
    datePicker: { kind: 'dialog', openDialog: jest.fn() },
  };
}
