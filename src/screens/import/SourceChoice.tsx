import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconCard } from './IconCard';
import { SheetIllustration } from './SheetIllustration';
import { Icon } from '../../components/Icon';
import { ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';

const OPTIONS = [
  {
    source: 'spreadsheet',
    icon: 'grid-outline',
    title: ACTION_LABELS.importSpreadsheet,
    text: 'A CSV file from Excel, Numbers or Google Sheets',
  },
  {
    source: 'backup',
    icon: 'archive-outline',
    title: 'Restore a backup',
    text: 'A Silkfold backup, with every record and photograph',
  },
] as const;

export type ImportSource = (typeof OPTIONS)[number]['source'];

interface SourceChoiceProps {
  isPicking: boolean;
  onChoose: (source: ImportSource) => void;
}

export function SourceChoice({ isPicking, onChoose }: SourceChoiceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScreenContent>
      <SheetIllustration />
      <View style={styles.introduction}>
        <Text role="heading" variant="title" align="center">
          Bring in your collection
        </Text>
        <Text color="textSecondary" align="center">
          No retyping, however many scarves you have. You check everything before it is added.
        </Text>
      </View>
      {OPTIONS.map(({ source, ...card }) => (
        <Touchable
          key={source}
          aria-label={card.title}
          accessibilityHint={card.text}
          disabled={isPicking}
          onPress={() => onChoose(source)}
        >
          <IconCard
            {...card}
            accessory={<Icon name="chevron-forward" size={16} color="textSecondary" />}
          />
        </Touchable>
      ))}
      {isPicking ? (
        <ActivityIndicator aria-label="Opening the file" color={colors.primary} />
      ) : (
        <Text variant="small" color="textSecondary" align="center">
          Both are free, and neither deletes a scarf.
        </Text>
      )}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  introduction: { alignSelf: 'center', gap: SPACING.sm, maxWidth: 340, marginBottom: SPACING.md },
});
