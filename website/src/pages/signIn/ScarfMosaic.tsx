import type { ReactElement } from 'react';

import styles from './ScarfMosaic.module.css';

const IMAGE_URLS = Object.values(
  import.meta.glob<string>('../../assets/*.webp', { eager: true, import: 'default' }),
);

// Indexes into IMAGE_URLS for a 4 × 4 grid, arranged so that no design is next to itself.
const TILE_IMAGE_INDEXES = [7, 5, 4, 2, 8, 1, 0, 6, 2, 7, 3, 5, 4, 6, 8, 1];

export function ScarfMosaic(): ReactElement {
  return (
    <div className={styles.mosaic}>
      <div className={styles.grid}>
        {TILE_IMAGE_INDEXES.map((imageIndex, tileIndex) => (
          <img key={tileIndex} src={IMAGE_URLS[imageIndex]} alt="" />
        ))}
      </div>
    </div>
  );
}
