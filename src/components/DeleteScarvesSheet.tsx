import { getDeleteConfirmationText } from '@silkfold/core/content/collection';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import type { ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DeleteScarvesSheetProps {
  entries: readonly ScarfEntry[];
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteScarvesSheet({ entries, ...sheetProps }: DeleteScarvesSheetProps): ReactNode {
  return (
    <ConfirmSheet
      {...getDeleteConfirmationText(entries)}
      {...sheetProps}
      confirmLabel="Delete"
      isDestructive
    />
  );
}
