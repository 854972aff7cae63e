import type { SourceImage } from '@silkfold/core/editor/importPhoto';
import { fitPhotoFrame } from '@silkfold/core/scarf/photos';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';
import { createStyleHook } from '../../../theme/createStyleHook';

const PORTRAIT_RATIO = { width: 3, height: 4 };
const LANDSCAPE_RATIO = { width: 4, height: 3 };
const GUIDE_SIZE_RATIO = 0.9;
const CORNER_MARKS_PATH = 'M.5 9V.5H9M91 .5h8.5V9M99.5 91v8.5H91M9 99.5H.5V91';

interface CameraFrameProps {
  /** Covers the viewfinder, which keeps running so that Retake is immediate. */
  picture: SourceImage | null;
  children: ReactNode;
}

/** Shows the viewfinder in the sensor's proportions, under a square guide. */
export function CameraFrame({ picture, children }: CameraFrameProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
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
          <View aria-hidden style={styles.guide}>
            <Svg width={guideSize} height={guideSize} viewBox="0 0 100 100" fill="none">
              <Rect width={100} height={100} stroke={colors.text} strokeWidth={0.5} opacity={0.5} />
              <Path d={CORNER_MARKS_PATH} stroke={colors.primary} strokeWidth={1} />
            </Svg>
          </View>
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
  // The shadow's spread dims everything outside the guide.
  guide: { boxShadow: '0 0 0 400px rgba(0, 0, 0, 0.35)' },
  picture: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
