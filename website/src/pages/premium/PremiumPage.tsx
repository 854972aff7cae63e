import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { PREMIUM_ENDED_TEXT } from '@silkfold/core/content/collection';
import {
  PREMIUM_BENEFITS,
  PREMIUM_HEADLINE,
  PREMIUM_PRODUCT_NAME,
} from '@silkfold/core/content/premium';
import { PRIVACY_PROMISE } from '@silkfold/core/content/privacy';
import { formatTimestampDate } from '@silkfold/core/scarf/dates';
import { clsx } from 'clsx';
import {
  documentTextOutline,
  infiniteOutline,
  phonePortraitOutline,
  statsChartOutline,
} from 'ionicons/icons';
import { useTransition, type ReactElement } from 'react';

import styles from './PremiumPage.module.css';
import { Button, ButtonLink } from '../../components/Button';
import { FeatureList } from '../../components/FeatureList';
import { Notice } from '../../components/Notice';
import { DocumentTitle } from '../../components/Page';
import { ScarfFan } from '../../components/ScarfFan';
import { showToast } from '../../components/toastStore';
import {
  useAccountStore,
  useEntitlementStore,
  useServices,
  useStores,
} from '../../hooks/useStores';

const ICON_BY_NAME = {
  'infinite-outline': infiniteOutline,
  'stats-chart-outline': statsChartOutline,
  'document-text-outline': documentTextOutline,
};

const BENEFITS = PREMIUM_BENEFITS.map((benefit) => ({
  ...benefit,
  icon: ICON_BY_NAME[benefit.icon],
}));

export function PremiumPage(): ReactElement {
  const isPremium = useEntitlementStore((state) => state.isPremium);
  return (
    <div data-theme="dark" className={styles.page}>
      <DocumentTitle title="Premium" />
      <ScarfFan variant="premium" />
      <div className={styles.content}>
        <div>
          <p className={clsx('overline', styles.productName)}>{PREMIUM_PRODUCT_NAME}</p>
          <h1 className={styles.headline}>{PREMIUM_HEADLINE}</h1>
        </div>
        <FeatureList features={BENEFITS} />
        <div className={styles.action}>
          {isPremium ? <ActivePremium /> : <PurchaseInstructions />}
        </div>
        <p className={styles.promise}>{PRIVACY_PROMISE}</p>
      </div>
    </div>
  );
}

function ActivePremium(): ReactElement {
  const { locale } = useServices().region;
  const validUntil = useEntitlementStore((state) => state.activeEntitlement?.validUntil);
  return (
    <>
      <Notice tone="success" title="Premium is active">
        {validUntil && `It runs until ${formatTimestampDate(validUntil, locale)}. `}
        Thank you for supporting Silkfold.
      </Notice>
      <ButtonLink to="/" size="large">
        {ACTION_LABELS.goToCollection}
      </ButtonLink>
    </>
  );
}

function PurchaseInstructions(): ReactElement {
  const { entitlement, sync } = useStores();
  const email = useAccountStore((state) => state.session?.email);
  const hasEnded = useEntitlementStore((state) => state.hasEnded);
  const [isChecking, startCheck] = useTransition();

  async function checkPurchase(): Promise<void> {
    await Promise.all([sync.getState().syncNow(), entitlement.getState().syncEntitlement()]);
    if (entitlement.getState().isPremium) return;
    showToast({
      tone: 'error',
      message:
        sync.getState().failure === 'offline'
          ? 'We couldn’t check just now. Try again when you are back online.'
          : 'This account has no Premium yet. Check that the app is signed in with the same address.',
    });
  }

  return (
    <>
      {hasEnded && (
        <Notice tone="warning" title={PREMIUM_ENDED_TEXT.title}>
          {PREMIUM_ENDED_TEXT.message}
        </Notice>
      )}
      <Notice icon={phonePortraitOutline} title="Premium is bought in the app">
        On your phone, sign in to Silkfold as {email}, then choose Silkfold Premium in Settings. It
        unlocks this website too.
      </Notice>
      <Button size="large" isBusy={isChecking} onClick={() => startCheck(checkPurchase)}>
        Check for my purchase
      </Button>
    </>
  );
}
