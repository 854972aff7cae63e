import { PRIVACY_PROMISE } from '@silkfold/core/content/privacy';
import type { ReactNode } from 'react';

import type { Purchase, PurchaseFailure } from './usePurchase';
import { Button } from '../../components/Button';
import { Notice, type NoticeProps } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useEntitlementStore } from '../../hooks/useStores';

const FAILURE_NOTICES: Record<PurchaseFailure, NoticeProps> = {
  cancelled: { message: 'Purchase cancelled. You have not been charged.' },
  failed: {
    tone: 'error',
    title: 'That didn’t go through',
    message: 'Try again. If you were charged, choose Restore purchase.',
  },
  offline: {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    title: 'You’re offline',
    message: 'Connect to the internet to buy or restore Premium.',
  },
  'store-unavailable': {
    tone: 'warning',
    icon: 'storefront-outline',
    title: 'The store isn’t available',
    message: 'Premium can’t be bought here at the moment. Every scarf stays saved.',
  },
  'nothing-to-restore': {
    tone: 'warning',
    icon: 'receipt-outline',
    title: 'No purchase to restore',
    message: 'Use the store account that bought Premium, or sign in to Silkfold.',
  },
};

export function PurchaseActions({ purchase }: { purchase: Purchase }): ReactNode {
  const { pendingAction, failure, runAction } = purchase;
  const hasEnded = useEntitlementStore((state) => state.hasEnded);
  return (
    <>
      {failure && <Notice {...FAILURE_NOTICES[failure]} />}
      {!failure && hasEnded && (
        <Notice
          title="Your Premium has ended"
          message="Nothing was deleted. Every scarf is still saved."
        />
      )}
      <BuyButton {...purchase} />
      <Button
        label="Restore purchase"
        variant="text"
        isBusy={pendingAction === 'restore'}
        disabled={pendingAction !== null}
        onPress={() => void runAction('restore')}
      />
      {!failure && !hasEnded && (
        <Text variant="small" color="textSecondary" align="center">
          {PRIVACY_PROMISE}
        </Text>
      )}
    </>
  );
}

function BuyButton({ offer, pendingAction, failure, runAction, reloadOffer }: Purchase): ReactNode {
  if (pendingAction === 'buy') return <Button label="Waiting for the store" isBusy />;
  if (offer)
    return (
      <Button
        label={`Buy Premium · ${offer.priceLabel}`}
        disabled={pendingAction !== null}
        onPress={() => void runAction('buy')}
      />
    );
  return failure ? (
    <Button label="Retry" onPress={reloadOffer} />
  ) : (
    <Button label="Fetching the price" isBusy />
  );
}
