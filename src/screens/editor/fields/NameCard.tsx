import { FORM_LABELS, FORM_OPTIONS } from '@silkfold/core/scarf/formText';
import type { ScarfFormValues } from '@silkfold/core/scarf/formValues';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormTextField } from './FormTextField';
import { SuggestingTextField } from './SuggestingTextField';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useEditorStore } from '../EditorContext';

export function NameCard(): ReactNode {
  const { field: status } = useController<ScarfFormValues, 'status'>({ name: 'status' });
  const sameNameNotice = useEditorStore((state) => state.sameNameNotice);
  return (
    <Card>
      <FormTextField name="designName" nextName="designer" autoCapitalize="words" />
      {sameNameNotice !== null && <Notice icon="copy-outline" message={sameNameNotice} />}
      <SuggestingTextField name="designer" />
      <Field label={FORM_LABELS.status}>
        <SegmentedControl
          label={FORM_LABELS.status}
          options={FORM_OPTIONS.status}
          value={status.value}
          onChange={status.onChange}
        />
      </Field>
    </Card>
  );
}
