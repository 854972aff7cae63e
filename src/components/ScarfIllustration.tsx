import { RADII, SHADOWS, SPACING } from '@silkfold/core/theme/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import starChartImage from '../../assets/illustrations/carte-du-ciel.webp';
import peonyImage from '../../assets/illustrations/coeur-de-pivoine.webp';
import fansImage from '../../assets/illustrations/eventails-de-minuit.webp';
import peacockImage from '../../assets/illustrations/la-parade-du-paon.webp';
import tasselsImage from '../../assets/illustrations/le-bal-des-passementiers.webp';
import carpImage from '../../assets/illustrations/le-bassin-aux-carpes.webp';

const IMAGES_BY_VARIANT = {
  collection: [peonyImage, starChartImage, carpImage],
  premium: [peacockImage, fansImage, tasselsImage],
};
const MAX_WIDTH = 460;
const HEIGHT_RATIO = 0.54;

interface ScarfIllustrationProps {
  variant: keyof typeof IMAGES_BY_VARIANT;
  maxHeight?: number;
}

/** Three overlapping scarves. */
export function ScarfIllustration({
  variant,
  maxHeight = Infinity,
}: ScarfIllustrationProps): ReactNode {
  const window = useWindowDimensions();
  const width = Math.min(
    MAX_WIDTH,
    window.width - 2 * SPACING.gutter,
    window.height * 0.42,
    maxHeight / HEIGHT_RATIO,
  );
  return (
    <View aria-hidden style={[styles.container, { width, height: width * HEIGHT_RATIO }]}>
      {IMAGES_BY_VARIANT[variant].map((source, index) => {
        const direction = index - 1;
        const isCenter = direction === 0;
        const size = width * (isCenter ? 0.45 : 0.39);
        const transform = [
          { translateX: direction * width * 0.265 },
          { translateY: width * (isCenter ? -0.035 : 0.03) },
          { rotate: `${direction * 12}deg` },
        ];
        return (
          <View
            key={index}
            style={[
              styles.frame,
              { width: size, height: size, zIndex: isCenter ? 1 : 0, transform },
            ]}
          >
            <Image source={source} style={styles.image} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', borderRadius: RADII.photo, boxShadow: SHADOWS.floating },
  image: { flex: 1, borderRadius: RADII.photo },
});
