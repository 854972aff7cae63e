import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { useSyncExternalStore, type ReactElement } from 'react';

import { EntryName } from './EntryName';
import styles from './Gallery.module.css';
import type { Selection } from './useSelection';
import { ScarfImage } from '../../components/ScarfImage';
import { StatusBadge } from '../../components/StatusBadge';
import { VirtualGrid } from '../../components/VirtualGrid';

const MIN_COLUMN_COUNT = 2;

// The window widths at which the gallery gains a column.
const COLUMN_BREAKPOINTS_PX = [620, 1200, 1640, 2100];

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

function getColumnCount(): number {
  return (
    MIN_COLUMN_COUNT + COLUMN_BREAKPOINTS_PX.filter((width) => window.innerWidth >= width).length
  );
}

interface GalleryProps {
  entries: readonly ScarfEntry[];
  selection: Selection;
}

export function Gallery({ entries, selection }: GalleryProps): ReactElement {
  const columnCount = useSyncExternalStore(subscribeToResize, getColumnCount);
  return (
    <VirtualGrid
      items={entries}
      columnCount={columnCount}
      role="list"
      label="Scarves"
      className={styles.gallery}
      renderItem={(entry, index) => (
        <div
          key={entry.id}
          role="listitem"
          aria-posinset={index + 1}
          aria-setsize={entries.length}
          className={styles.card}
        >
          <ScarfImage scarfId={entry.id} photo={getCoverPhoto(entry)} className={styles.image} />
          <EntryName scarf={entry.scarf} index={index} selection={selection} />
          <div className={styles.caption}>
            <span className="truncate">{entry.scarf.designer}</span>
            <StatusBadge status={entry.scarf.status} />
          </div>
        </div>
      )}
    />
  );
}
