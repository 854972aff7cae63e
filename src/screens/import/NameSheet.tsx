import type { ImportRow } from '@silkfold/core/import/convertRow';
import { formatNameRowTitle, NAME_ROW_TEXT } from '@silkfold/core/import/nameRowText';
import { describeCells } from '@silkfold/core/import/previewText';
import { FORM_LABELS } from '@silkfold/core/scarf/formText';
import { getDesignNameError, toSingleLine } from '@silkfold/core/scarf/formValidation';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';

interface NameSheetProps {
  /** Null closes the sheet. */
  row: ImportRow | null;
  onSave: (rowNumber: number, designName: string) => void;
  onClose: () => void;
}

export function NameSheet({ row, onSave, onClose }: NameSheetProps): ReactNode {
  // `form` is kept when `row` becomes null, so that a dismissed sheet reopens with what was typed.
  const [form, setForm] = useState({ row, text: '', isSubmitted: false });
  if (row !== null && row !== form.row)
    setForm({ row, text: row.fields.designName, isSubmitted: false });
  const designName = toSingleLine(form.text);
  const error = getDesignNameError(designName);

  function saveName(): void {
    setForm({ ...form, isSubmitted: true });
    if (error !== null || row === null) return;
    onSave(row.rowNumber, designName);
    onClose();
  }

  const footer = (
    <>
      <Button label={NAME_ROW_TEXT.saveLabel} onPress={saveName} />
      <Button label={NAME_ROW_TEXT.skipLabel} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={form.row ? formatNameRowTitle(form.row) : ''}
      isOpen={row !== null}
      footer={footer}
      onClose={onClose}
    >
      <Text color="textSecondary" numberOfLines={4}>
        {form.row && describeCells(form.row)}
      </Text>
      <TextField
        label={FORM_LABELS.designName}
        isInSheet
        autoCapitalize="words"
        enterKeyHint="done"
        // The sheet's portal renders one pass late, which would move the cursor of a controlled input.
        defaultValue={form.text}
        error={form.isSubmitted ? error : null}
        onChangeText={(text) => setForm({ ...form, text })}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
