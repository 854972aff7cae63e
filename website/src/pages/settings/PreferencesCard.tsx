import { APPEARANCE_OPTIONS, SETTING_LABELS } from '@silkfold/core/content/settings';
import type { Settings } from '@silkfold/core/store/settingsStore';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { CurrencyOptions } from '../../components/CurrencyOptions';
import { SelectField } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showSaveErrorToast } from '../../components/toastStore';
import { useSettingsStore } from '../../hooks/useStores';

const VIEW_OPTIONS = [
  { value: 'gallery', label: 'Gallery' },
  { value: 'list', label: 'Table' },
] as const;

export function PreferencesCard(): ReactElement {
  const { settings, updateSettings } = useSettingsStore((state) => state);

  function saveSettings(changes: Partial<Settings>): void {
    updateSettings(changes).catch(showSaveErrorToast);
  }

  return (
    <Card title="In this browser">
      <SegmentedControl
        label={SETTING_LABELS.appearance}
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => saveSettings({ appearance })}
      />
      <SegmentedControl
        label={SETTING_LABELS.defaultView}
        options={VIEW_OPTIONS}
        value={settings.defaultView}
        onChange={(defaultView) => saveSettings({ defaultView })}
      />
      <SelectField
        label={SETTING_LABELS.defaultCurrency}
        value={settings.defaultCurrency}
        onChange={(event) => saveSettings({ defaultCurrency: event.target.value })}
      >
        <CurrencyOptions />
      </SelectField>
    </Card>
  );
}
