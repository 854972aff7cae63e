import { SIGN_OUT_NOTICES } from '@silkfold/core/account/accountText';
import { SIGN_IN_TEXT } from '@silkfold/core/account/signInText';
import { formatScarfCount } from '@silkfold/core/content/counts';
import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmailForm } from './EmailForm';
import { useAccountAction } from './useAccountAction';
import { Card } from '../../components/Card';
import { FeatureList } from '../../components/FeatureList';
import { FormContent } from '../../components/FormContent';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAccountStore, useQueryStore } from '../../hooks/useStores';

export function GuestAccount({ lastEmail }: { lastEmail: string | null }): ReactNode {
  const scarfCount = useQueryStore((state) => state.sortedEntries.length);
  return (
    <FormContent>
      <SignOutNotice />
      <Card style={styles.card}>
        <Text role="heading" variant="title">
          Your collection, wherever you are
        </Text>
        <Text color="textSecondary">
          Signing in is optional. It keeps your scarves in step across your devices and the website.
        </Text>
        <EmailForm initialEmail={lastEmail ?? ''} />
        <Text variant="small" color="textSecondary" align="center">
          {SIGN_IN_TEXT.emailHint}
        </Text>
      </Card>
      <View style={styles.features}>
        <FeatureList
          features={[
            {
              icon: 'shield-checkmark-outline',
              title: 'Private until you choose',
              text: 'Silkfold sends nothing before you sign in',
            },
            {
              icon: 'albums-outline',
              title: 'Nothing is replaced',
              text: describeMerge(scarfCount),
            },
            {
              icon: 'images-outline',
              title: 'Photographs included',
              text: 'Every picture, on every device',
            },
          ]}
        />
      </View>
    </FormContent>
  );
}

/** Says why the session ended, when the user did not end it. */
function SignOutNotice(): ReactNode {
  const { signOutReason, dismissSignOutReason } = useAccountStore((state) => state);
  const dismissal = useAccountAction();
  if (signOutReason === null) return null;
  const { title, message } = SIGN_OUT_NOTICES[signOutReason];
  return (
    <Notice
      tone="warning"
      title={title}
      message={dismissal.errorText ?? message}
      action={{ label: 'Dismiss', onPress: () => dismissal.runAction(dismissSignOutReason) }}
    />
  );
}

function describeMerge(scarfCount: number): string {
  if (scarfCount === 0) return 'Scarves from each device come together';
  if (scarfCount === 1) return 'Your scarf comes with you';
  return `Your ${formatScarfCount(scarfCount)} come with you`;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl },
  features: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.md },
});
