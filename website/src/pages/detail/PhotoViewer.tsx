import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { formatPosition } from '@silkfold/core/content/counts';
import { getLivePhotos } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { imagesOutline } from 'ionicons/icons';
import { useState, type CSSProperties, type ReactElement } from 'react';

import styles from './PhotoViewer.module.css';
import { ZoomDialog } from './ZoomDialog';
import { ButtonLink } from '../../components/Button';
import { ScarfImage } from '../../components/ScarfImage';
import { useQueryPath } from '../../hooks/useQueryPath';

export function PhotoViewer({ entry }: { entry: ScarfEntry }): ReactElement {
  const appendQuery = useQueryPath();
  const photos = getLivePhotos(entry);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isZoomOpen, setIsZoomOpen] = useState(false);
  // A sync can remove the selected photo.
  const photoIndex = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[photoIndex];

  if (!photo) {
    return (
      <div className={styles.viewer}>
        <div className={styles.stage}>
          <ScarfImage scarfId={entry.id} photo={null} />
          <ButtonLink
            to={appendQuery(`/scarves/${entry.id}/edit`)}
            variant="text"
            icon={imagesOutline}
            className={styles.addPhotoLink}
          >
            {ACTION_LABELS.addPhoto}
          </ButtonLink>
        </div>
      </div>
    );
  }
  return (
    <div className={styles.viewer}>
      {photos.length > 1 && (
        <div role="group" aria-label="Photographs" className={styles.thumbnails}>
          {photos.map((thumbnail, index) => (
            <button
              key={thumbnail.id}
              type="button"
              aria-label={`Photograph ${formatPosition(index, photos.length)}`}
              aria-pressed={index === photoIndex}
              onClick={() => setSelectedIndex(index)}
            >
              <ScarfImage scarfId={entry.id} photo={thumbnail} />
            </button>
          ))}
        </div>
      )}
      <button
        type="button"
        aria-label={ACTION_LABELS.enlargePhoto}
        aria-haspopup="dialog"
        className={styles.stage}
        style={{ '--aspect-ratio': photo.width / photo.height } as CSSProperties}
        onClick={() => setIsZoomOpen(true)}
      >
        <ScarfImage scarfId={entry.id} photo={photo} variant="full" />
      </button>
      {isZoomOpen && (
        <ZoomDialog
          entry={entry}
          photoIndex={photoIndex}
          onChangePhotoIndex={setSelectedIndex}
          onClose={() => setIsZoomOpen(false)}
        />
      )}
    </div>
  );
}
