import { useNavigation } from '@react-navigation/native';
import { formatByline } from '@silkfold/core/scarf/labels';
import { fitPhotoFrame, getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { SHADOWS, SPACING } from '@silkfold/core/theme/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScarfImage } from '../../components/ScarfImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';

const MAX_PHOTO_HEIGHT_RATIO = 0.55;
// In a shorter window, the smaller ratio keeps a two-line name above the filmstrip.
const SHORT_WINDOW_HEIGHT = 640;
const SHORT_WINDOW_PHOTO_HEIGHT_RATIO = 0.42;
const MAX_DISPLAY_NAME_LENGTH = 40;

export function ScarfPage({ entry }: { entry: ScarfEntry }): ReactNode {
  const navigation = useNavigation();
  const { background } = useTheme().colors;
  const { width, height } = useWindowDimensions();
  const { designName, notes } = entry.scarf;
  const photo = getCoverPhoto(entry);
  const heightRatio =
    height < SHORT_WINDOW_HEIGHT ? SHORT_WINDOW_PHOTO_HEIGHT_RATIO : MAX_PHOTO_HEIGHT_RATIO;
  const frameSize = fitPhotoFrame(photo, {
    width: width - 2 * SPACING.xxl,
    height: height * heightRatio,
  });
  const byline = formatByline(entry.scarf);

  function openPhotoViewer(): void {
    navigation.navigate('PhotoViewer', { scarfId: entry.id, photoIndex: 0 });
  }

  const image = <ScarfImage photo={photo} variant="full" style={[styles.photo, frameSize]} />;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content} indicatorStyle="white">
        {photo ? (
          <Touchable aria-label={`Zoom in on ${designName}`} onPress={openPhotoViewer}>
            {image}
          </Touchable>
        ) : (
          image
        )}
        <View style={styles.text}>
          {byline !== '' && (
            <Text variant="overline" color="primary" align="center">
              {byline}
            </Text>
          )}
          <Text
            role="heading"
            variant={designName.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
            align="center"
          >
            {designName}
          </Text>
          {notes !== '' && (
            <Text variant="storyItalic" align="center" style={styles.story}>
              {notes}
            </Text>
          )}
        </View>
      </ScrollView>
      <LinearGradient colors={[`${background}00`, background]} style={styles.bottomGradient} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxxl,
    padding: SPACING.xxl,
    paddingTop: SPACING.md,
  },
  photo: { boxShadow: SHADOWS.floating, pointerEvents: 'none' },
  text: { gap: SPACING.md, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  story: { opacity: 0.88 },
  bottomGradient: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: SPACING.xxl,
    pointerEvents: 'none',
  },
});
