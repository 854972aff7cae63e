import { clsx } from 'clsx';
import { useMemo, type ReactElement } from 'react';

import styles from './Icon.module.css';

interface IconProps {
  /** An export of `ionicons/icons`: a data URI that holds SVG markup. Never user text. */
  icon: string;
  size?: number;
  className?: string;
}

export function Icon({ icon, size = 20, className }: IconProps): ReactElement {
  // A new object would make React replace the SVG element, which cancels a click in progress.
  const markup = useMemo(() => ({ __html: icon.slice(icon.indexOf('<svg')) }), [icon]);
  return (
    <span
      aria-hidden
      className={clsx(styles.icon, className)}
      style={{ width: size, height: size }}
      dangerouslySetInnerHTML={markup}
    />
  );
}
