import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ViewfinderProps } from './editorServices';

export function Viewfinder({ ref, flashMode, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: 1 });
      if (!picture)
        throw new Error('takePictureAsync returned no picture; expected a mounted CameraView');
      return { uri: picture.uri };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      ratio="4:3"
      flash={flashMode}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
