import { FlashList } from '@shopify/flash-list';
import { formatNumber } from '@silkfold/core/content/counts';
import type { ImportRow } from '@silkfold/core/import/convertRow';
import {
  getInitialGroupName,
  ROW_GROUP_NAMES,
  type RowGroupName,
  type RowGroups,
} from '@silkfold/core/import/groupRows';
import type { ImportState, PreviewStep } from '@silkfold/core/import/importState';
import { getImportLabel, getSkipWarning, ROW_GROUP_TEXT } from '@silkfold/core/import/previewText';
import { SPACING, type ColorName } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoreApi } from 'zustand';

import { ChoiceTiles } from './ChoiceTiles';
import { FreeLimitNotice } from './FreeLimitNotice';
import { ImportFooter } from './ImportFooter';
import { NameSheet } from './NameSheet';
import { PreviewRow } from './PreviewRow';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { layoutStyles } from '../../theme/layout';

const COLOR_BY_GROUP: Record<RowGroupName, ColorName> = {
  ready: 'keep',
  invalid: 'accent',
  duplicate: 'want',
};

interface PreviewViewProps {
  store: StoreApi<ImportState>;
  step: PreviewStep;
}

export function PreviewView({
  store,
  step: { groups, mapping, existingScarfCount },
}: PreviewViewProps): ReactNode {
  const { setRowName, importRows } = store.getState();
  const [groupName, setGroupName] = useState(getInitialGroupName(groups));
  const [namedRow, setNamedRow] = useState<ImportRow | null>(null);
  const rows = groups[groupName];
  const skipWarning = getSkipWarning(groups);

  const listHeader = (
    <View style={[layoutStyles.column, styles.listHeader]}>
      <GroupTiles groups={groups} value={groupName} onChange={setGroupName} />
      <FreeLimitNotice
        existingScarfCount={existingScarfCount}
        newScarfCount={groups.ready.length}
      />
      {rows.length > 0 && (
        <Text variant="small" color="textSecondary" align="center">
          {ROW_GROUP_TEXT[groupName].message}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => String(row.rowNumber)}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <PreviewRow
            row={item}
            isInvalid={groupName === 'invalid'}
            keepsUnparsedValues={mapping.keepsUnparsedValues}
            onName={setNamedRow}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <View style={styles.empty}>
            <IconCircle icon="checkmark-done-outline" size={72} />
            <Text color="textSecondary" align="center">
              {ROW_GROUP_TEXT[groupName].emptyMessage}
            </Text>
          </View>
        }
      />
      <ScreenFooter>
        <ImportFooter store={store}>
          {skipWarning !== null && (
            <Text variant="small" color="textSecondary" align="center">
              {skipWarning}
            </Text>
          )}
          <Button
            label={getImportLabel(groups)}
            disabled={groups.ready.length === 0}
            onPress={importRows}
          />
        </ImportFooter>
      </ScreenFooter>
      <NameSheet row={namedRow} onSave={setRowName} onClose={() => setNamedRow(null)} />
    </>
  );
}

interface GroupTilesProps {
  groups: RowGroups;
  value: RowGroupName;
  onChange: (groupName: RowGroupName) => void;
}

function GroupTiles({ groups, ...selection }: GroupTilesProps): ReactNode {
  const options = ROW_GROUP_NAMES.map((name) => {
    const { label } = ROW_GROUP_TEXT[name];
    const rowCount = groups[name].length;
    const content = (
      <>
        <Text variant="title" color={rowCount > 0 ? COLOR_BY_GROUP[name] : 'textSecondary'}>
          {formatNumber(rowCount)}
        </Text>
        <Text variant="label">{label}</Text>
      </>
    );
    return { value: name, label: `${label}, ${formatNumber(rowCount)}`, content };
  });
  return <ChoiceTiles label="Rows" options={options} {...selection} />;
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  empty: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xxxl },
});
