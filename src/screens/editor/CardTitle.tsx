import type { ReactNode } from 'react';

import { Text } from '../../components/Text';

export function CardTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="textSecondary">
      {children}
    </Text>
  );
}
