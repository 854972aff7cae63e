import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import type { ReactNode } from 'react';

import { ButtonLink } from './Button';
import { EmptyState } from './EmptyState';
import { ScarfFan } from './ScarfFan';
import { useEntitlementStore } from '../hooks/useStores';

interface PremiumGateProps {
  title: string;
  message: ReactNode;
  illustration?: ReactNode;
  children: ReactNode;
}

/** Renders `children` with Premium, and otherwise a teaser that leads to the Premium page. */
export function PremiumGate({
  title,
  message,
  illustration = <ScarfFan variant="premium" />,
  children,
}: PremiumGateProps): ReactNode {
  const isPremium = useEntitlementStore((state) => state.isPremium);
  if (isPremium) return children;
  return (
    <EmptyState illustration={illustration} title={title} message={message}>
      <ButtonLink to="/premium">{ACTION_LABELS.viewPremium}</ButtonLink>
    </EmptyState>
  );
}
