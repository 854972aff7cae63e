import {
  describePhotoFailures,
  formatImportProgress,
  formatPhotoLabel,
} from '@silkfold/core/editor/editorText';
import { MAX_PHOTO_COUNT } from '@silkfold/core/scarf/photos';
import { imagesOutline } from 'ionicons/icons';
import { useRef, useState, type ChangeEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';

import styles from './PhotoPanel.module.css';
import { ThumbnailStrip } from './ThumbnailStrip';
import type { EditorProps } from './useEditorForm';
import { useFileTransfer } from './useFileTransfer';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { ScarfImage } from '../../components/ScarfImage';

export function PhotoPanel({ editor }: EditorProps): ReactElement {
  const { session, importCount, photoFailures, addPhotos } = useStore(editor);
  const { scarfId, photos, pendingPhotos } = session;
  const fileInputRef = useRef<HTMLInputElement>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isDraggingFiles = useFileTransfer(addFiles);

  const selectedIndex = Math.max(
    0,
    photos.findIndex(({ id }) => id === selectedId),
  );
  const photoCount = photos.length + pendingPhotos.length;
  const completedCount = importCount - pendingPhotos.length;
  const progressText =
    pendingPhotos.length > 0 && formatImportProgress(completedCount, importCount);
  const hint =
    photoCount > 1 ? 'Drag to reorder. The first is the cover.' : 'Drop or paste to add more.';
  const failureMessage = describePhotoFailures(photoFailures);
  const openFilePicker = (): void => fileInputRef.current?.click();

  function addFiles(files: readonly File[]): void {
    void addPhotos(files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name })));
  }

  function handleFileInput({ currentTarget }: ChangeEvent<HTMLInputElement>): void {
    addFiles([...(currentTarget.files ?? [])]);
    // Otherwise choosing the same file again would fire no change event.
    currentTarget.value = '';
  }

  return (
    <>
      <section aria-label="Photographs" className={styles.panel}>
        {failureMessage && <Notice tone="error">{failureMessage}</Notice>}
        {photoCount === 0 ? (
          <DropZone onChoose={openFilePicker} />
        ) : (
          <div className={styles.viewer}>
            <ThumbnailStrip
              editor={editor}
              selectedIndex={selectedIndex}
              onSelect={setSelectedId}
              onAdd={openFilePicker}
            />
            <div className={styles.stage}>
              <ScarfImage
                scarfId={scarfId}
                photo={photos[selectedIndex] ?? null}
                variant="full"
                alt={formatPhotoLabel(selectedIndex)}
                className={styles.photo}
              />
              {progressText && (
                <ProgressBar label={progressText} value={completedCount} max={importCount} />
              )}
              <p role="status" className={styles.hint}>
                {progressText || `${photoCount} of ${MAX_PHOTO_COUNT} photographs\n${hint}`}
              </p>
            </div>
          </div>
        )}
        <input
          ref={fileInputRef}
          type="file"
          accept="image/*"
          multiple
          hidden
          onChange={handleFileInput}
        />
      </section>
      {isDraggingFiles && (
        <div className={styles.dropOverlay}>
          <Icon icon={imagesOutline} size={48} />
          Drop to add to this scarf
        </div>
      )}
    </>
  );
}

function DropZone({ onChoose }: { onChoose: () => void }): ReactElement {
  return (
    <div className={styles.dropZone}>
      <BrandMark size={96} className={styles.mark} />
      <h2>Drop photographs here</h2>
      <p className={styles.hint}>
        Or paste them. Up to {MAX_PHOTO_COUNT}, and the first is the cover.
      </p>
      <Button variant="secondary" icon={imagesOutline} onClick={onChoose}>
        Add photos
      </Button>
    </div>
  );
}
