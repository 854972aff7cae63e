import { BillingError, type BillingErrorReason, type Offer } from '@silkfold/core/premium/billing';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/AppContext';
import { useEntitlementStore } from '../../hooks/useStores';

type PurchaseAction = 'buy' | 'restore';

export type PurchaseFailure = BillingErrorReason | 'nothing-to-restore';

export interface Purchase {
  /** Null while it loads, and when loading it ended in `failure`. */
  offer: Offer | null;
  pendingAction: PurchaseAction | null;
  failure: PurchaseFailure | null;
  runAction: (action: PurchaseAction) => Promise<void>;
  reloadOffer: () => void;
}

export function usePurchase(onSuccess: (action: PurchaseAction) => void): Purchase {
  const { billing } = useServices();
  const buyPremium = useEntitlementStore((state) => state.buyPremium);
  const restorePremium = useEntitlementStore((state) => state.restorePremium);
  const [offer, setOffer] = useState<Offer | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const [pendingAction, setPendingAction] = useState<PurchaseAction | null>(null);
  const [failure, setFailure] = useState<PurchaseFailure | null>(null);

  useEffect(() => {
    billing.getOffer().then(setOffer, (error: unknown) => {
      // The notice for 'failed' mentions a charge, which a price request cannot cause.
      setFailure(getFailure(error) === 'offline' ? 'offline' : 'store-unavailable');
    });
  }, [billing, reloadCount]);

  async function runAction(action: PurchaseAction): Promise<void> {
    setFailure(null);
    setPendingAction(action);
    try {
      const isActive = await (action === 'buy' ? buyPremium().then(() => true) : restorePremium());
      if (isActive) onSuccess(action);
      else setFailure('nothing-to-restore');
    } catch (error) {
      setFailure(getFailure(error));
    }
    setPendingAction(null);
  }

  function reloadOffer(): void {
    setFailure(null);
    setReloadCount(reloadCount + 1);
  }

  return { offer, pendingAction, failure, runAction, reloadOffer };
}

function getFailure(error: unknown): PurchaseFailure {
  return error instanceof BillingError ? error.reason : 'failed';
}
