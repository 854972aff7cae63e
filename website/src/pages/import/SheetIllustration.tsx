import { EXAMPLE_SHEET_ROWS } from '@silkfold/core/import/exampleSheet';
import type { ReactElement } from 'react';

import styles from './SheetIllustration.module.css';
import peonyUrl from '../../assets/coeur-de-pivoine.webp';

/** A scarf lying on the corner of a spreadsheet. */
export function SheetIllustration(): ReactElement {
  return (
    <div aria-hidden className={styles.illustration}>
      <div className={styles.sheet}>
        {EXAMPLE_SHEET_ROWS.flat().map((cell, index) => (
          <span key={index}>{cell}</span>
        ))}
      </div>
      <img src={peonyUrl} alt="" className={styles.scarf} />
    </div>
  );
}
