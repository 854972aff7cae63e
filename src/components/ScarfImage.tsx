import type { PhotoImage } from '@silkfold/core/scarf/schema';
import { DURATIONS_MS, RADII, SPACING } from '@silkfold/core/theme/tokens';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BrandMark } from './BrandMark';
import { FixedBar } from './FixedBar';
import { Icon } from './Icon';
import { Text } from './Text';
import { useServices } from '../context/AppContext';
import { createStyleHook } from '../theme/createStyleHook';

const PENDING_PHOTO = {
  icon: 'cloud-download-outline',
  title: 'Photograph not downloaded yet',
  message: 'It will appear after the next sync.',
} as const;
const UNREADABLE_PHOTO = {
  icon: 'alert-circle-outline',
  title: 'Photograph couldn’t be opened',
  message: 'If it was synced, choose Sync now in Account. Otherwise, add it again.',
} as const;

interface LoadFailure {
  photo: PhotoImage | null;
  fileNames: readonly string[];
}

interface ScarfImageProps {
  photo: PhotoImage | null;
  /** `thumbnail` and `large` crop to the frame. `large` and `full` fade the full-size file in over the thumbnail. */
  variant?: 'thumbnail' | 'large' | 'full';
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
  const [failure, setFailure] = useState<LoadFailure | null>(null);
  // A sync downloads a missing file under the same name, so a changed photo is loaded again.
  const failedFileNames = failure?.photo === photo ? failure.fileNames : [];

  const isFullSize = variant !== 'thumbnail';
  const contentFit = variant === 'full' ? 'contain' : 'cover';
  const preferredFileNames = isFullSize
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
            isFullSize && fallbackFileName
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
          onError={() => setFailure({ photo, fileNames: [...failedFileNames, fileName] })}
        />
      ) : (
        <Placeholder photo={photo} hasText={isFullSize} />
      )}
    </View>
  );
}

function Placeholder({
  photo,
  hasText,
}: {
  photo: PhotoImage | null;
  hasText: boolean;
}): ReactNode {
  const styles = useStyles();
  if (photo === null) {
    return (
      <View
        role="img"
        accessible
        aria-label="No photograph"
        style={[styles.placeholder, styles.mark]}
      >
        <BrandMark size="38%" />
      </View>
    );
  }
  const { icon, title, message } = photo.fileName === null ? PENDING_PHOTO : UNREADABLE_PHOTO;
  return (
    <View role="img" accessible aria-label={title} style={styles.placeholder}>
      <Icon name={icon} size={28} color="textSecondary" />
      {hasText && (
        <FixedBar style={styles.text}>
          <Text variant="bodyMedium" align="center">
            {title}
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            {message}
          </Text>
        </FixedBar>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.photo, backgroundColor: colors.muted },
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  mark: { opacity: 0.55 },
  text: { gap: 2, maxWidth: 320, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
