import { useNavigation } from '@react-navigation/native';
import { selectEditorTitle } from '@silkfold/core/editor/editorText';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEditorStore } from './EditorContext';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';

export function EditorHeader({ onSave }: { onSave: () => void }): ReactNode {
  const navigation = useNavigation();
  const title = useEditorStore(selectEditorTitle);
  const isSaving = useEditorStore((state) => state.status === 'saving');
  const isPicking = useEditorStore((state) => state.isPicking);
  return (
    <StackHeader
      title={title}
      left={
        <Button
          label="Cancel"
          variant="text"
          isCompact
          disabled={isSaving}
          style={styles.cancel}
          onPress={() => navigation.goBack()}
        />
      }
      right={
        <Button label="Save" isCompact isBusy={isSaving} disabled={isPicking} onPress={onSave} />
      }
    />
  );
}

const styles = StyleSheet.create({
  // As wide as Save, which centres the title.
  cancel: { minWidth: 76, justifyContent: 'flex-start' },
});
