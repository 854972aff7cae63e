import {
  formatVolumePages,
  formatVolumeTitle,
  getVolume,
  VOLUME_HINT,
  type Volume,
} from '@silkfold/core/export/pdf/volumes';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import type { ReactElement } from 'react';

import { SelectField } from '../../components/Field';

interface VolumeFieldProps {
  entries: readonly ScarfEntry[];
  volume: Volume;
  onChange: (volumeIndex: number) => void;
}

export function VolumeField({ entries, volume, onChange }: VolumeFieldProps): ReactElement {
  const volumes = Array.from({ length: volume.volumeCount }, (_, index) =>
    getVolume(entries, index),
  );
  return (
    <SelectField
      label="Volume"
      hint={VOLUME_HINT}
      value={volume.index}
      onChange={(event) => onChange(Number(event.target.value))}
    >
      {volumes.map((option) => (
        <option key={option.index} value={option.index}>
          {`${formatVolumeTitle(option)} · ${formatVolumePages(option)}`}
        </option>
      ))}
    </SelectField>
  );
}
