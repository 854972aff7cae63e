import { EMPTY_EXPORT_TEXT, LOCKED_EXPORT_TEXT } from '@silkfold/core/export/exportFormats';
import { documentTextOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { ExportForm } from './ExportForm';
import { NoScarvesState } from '../../components/NoScarvesState';
import { Page } from '../../components/Page';
import { PremiumGate } from '../../components/PremiumGate';
import { useQueryStore } from '../../hooks/useStores';

export function ExportPage(): ReactElement {
  const entries = useQueryStore((state) => state.sortedEntries);
  return (
    <Page
      title="Export"
      description="Your whole collection, for your insurer or for safe keeping."
      width="medium"
    >
      <PremiumGate {...LOCKED_EXPORT_TEXT}>
        {entries.length > 0 ? (
          <ExportForm entries={entries} />
        ) : (
          <NoScarvesState icon={documentTextOutline} {...EMPTY_EXPORT_TEXT} />
        )}
      </PremiumGate>
    </Page>
  );
}
