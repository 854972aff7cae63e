import type { ReactElement } from 'react';

import styles from './FeatureList.module.css';
import { Icon } from './Icon';

interface Feature {
  icon: string;
  title: string;
  text: string;
}

export function FeatureList({ features }: { features: readonly Feature[] }): ReactElement {
  return (
    <ul className={styles.list}>
      {features.map(({ icon, title, text }) => (
        <li key={title} className={styles.feature}>
          <span className={styles.iconCircle}>
            <Icon icon={icon} />
          </span>
          <div>
            <p className={styles.title}>{title}</p>
            <p className={styles.text}>{text}</p>
          </div>
        </li>
      ))}
    </ul>
  );
}
