import { useNavigation } from '@react-navigation/native';
import { findUnlockingSortOrder } from '@silkfold/core/collection/findUnlockingSortOrder';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { formatSortButtonLabel } from '@silkfold/core/content/collection';
import { LOCKED_SCARF_TEXT } from '@silkfold/core/content/premium';
import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQueryStore } from '../../hooks/useStores';
import type { RootStackParams } from '../../navigation/routes';
import { createStyleHook } from '../../theme/createStyleHook';

const COMPLETED_ACTION_LABELS = { saved: 'Saved', restored: 'Restored' };

/** Shows nothing of the scarf itself, not even its name. */
export function LockedScarf({
  scarfId,
  completedAction,
}: RootStackParams['ScarfDetail']): ReactNode {
  const navigation = useNavigation();
  const sortedEntries = useQueryStore((state) => state.sortedEntries);
  const updateQuery = useQueryStore((state) => state.updateQuery);
  const sortOrder = useMemo(
    () => findUnlockingSortOrder(scarfId, sortedEntries),
    [scarfId, sortedEntries],
  );
  const actionLabel = completedAction && COMPLETED_ACTION_LABELS[completedAction];
  useAnnouncement([actionLabel, LOCKED_SCARF_TEXT.title].filter(Boolean).join('. '));

  const footer = (
    <>
      <Button label={ACTION_LABELS.viewPremium} onPress={() => navigation.navigate('Premium')} />
      {sortOrder && (
        <Button
          label={formatSortButtonLabel(sortOrder)}
          variant="secondary"
          onPress={() => updateQuery({ sortOrder })}
        />
      )}
    </>
  );
  return (
    <Screen>
      <StackHeader />
      <CenteredContent footer={footer}>
        <EmptyState
          icon="lock-closed-outline"
          illustration={actionLabel && <ConfirmationBadge label={actionLabel} />}
          {...LOCKED_SCARF_TEXT}
        />
      </CenteredContent>
    </Screen>
  );
}

function ConfirmationBadge({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="checkmark-circle" size={16} color="keep" />
      <Text variant="label" color="keep">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.keepFill,
  },
}));
