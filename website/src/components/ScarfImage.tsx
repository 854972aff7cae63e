import type { PhotoVariant } from '@silkfold/core/backend/mediaKeys';
import type { PhotoImage } from '@silkfold/core/scarf/schema';
import { clsx } from 'clsx';
import { cloudDownloadOutline } from 'ionicons/icons';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { BrandMark } from './BrandMark';
import { Icon } from './Icon';
import styles from './ScarfImage.module.css';
import { usePhotoUrl } from '../hooks/usePhotoUrl';

interface ScarfImageProps {
  scarfId: string;
  /** Null shows the mark. */
  photo: PhotoImage | null;
  /** `thumbnail` crops to a square. `full` shows the whole photo, over its thumbnail. */
  variant?: PhotoVariant;
  /** Omit it when the text beside the image names the scarf. */
  alt?: string;
  className?: string;
}

/** Fills the width of its container. `className` may read `--aspect-ratio` to limit the height. */
export function ScarfImage({
  scarfId,
  photo,
  variant = 'thumbnail',
  alt,
  className,
}: ScarfImageProps): ReactElement {
  const aspectRatio = photo && variant === 'full' ? photo.width / photo.height : 1;
  return (
    <span
      role={alt ? 'img' : undefined}
      aria-label={alt}
      aria-hidden={alt ? undefined : true}
      className={clsx(styles.frame, className)}
      style={{ '--aspect-ratio': aspectRatio } as CSSProperties}
    >
      {photo === null && <BrandMark size="36%" className={styles.mark} />}
      {photo && <ImageLayer key={photo.id} scarfId={scarfId} photo={photo} variant="thumbnail" />}
      {photo && variant === 'full' && (
        <ImageLayer key={`${photo.id}-full`} scarfId={scarfId} photo={photo} variant="full" />
      )}
    </span>
  );
}

interface ImageLayerProps {
  scarfId: string;
  photo: PhotoImage;
  variant: PhotoVariant;
}

function ImageLayer({ scarfId, photo, variant }: ImageLayerProps): ReactElement | null {
  const { url, isUnavailable } = usePhotoUrl(scarfId, photo, variant);
  const [wasLoadedAtMount] = useState(url !== null);

  if (url !== null) {
    const className = clsx(styles.image, !wasLoadedAtMount && styles.fadeIn);
    return <img src={url} alt="" draggable={false} className={className} />;
  }
  if (variant === 'full') return null;
  if (!isUnavailable) {
    return (
      <span data-photo-loading className={styles.loading}>
        <BrandMark size="36%" className={styles.mark} />
      </span>
    );
  }
  return (
    <span className={styles.unavailable}>
      <Icon icon={cloudDownloadOutline} size={24} />
      <span className={styles.unavailableText}>Photo on its way</span>
    </span>
  );
}
