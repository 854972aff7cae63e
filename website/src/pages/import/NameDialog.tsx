import type { ImportRow } from '@silkfold/core/import/convertRow';
import { formatNameRowTitle, NAME_ROW_TEXT } from '@silkfold/core/import/nameRowText';
import { describeCells } from '@silkfold/core/import/previewText';
import { FORM_LABELS } from '@silkfold/core/scarf/formText';
import { getDesignNameError, toSingleLine } from '@silkfold/core/scarf/formValidation';
import { useId, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/Field';

interface NameDialogProps {
  row: ImportRow;
  onSave: (rowNumber: number, designName: string) => void;
  onClose: () => void;
}

export function NameDialog({ row, onSave, onClose }: NameDialogProps): ReactElement {
  const formId = useId();
  const { register, handleSubmit, formState } = useForm({
    defaultValues: { designName: row.fields.designName },
  });

  const saveName = handleSubmit(({ designName }) => {
    onSave(row.rowNumber, designName);
    onClose();
  });

  const actions = (
    <>
      <Button variant="secondary" onClick={onClose}>
        {NAME_ROW_TEXT.skipLabel}
      </Button>
      <Button type="submit" form={formId}>
        {NAME_ROW_TEXT.saveLabel}
      </Button>
    </>
  );

  return (
    <Dialog title={formatNameRowTitle(row)} actions={actions} onClose={onClose}>
      <form id={formId} onSubmit={saveName}>
        <TextField
          label={FORM_LABELS.designName}
          hint={describeCells(row)}
          autoComplete="off"
          error={formState.errors.designName?.message}
          {...register('designName', {
            setValueAs: toSingleLine,
            validate: (designName) => getDesignNameError(designName) ?? true,
          })}
        />
      </form>
    </Dialog>
  );
}
