import {
  needsCurrencyChoice,
  type Mapping,
  type MappingOptions,
} from '@silkfold/core/import/mapping';
import { MAPPING_TEXT } from '@silkfold/core/import/mappingText';
import { useState, type ReactNode } from 'react';

import { SelectRow, SettingCard, ToggleRow } from './SettingRows';
import { CurrencySheet } from '../../components/CurrencySheet';

interface MappingOptionsCardProps {
  mapping: Mapping;
  onChange: (options: Partial<MappingOptions>) => void;
}

export function MappingOptionsCard({ mapping, onChange }: MappingOptionsCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasCurrencyChoice = needsCurrencyChoice(mapping);
  return (
    <SettingCard>
      {hasCurrencyChoice && (
        <SelectRow
          title={MAPPING_TEXT.currencyOption}
          text={MAPPING_TEXT.currencyHint}
          value={mapping.currency}
          isFirst
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ToggleRow
        title={MAPPING_TEXT.unparsedValuesOption}
        text={MAPPING_TEXT.unparsedValuesHint}
        isFirst={!hasCurrencyChoice}
        isChecked={mapping.keepsUnparsedValues}
        onChange={(keepsUnparsedValues) => onChange({ keepsUnparsedValues })}
      />
      <CurrencySheet
        isOpen={isSheetOpen}
        selectedCode={mapping.currency}
        onSelect={(currency) => onChange({ currency })}
        onClose={() => setIsSheetOpen(false)}
      />
    </SettingCard>
  );
}
