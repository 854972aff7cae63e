import type { PhotoImage } from '@silkfold/core/scarf/schema';
import { DURATIONS_MS } from '@silkfold/core/theme/tokens';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';

const BLUR_RADIUS = 50;

/** The photo's own colours, fading into the background before the text begins. */
export function BlurredBackdrop({ photo }: { photo: PhotoImage | null }): ReactNode {
  const { photoFiles } = useServices();
  const { background } = useTheme().colors;
  if (!photo?.thumbnailFileName) return null;
  return (
    <View aria-hidden style={styles.backdrop}>
      <Image
        source={{ uri: photoFiles.getFileUri(photo.thumbnailFileName) }}
        blurRadius={BLUR_RADIUS}
        cachePolicy="memory"
        transition={DURATIONS_MS.long}
        style={styles.image}
      />
      <LinearGradient
        colors={[`${background}00`, `${background}66`, background]}
        locations={[0, 0.55, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '72%', overflow: 'hidden' },
  // At this opacity, even a white photo leaves the header's text a contrast above 4.5:1.
  image: { position: 'absolute', inset: -2 * BLUR_RADIUS, opacity: 0.36 },
});
