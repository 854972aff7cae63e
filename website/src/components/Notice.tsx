import { clsx } from 'clsx';
import {
  alertCircleOutline,
  checkmarkCircleOutline,
  informationCircleOutline,
  warningOutline,
} from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import styles from './Notice.module.css';

const ICON_BY_TONE = {
  info: informationCircleOutline,
  success: checkmarkCircleOutline,
  warning: warningOutline,
  error: alertCircleOutline,
};

interface NoticeProps {
  tone?: keyof typeof ICON_BY_TONE;
  icon?: string;
  title?: string;
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Notice({
  tone = 'info',
  icon = ICON_BY_TONE[tone],
  title,
  action,
  className,
  children,
}: NoticeProps): ReactElement {
  return (
    <div
      role={tone === 'error' ? 'alert' : 'status'}
      className={clsx(styles.notice, styles[tone], className)}
    >
      <div className={styles.content}>
        <Icon icon={icon} className={styles.icon} />
        <div className={styles.text}>
          {title && <strong className={styles.title}>{title}</strong>}
          {children}
        </div>
      </div>
      {action}
    </div>
  );
}
