import type { ImportState, MappingStep } from '@silkfold/core/import/importState';
import { findColumn } from '@silkfold/core/import/mapping';
import { describeTable, getMappingError, MAPPING_TEXT } from '@silkfold/core/import/mappingText';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { StoreApi } from 'zustand';

import { ColumnList } from './ColumnList';
import { DateQuestionCard } from './DateQuestionCard';
import { IconCard } from './IconCard';
import { ImportFooter } from './ImportFooter';
import { MappingOptionsCard } from './MappingOptionsCard';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface MappingViewProps {
  store: StoreApi<ImportState>;
  step: MappingStep;
}

export function MappingView({ store, step }: MappingViewProps): ReactNode {
  const { setColumnTarget, setOptions, setHasHeaderRow, showPreview } = store.getState();
  const { fileName, mapping } = step;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const error = getMappingError(mapping);
  useAnnouncement(MAPPING_TEXT.title);

  function submitMapping(): void {
    setIsSubmitted(true);
    if (error === null) void showPreview();
    // The date question is at the top. The other error is shown only in the footer, which can scroll.
    else if (findColumn(mapping, 'designName')) scrollViewRef.current?.scrollTo({ y: 0 });
  }

  const footer = (
    <ImportFooter store={store}>
      {isSubmitted && error !== null && <FieldError message={error} />}
      <Button label="Preview" onPress={submitMapping} />
    </ImportFooter>
  );

  return (
    <ScreenContent ref={scrollViewRef} footer={footer}>
      <IconCard icon="grid-outline" title={fileName} text={describeTable(mapping.table)} />
      <DateQuestionCard mapping={mapping} onChange={(dateOrder) => setOptions({ dateOrder })} />
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          {MAPPING_TEXT.title}
        </Text>
        <Text variant="small" color="textSecondary">
          {MAPPING_TEXT.message}
        </Text>
      </View>
      <ColumnList
        step={step}
        onChangeTarget={setColumnTarget}
        onChangeHasHeaderRow={setHasHeaderRow}
      />
      <MappingOptionsCard mapping={mapping} onChange={setOptions} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
});
