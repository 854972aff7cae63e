import type { ImportRow } from '@silkfold/core/import/convertRow';
import { describeCells } from '@silkfold/core/import/previewText';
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
        Skip this row
      </Button>
      <Button type="submit" form={formId}>
        Save name
      </Button>
    </>
  );

  return (
    <Dialog title={`Name row ${row.rowNumber}`} actions={actions} onClose={onClose}>
      <form id={formId} onSubmit={saveName}>
        <TextField
          label="Design name"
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
