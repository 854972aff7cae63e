import type { ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import type { FlashMode } from '../../../services/editor/editorServices';

const APPEARANCE_BY_MODE = {
  off: { icon: 'flash-off-outline', nextMode: 'auto' },
  auto: { icon: 'flash-outline', nextMode: 'on' },
  on: { icon: 'flash', nextMode: 'off' },
} as const;

export function FlashButton({
  mode,
  onChange,
}: {
  mode: FlashMode;
  onChange: (mode: FlashMode) => void;
}): ReactNode {
  const { icon, nextMode } = APPEARANCE_BY_MODE[mode];
  return (
    <Chip
      icon={icon}
      label={`Flash ${mode}`}
      isSelected={mode === 'on'}
      onPress={() => onChange(nextMode)}
    />
  );
}
