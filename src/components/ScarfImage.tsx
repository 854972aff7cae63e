import type { PhotoImage } from '@silkfold/core/scarf/schema';
import { DURATIONS_MS, RADII } from '@silkfold/core/theme/tokens';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BrandMark } from './BrandMark';
import { Icon } from './Icon';
import { useServices } from '../context/AppContext';
import { createStyleHook } from '../theme/createStyleHook';

interface ScarfImageProps {
  photo: PhotoImage | null;
  /** `thumbnail` crops to its frame. `full` shows the whole photo, fading in over the thumbnail. */
  variant?: 'thumbnail' | 'full';
  /** Keeps the full resolution, which expo-image otherwise reduces to the frame's size. */
  isZoomable?: boolean;
  /** Omit it inside a control that has its own label. */
  label?: string;
  /** Sets the frame's size; see fitPhotoFrame. */
  style?: StyleProp<ViewStyle>;
}

export function ScarfImage({
  photo,
  variant = 'thumbnail',
  isZoomable,
  label,
  style,
}: ScarfImageProps): ReactNode {
  const styles = useStyles();
  const { photoFiles } = useServices();
  const [failedFileNames, setFailedFileNames] = useState<readonly string[]>([]);

  const isFull = variant === 'full';
  const contentFit = isFull ? 'contain' : 'cover';
  const preferredFileNames = isFull
    ? [photo?.fileName, photo?.thumbnailFileName]
    : [photo?.thumbnailFileName, photo?.fileName];
  const [fileName, fallbackFileName] = preferredFileNames.filter(
    (name) => name && !failedFileNames.includes(name),
  );

  return (
    <View style={[styles.frame, style]}>
      {fileName ? (
        <Image
          source={{ uri: photoFiles.getFileUri(fileName) }}
          placeholder={
            isFull && fallbackFileName
              ? { uri: photoFiles.getFileUri(fallbackFileName) }
              : undefined
          }
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          // The file is local already; a disk cache would keep a copy after its deletion.
          cachePolicy="memory"
          allowDownscaling={!isZoomable}
          recyclingKey={photo?.id}
          transition={DURATIONS_MS.short}
          accessible={label !== undefined}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedFileNames([...failedFileNames, fileName])}
        />
      ) : (
        <Placeholder photo={photo} />
      )}
    </View>
  );
}

function Placeholder({ photo }: { photo: PhotoImage | null }): ReactNode {
  const styles = useStyles();
  if (photo === null) {
    return (
      <View role="img" accessible aria-label="No photograph" style={styles.placeholder}>
        <BrandMark size="38%" />
      </View>
    );
  }
  const isDownloaded = photo.fileName !== null;
  return (
    <View
      role="img"
      accessible
      aria-label={isDownloaded ? 'Photograph could not be opened' : 'Photograph not downloaded yet'}
      style={styles.placeholder}
    >
      <Icon
        name={isDownloaded ? 'alert-circle-outline' : 'cloud-download-outline'}
        size={28}
        color="primary"
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.photo, backgroundColor: colors.muted },
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.55,
  },
}));
