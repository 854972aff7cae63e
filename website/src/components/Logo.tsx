import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { BrandMark } from './BrandMark';
import styles from './Logo.module.css';

export function Logo(): ReactElement {
  return (
    <Link to="/" className={styles.logo}>
      <BrandMark size={36} className={styles.mark} />
      Silkfold
    </Link>
  );
}
