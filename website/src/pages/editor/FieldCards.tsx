import { FORM_LABELS, FORM_OPTIONS } from '@silkfold/core/scarf/formText';
import type { ScarfFormValues } from '@silkfold/core/scarf/formValues';
import { copyOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import styles from './FieldCards.module.css';
import { FormTextField, useFieldProps } from './FormTextField';
import { SuggestingTextField } from './SuggestingTextField';
import type { EditorProps } from './useEditorForm';
import { Card } from '../../components/Card';
import { CurrencyOptions } from '../../components/CurrencyOptions';
import { SelectField, TextAreaField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';

export function NameCard({ editor }: EditorProps): ReactElement {
  const sameNameNotice = useStore(editor, (state) => state.sameNameNotice);
  const { value, onChange } = useController<ScarfFormValues, 'status'>({ name: 'status' }).field;
  return (
    <Card>
      <FormTextField name="designName" required className={styles.name} />
      {sameNameNotice && <Notice icon={copyOutline}>{sameNameNotice}</Notice>}
      <SuggestingTextField name="designer" />
      <SegmentedControl
        label={FORM_LABELS.status}
        options={FORM_OPTIONS.status}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

export function DesignCard(): ReactElement {
  const size = useWatch<ScarfFormValues, 'size'>({ name: 'size' });
  return (
    <Card title="Details">
      <ChoiceField name="size" />
      {size === 'other' && <FormTextField name="sizeOther" />}
      <ChoiceField name="material" />
      <div className={styles.seasonRow}>
        <ChoiceField name="season" />
        <FormTextField name="year" inputMode="numeric" className={styles.year} />
      </div>
    </Card>
  );
}

export function AcquisitionCard(): ReactElement {
  return (
    <Card title="Acquisition">
      <div className={styles.grid}>
        <DateField />
        <SuggestingTextField name="source" />
        <FormTextField name="price" inputMode="decimal" />
        <SelectField {...useFieldProps('currency', { deps: 'price' })}>
          <CurrencyOptions />
        </SelectField>
      </div>
    </Card>
  );
}

export function NotesCard(): ReactElement {
  return (
    <Card title={FORM_LABELS.notes}>
      <TextAreaField {...useFieldProps('notes')} isLabelHidden className={styles.notes} />
    </Card>
  );
}
