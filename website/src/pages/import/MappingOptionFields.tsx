import type { ImportState, MappingStep } from '@silkfold/core/import/importState';
import { needsCurrencyChoice } from '@silkfold/core/import/mapping';
import { MAPPING_TEXT } from '@silkfold/core/import/mappingText';
import type { ReactElement } from 'react';
import type { StoreApi } from 'zustand';

import styles from './ImportPage.module.css';
import { Checkbox } from '../../components/Checkbox';
import { CurrencyOptions } from '../../components/CurrencyOptions';
import { SelectField } from '../../components/Field';

interface MappingOptionFieldsProps {
  store: StoreApi<ImportState>;
  step: MappingStep;
}

export function MappingOptionFields({ store, step }: MappingOptionFieldsProps): ReactElement {
  const { setOptions, setHasHeaderRow } = store.getState();
  const { mapping, isHeaderUncertain } = step;
  return (
    <>
      {needsCurrencyChoice(mapping) && (
        <SelectField
          label={MAPPING_TEXT.currencyOption}
          hint={MAPPING_TEXT.currencyHint}
          value={mapping.currency}
          onChange={(event) => setOptions({ currency: event.target.value })}
        >
          <CurrencyOptions />
        </SelectField>
      )}
      {isHeaderUncertain && (
        <Checkbox
          checked={mapping.table.headerRow !== null}
          onChange={(event) => setHasHeaderRow(event.target.checked)}
        >
          <OptionLabel label={MAPPING_TEXT.headerOption} hint={MAPPING_TEXT.headerHint} />
        </Checkbox>
      )}
      <Checkbox
        checked={mapping.keepsUnparsedValues}
        onChange={(event) => setOptions({ keepsUnparsedValues: event.target.checked })}
      >
        <OptionLabel
          label={MAPPING_TEXT.unparsedValuesOption}
          hint={MAPPING_TEXT.unparsedValuesHint}
        />
      </Checkbox>
    </>
  );
}

function OptionLabel({ label, hint }: { label: string; hint: string }): ReactElement {
  return (
    <span>
      {label}
      <br />
      <span className={styles.hint}>{hint}</span>
    </span>
  );
}
