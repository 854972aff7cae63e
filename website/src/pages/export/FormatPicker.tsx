import { EXPORT_FORMATS } from '@silkfold/core/export/exportFormats';
import { documentTextOutline, gridOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import styles from './FormatPicker.module.css';
import type { WebsiteExportFormat } from './useExportTask';
import { Icon } from '../../components/Icon';

const OPTIONS = [
  { format: 'pdf', icon: documentTextOutline },
  { format: 'csv', icon: gridOutline },
] as const;

interface FormatPickerProps {
  value: WebsiteExportFormat;
  onChange: (format: WebsiteExportFormat) => void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactElement {
  return (
    <div role="radiogroup" aria-label="Format" className={styles.options}>
      {OPTIONS.map(({ format, icon }) => (
        <label key={format} className={styles.option}>
          <span className={styles.iconCircle}>
            <Icon icon={icon} />
          </span>
          <span className={styles.text}>
            <strong>{EXPORT_FORMATS[format].title}</strong>
            {EXPORT_FORMATS[format].description}
          </span>
          <input
            type="radio"
            name="format"
            checked={format === value}
            onChange={() => onChange(format)}
          />
        </label>
      ))}
    </div>
  );
}
