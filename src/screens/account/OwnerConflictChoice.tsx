import { getOwnerConflictText } from '@silkfold/core/account/accountText';
import type { OwnerConflict } from '@silkfold/core/account/ownerConflict';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccountAction } from './useAccountAction';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccountStore } from '../../hooks/useStores';

/** Asks what to do with another account's scarves before the new account may sync. */
export function OwnerConflictChoice({ conflict }: { conflict: OwnerConflict }): ReactNode {
  const resolveOwnerConflict = useAccountStore((state) => state.resolveOwnerConflict);
  const addition = useAccountAction();
  const removal = useAccountAction();
  const cancellation = useAccountAction();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const text = getOwnerConflictText(conflict, 'phone');
  const isBusy = addition.isBusy || removal.isBusy || cancellation.isBusy;
  const errorText = addition.errorText ?? removal.errorText ?? cancellation.errorText;

  function confirmRemoval(): void {
    setIsConfirmingRemoval(false);
    void removal.runAction(() => resolveOwnerConflict('remove'));
  }

  return (
    <ScreenContent>
      <Card style={styles.card}>
        <IconCircle icon="albums-outline" size={56} />
        <Text role="heading" variant="title">
          {text.title}
        </Text>
        <Text color="textSecondary">{text.message}</Text>
        {errorText && !isBusy ? <Notice tone="error" message={errorText} /> : null}
        <Button
          label={text.addLabel}
          disabled={isBusy}
          isBusy={addition.isBusy}
          onPress={() => addition.runAction(() => resolveOwnerConflict('add'))}
        />
        <Text variant="small" color="textSecondary" align="center" style={styles.caption}>
          {text.addDescription}
        </Text>
        <Button
          label={text.removeLabel}
          variant="secondary"
          disabled={isBusy}
          isBusy={removal.isBusy}
          onPress={() => setIsConfirmingRemoval(true)}
        />
        <Button
          label="Cancel"
          variant="text"
          accessibilityHint="Signs out and changes nothing"
          disabled={isBusy}
          onPress={() => cancellation.runAction(() => resolveOwnerConflict('cancel'))}
        />
      </Card>
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        title={text.removeTitle}
        message={text.removeMessage}
        confirmLabel="Remove"
        isDestructive
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, paddingBottom: SPACING.md },
  caption: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
