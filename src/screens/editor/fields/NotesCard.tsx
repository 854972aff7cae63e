import { FORM_LABELS } from '@silkfold/core/scarf/formText';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormTextField } from './FormTextField';
import { Card } from '../../../components/Card';
import { TEXT_STYLES } from '../../../theme/typography';
import { CardTitle } from '../CardTitle';

export function NotesCard(): ReactNode {
  return (
    <Card>
      <CardTitle>{FORM_LABELS.notes}</CardTitle>
      <FormTextField
        name="notes"
        isLabelHidden
        multiline
        autoCorrect
        // The input grows with its text, and the form scrolls to follow the caret.
        scrollEnabled={false}
        returnKeyType="default"
        textAlignVertical="top"
        style={styles.input}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ input: { ...TEXT_STYLES.story, minHeight: 188 } });
