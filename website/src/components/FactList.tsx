import { NOT_RECORDED_LABEL, type DisplayField } from '@silkfold/core/scarf/labels';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import styles from './FactList.module.css';

/** Labelled values in two columns, below a rule. */
export function FactList({ fields }: { fields: readonly DisplayField[] }): ReactElement {
  return (
    <dl className={styles.list}>
      {fields.map(({ label, value }) => (
        <div key={label}>
          <dt className="overline">{label}</dt>
          <dd className={clsx(styles.value, value === null && styles.missing)}>
            {value ?? NOT_RECORDED_LABEL}
          </dd>
        </div>
      ))}
    </dl>
  );
}
