import { useNavigation } from '@react-navigation/native';
import { RECENTLY_DELETED_TITLE } from '@silkfold/core/content/collection';
import { formatNumber } from '@silkfold/core/content/counts';
import { APPEARANCE_OPTIONS, SETTING_LABELS } from '@silkfold/core/content/settings';
import { getCurrencySymbol } from '@silkfold/core/scarf/money';
import type { Settings } from '@silkfold/core/store/settingsStore';
import { useState, type ReactNode } from 'react';

import { PremiumCard } from './PremiumCard';
import { Card } from '../../components/Card';
import { CurrencySheet } from '../../components/CurrencySheet';
import { Field } from '../../components/Field';
import { TabHeader } from '../../components/Header';
import { MenuCard } from '../../components/MenuCard';
import { Screen, ScreenContent } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../context/AppContext';
import { useOpenExport } from '../../hooks/useOpenExport';
import {
  useCollectionStore,
  useEntitlementStore,
  useSettingsStore,
  useToastStore,
} from '../../hooks/useStores';

const VIEW_OPTIONS = [
  { value: 'gallery', label: 'Gallery' },
  { value: 'list', label: 'List' },
] as const;

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { locale } = useServices().region;
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const isPremium = useEntitlementStore((state) => state.isPremium);
  const deletedCount = useCollectionStore((state) => state.deletedEntries.length);
  const showToast = useToastStore((state) => state.showToast);
  const openExport = useOpenExport();
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);

  function saveSettings(changes: Partial<Settings>): void {
    updateSettings(changes).catch(() =>
      showToast({ message: 'That setting couldn’t be saved. Free some space and try again.' }),
    );
  }

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenContent>
        <PremiumCard />
        <Card>
          <Field label={SETTING_LABELS.defaultView}>
            <SegmentedControl
              label={SETTING_LABELS.defaultView}
              options={VIEW_OPTIONS}
              value={settings.defaultView}
              onChange={(defaultView) => saveSettings({ defaultView })}
            />
          </Field>
          <Field label={SETTING_LABELS.appearance}>
            <SegmentedControl
              label={SETTING_LABELS.appearance}
              options={APPEARANCE_OPTIONS}
              value={settings.appearance}
              onChange={(appearance) => saveSettings({ appearance })}
            />
          </Field>
        </Card>
        <MenuCard
          items={[
            {
              icon: 'cash-outline',
              label: SETTING_LABELS.defaultCurrency,
              value: formatCurrency(settings.defaultCurrency, locale),
              onPress: () => setIsCurrencySheetOpen(true),
            },
            { icon: 'share-outline', label: 'Export', isLocked: !isPremium, onPress: openExport },
            {
              icon: 'download-outline',
              label: 'Import',
              onPress: () => navigation.navigate('Import'),
            },
            {
              icon: 'trash-outline',
              label: RECENTLY_DELETED_TITLE,
              value: deletedCount > 0 ? formatNumber(deletedCount) : undefined,
              onPress: () => navigation.navigate('RecentlyDeleted'),
            },
          ]}
        />
        <MenuCard
          items={[
            {
              icon: 'shield-checkmark-outline',
              label: 'About and privacy',
              onPress: () => navigation.navigate('About'),
            },
          ]}
        />
      </ScreenContent>
      <CurrencySheet
        isOpen={isCurrencySheetOpen}
        selectedCode={settings.defaultCurrency}
        onSelect={(defaultCurrency) => saveSettings({ defaultCurrency })}
        onClose={() => setIsCurrencySheetOpen(false)}
      />
    </Screen>
  );
}

function formatCurrency(code: string, locale: string): string {
  const symbol = getCurrencySymbol(code, locale);
  return symbol === code ? code : `${code} ${symbol}`;
}
