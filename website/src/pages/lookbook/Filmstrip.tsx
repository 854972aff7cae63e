import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import type { CSSProperties, ReactElement } from 'react';

import styles from './Filmstrip.module.css';
import { ScarfImage } from '../../components/ScarfImage';

const MAX_OFFSET = 6;

interface FilmstripProps {
  entries: readonly ScarfEntry[];
  index: number;
  onStep: (offset: number) => void;
}

/** The thumbnails around `index`, which stays in the centre. The arrow keys replace Tab here. */
export function Filmstrip({ entries, index, onStep }: FilmstripProps): ReactElement {
  const firstIndex = Math.max(0, index - MAX_OFFSET);
  return (
    <nav aria-label="Nearby scarves" className={styles.filmstrip}>
      {entries.slice(firstIndex, index + MAX_OFFSET + 1).map((entry, sliceIndex) => {
        const offset = firstIndex + sliceIndex - index;
        return (
          <button
            key={entry.id}
            type="button"
            tabIndex={-1}
            aria-label={entry.scarf.designName}
            aria-current={offset === 0}
            style={{ '--offset': offset } as CSSProperties}
            onClick={() => onStep(offset)}
          >
            <ScarfImage scarfId={entry.id} photo={getCoverPhoto(entry)} />
          </button>
        );
      })}
    </nav>
  );
}
