import { formatPhotoLabel } from '@silkfold/core/editor/editorText';
import { fitPhotoFrame } from '@silkfold/core/scarf/photos';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ScarfImage } from '../../../components/ScarfImage';
import { Sheet, SHEET_PADDING } from '../../../components/Sheet';
import { useServices } from '../../../context/AppContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { MAX_CONTENT_WIDTH } from '../../../theme/layout';
import { useEditorStore } from '../EditorContext';

const PREVIEW_HEIGHT_RATIO = 0.36;

interface PhotoActionsSheetProps {
  isOpen: boolean;
  photoId: string;
  onClose: () => void;
}

/** Shows one photo whole, and reorders it without dragging. */
export function PhotoActionsSheet({ isOpen, photoId, onClose }: PhotoActionsSheetProps): ReactNode {
  const { playHaptic } = useServices();
  const { width, height } = useWindowDimensions();
  const photos = useEditorStore((state) => state.session.photos);
  const movePhoto = useEditorStore((state) => state.movePhoto);

  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index] ?? null;
  const title = formatPhotoLabel(index);
  const frame = fitPhotoFrame(photo, {
    width: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SHEET_PADDING,
    height: height * PREVIEW_HEIGHT_RATIO,
  });
  useAnnouncement(isOpen ? title : null);

  function moveToIndex(toIndex: number): void {
    playHaptic('selection');
    movePhoto(photoId, toIndex);
  }

  const footer = (
    <>
      {photos.length > 1 && (
        <>
          <View style={styles.row}>
            <Button
              label="Move earlier"
              variant="secondary"
              disabled={index === 0}
              style={styles.moveButton}
              onPress={() => moveToIndex(index - 1)}
            />
            <Button
              label="Move later"
              variant="secondary"
              disabled={index === photos.length - 1}
              style={styles.moveButton}
              onPress={() => moveToIndex(index + 1)}
            />
          </View>
          <Button
            label="Make it the cover"
            variant="secondary"
            disabled={index === 0}
            onPress={() => moveToIndex(0)}
          />
        </>
      )}
      <Button label="Done" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={title} isOpen={isOpen} footer={footer} onClose={onClose}>
      <ScarfImage photo={photo} variant="full" style={[styles.preview, frame]} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', maxWidth: '100%' },
  row: { flexDirection: 'row', gap: SPACING.sm },
  moveButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
