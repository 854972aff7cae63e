import { getRemainingPhotoCount } from '@silkfold/core/editor/editorSession';
import { DURATIONS_MS } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';

import { AddPhotoButton } from './AddPhotoButton';
import { PhotoActionsSheet } from './PhotoActionsSheet';
import { PendingPhotoTile, PhotoTile } from './PhotoTile';
import { useServices } from '../../../context/AppContext';
import { useScaledWindowSize } from '../../../hooks/useScaledWindowSize';
import { MAX_CONTENT_WIDTH } from '../../../theme/layout';
import { useEditorStore } from '../EditorContext';

const ADD_BUTTON_KEY = 'add';
const GRID_GAP = 10;
const MIN_FOUR_COLUMN_WIDTH = 375;

function getColumnCount(windowWidth: number): number {
  if (windowWidth >= MAX_CONTENT_WIDTH) return 5;
  return windowWidth >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
}

export function PhotoGrid({ onAddPhoto }: { onAddPhoto: () => void }): ReactNode {
  const { playHaptic } = useServices();
  const { width } = useScaledWindowSize();
  const photos = useEditorStore((state) => state.session.photos);
  const pendingPhotos = useEditorStore((state) => state.session.pendingPhotos);
  const canAddPhoto = useEditorStore((state) => getRemainingPhotoCount(state.session) > 0);
  const movePhoto = useEditorStore((state) => state.movePhoto);
  // photoId is kept when isOpen becomes false, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ isOpen: false, photoId: '' });
  const photoIds = [...photos, ...pendingPhotos].map((photo) => photo.id);

  function renderCell({ item: key, index }: SortableGridRenderItemInfo<string>): ReactNode {
    const photo = photos.find(({ id }) => id === key);
    if (photo) {
      return (
        <PhotoTile
          photo={photo}
          index={index}
          onPress={() => setSheet({ isOpen: true, photoId: key })}
        />
      );
    }
    return (
      <Sortable.Handle mode="fixed-order">
        {key === ADD_BUTTON_KEY ? <AddPhotoButton onPress={onAddPhoto} /> : <PendingPhotoTile />}
      </Sortable.Handle>
    );
  }

  return (
    <>
      <Sortable.Grid
        customHandle
        data={canAddPhoto ? [...photoIds, ADD_BUTTON_KEY] : photoIds}
        renderItem={renderCell}
        columns={getColumnCount(width)}
        rowGap={GRID_GAP}
        columnGap={GRID_GAP}
        activationAnimationDuration={DURATIONS_MS.short}
        dropAnimationDuration={DURATIONS_MS.medium}
        onDragStart={() => playHaptic('impact')}
        onOrderChange={() => playHaptic('selection')}
        onDragEnd={({ key, toIndex }) => movePhoto(key, toIndex)}
      />
      <PhotoActionsSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </>
  );
}
