import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';

import styles from './Checkbox.module.css';

/** `children` is the visible label. Without it, pass `aria-label`. */
export function Checkbox({
  className,
  children,
  ...inputProps
}: ComponentProps<'input'>): ReactElement {
  return (
    <label className={clsx(styles.label, className)}>
      <input type="checkbox" className={styles.input} {...inputProps} />
      {children}
    </label>
  );
}
