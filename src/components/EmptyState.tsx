import { SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconName;
  /** Shown above the title, below `icon` if both are given. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The actions. */
  children?: ReactNode;
}

/** Centres itself in its parent. Put it in a scroll view, so that large text can overflow. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon && <IconCircle icon={icon} size={104} />}
      {illustration}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    paddingVertical: SPACING.xxl,
  },
  text: { gap: SPACING.md, maxWidth: 330 },
  actions: { gap: SPACING.sm, width: '100%', maxWidth: 310 },
});
