import type { SourceImage } from '@silkfold/core/editor/importPhoto';
import { fitPhotoFrame } from '@silkfold/core/scarf/photos';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CameraGuide } from './CameraGuide';
import { createStyleHook } from '../../../theme/createStyleHook';

const PORTRAIT_RATIO = { width: 3, height: 4 };
const LANDSCAPE_RATIO = { width: 4, height: 3 };
const GUIDE_SIZE_RATIO = 0.9;

interface CameraFrameProps {
  /** Covers the viewfinder, which keeps running so that Retake is immediate. */
  picture: SourceImage | null;
  children: ReactNode;
}

/** Shows the viewfinder in the sensor's proportions, under a square guide. */
export function CameraFrame({ picture, children }: CameraFrameProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [bounds, setBounds] = useState({ width, height });
  const frame = fitPhotoFrame(width > height ? LANDSCAPE_RATIO : PORTRAIT_RATIO, bounds);
  const guideSize = Math.min(frame.width, frame.height) * GUIDE_SIZE_RATIO;

  return (
    <View style={styles.container} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
      <View style={[styles.frame, frame]}>
        {children}
        {picture ? (
          <Image
            source={{ uri: picture.uri }}
            contentFit="contain"
            cachePolicy="none"
            accessible
            accessibilityLabel="The photograph you took"
            style={styles.picture}
          />
        ) : (
          <CameraGuide size={guideSize} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  picture: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
