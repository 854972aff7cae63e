import { formatPosition } from '@silkfold/core/content/counts';
import { getLivePhotos } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { add, close, remove } from 'ionicons/icons';
import type { CSSProperties, KeyboardEvent, ReactElement } from 'react';

import { MAX_SCALE, useZoom } from './useZoom';
import styles from './ZoomDialog.module.css';
import { IconButton } from '../../components/Button';
import { Modal } from '../../components/Modal';
import { ScarfImage } from '../../components/ScarfImage';
import { StepButton } from '../../components/StepButton';

interface ZoomDialogProps {
  entry: ScarfEntry;
  photoIndex: number;
  onChangePhotoIndex: (photoIndex: number) => void;
  onClose: () => void;
}

export function ZoomDialog({
  entry,
  photoIndex,
  onChangePhotoIndex,
  onClose,
}: ZoomDialogProps): ReactElement {
  const photos = getLivePhotos(entry);
  const { scale, changeScale, viewportProps } = useZoom();
  const position = formatPosition(photoIndex, photos.length);

  function moveBy(offset: number): void {
    if (!photos[photoIndex + offset]) return;
    changeScale(1);
    onChangePhotoIndex(photoIndex + offset);
  }

  function handleKeyDown({ key, ctrlKey, metaKey }: KeyboardEvent): void {
    if (ctrlKey || metaKey) return;
    if (key === '+' || key === '=') changeScale(scale + 1);
    if (key === '-') changeScale(scale - 1);
    // While zoomed in, the arrow keys scroll the viewport instead.
    if (key === 'ArrowLeft' && scale === 1) moveBy(-1);
    if (key === 'ArrowRight' && scale === 1) moveBy(1);
  }

  const stepProps = { noun: 'photograph', index: photoIndex, count: photos.length, onStep: moveBy };
  return (
    <Modal
      aria-label={entry.scarf.designName}
      data-theme="dark"
      className={styles.dialog}
      onKeyDown={handleKeyDown}
      onClose={onClose}
    >
      <div
        {...viewportProps}
        role="group"
        aria-label={`Photograph ${position}`}
        tabIndex={0}
        data-zoomed={scale > 1}
        className={styles.viewport}
        style={{ '--scale': scale } as CSSProperties}
      >
        <ScarfImage
          scarfId={entry.id}
          photo={photos[photoIndex] ?? null}
          variant="full"
          alt={entry.scarf.designName}
          className={styles.image}
        />
      </div>
      <div className={styles.controls}>
        {photos.length > 1 && (
          <div className={styles.group}>
            <StepButton offset={-1} {...stepProps} />
            {position}
            <StepButton offset={1} {...stepProps} />
          </div>
        )}
        <div className={styles.group}>
          <IconButton
            icon={remove}
            label="Zoom out"
            aria-disabled={scale === 1}
            onClick={() => changeScale(scale - 1)}
          />
          <span role="status">{scale}×</span>
          <IconButton
            icon={add}
            label="Zoom in"
            aria-disabled={scale === MAX_SCALE}
            onClick={() => changeScale(scale + 1)}
          />
        </div>
      </div>
      <IconButton icon={close} label="Close" className={styles.closeButton} onClick={onClose} />
    </Modal>
  );
}
