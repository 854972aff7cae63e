import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { describePhotoFailures } from '@silkfold/core/editor/editorText';
import { MAX_PHOTO_COUNT } from '@silkfold/core/scarf/photos';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddPhotoButton } from './AddPhotoButton';
import { ImportProgress } from './ImportProgress';
import { PermissionNotice } from './PermissionNotice';
import { PhotoGrid } from './PhotoGrid';
import { SourceButtons } from './SourceButtons';
import { usePhotoSources } from './usePhotoSources';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { CameraModal } from '../camera/CameraModal';
import { CardTitle } from '../CardTitle';
import { useEditorStore } from '../EditorContext';

export function PhotosCard(): ReactNode {
  const photoCount = useEditorStore(
    ({ session }) => session.photos.length + session.pendingPhotos.length,
  );
  const failureMessage = useEditorStore((state) => describePhotoFailures(state.photoFailures));
  const addPhotos = useEditorStore((state) => state.addPhotos);
  const { overlay, permissions, chooseSource, openSource, closeOverlay } = usePhotoSources();
  const sourceButtons = <SourceButtons permissions={permissions} onSelect={openSource} />;

  return (
    <Card>
      <View style={styles.header}>
        <CardTitle>Photographs</CardTitle>
        {photoCount > 0 && (
          <Text variant="small" color="textSecondary">
            {photoCount} of {MAX_PHOTO_COUNT}
          </Text>
        )}
      </View>
      {photoCount > 0 ? (
        <PhotoGrid onAddPhoto={chooseSource} />
      ) : (
        <AddPhotoButton isWide onPress={chooseSource} />
      )}
      <ImportProgress />
      {photoCount > 1 && (
        <Text variant="small" color="textSecondary">
          Hold and drag to reorder. The first is the cover.
        </Text>
      )}
      {failureMessage !== null && <Notice tone="error" message={failureMessage} />}
      {photoCount < MAX_PHOTO_COUNT && (
        <PermissionNotice permissions={permissions}>{sourceButtons}</PermissionNotice>
      )}

      <Sheet title={ACTION_LABELS.addPhoto} isOpen={overlay === 'sources'} onClose={closeOverlay}>
        {sourceButtons}
      </Sheet>
      <CameraModal
        isOpen={overlay === 'camera'}
        onAccept={(image) => addPhotos([image])}
        onClose={closeOverlay}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
