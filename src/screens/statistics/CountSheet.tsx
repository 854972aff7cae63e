import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet, SHEET_PADDING } from '../../components/Sheet';

interface CountSheetProps<Row> {
  title: string;
  isOpen: boolean;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
  onClose: () => void;
}

/** Lists every row of a card that has too many to show in place. */
export function CountSheet<Row>({
  rows,
  renderRow,
  ...sheetProps
}: CountSheetProps<Row>): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      footer={<Button label="Done" variant="secondary" onPress={sheetProps.onClose} />}
    >
      <BottomSheetFlatList<Row>
        data={rows}
        initialNumToRender={20}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => renderRow(item)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SHEET_PADDING } });
