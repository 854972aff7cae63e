import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ViewfinderProps } from '../../../src/services/editor/editorServices';

const { uri } = Asset.fromModule(require('../../sample-collection/la-parade-du-paon.jpg'));

/** Stands in for expo-camera: it always sees the same sample scarf. */
export function PreviewViewfinder({ ref, onReady, onError }: ViewfinderProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePicture: async () => ({ uri }) }));
  return (
    <Image
      source={{ uri }}
      contentFit="contain"
      style={styles.scarf}
      onLoad={onReady}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  scarf: { position: 'absolute', inset: '10%', transform: [{ rotate: '-2deg' }] },
});
