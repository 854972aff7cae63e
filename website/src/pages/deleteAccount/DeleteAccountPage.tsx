import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import {
  checkmarkCircleOutline,
  cloudOfflineOutline,
  diamondOutline,
  phonePortraitOutline,
} from 'ionicons/icons';
import { useState, type ReactElement } from 'react';

import { AccountSummary } from '../../components/AccountSummary';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { FeatureList } from '../../components/FeatureList';
import { Notice } from '../../components/Notice';
import { DocumentTitle, Page } from '../../components/Page';
import { useAccountAction } from '../../hooks/useAccountAction';
import { useAccountStore } from '../../hooks/useStores';
import { SignInForm } from '../signIn/SignInForm';

const CONSEQUENCES = [
  {
    icon: cloudOfflineOutline,
    title: 'Removed from our servers for good',
    text: 'Your email address, scarves and photographs are deleted, along with this browser’s copy.',
  },
  {
    icon: phonePortraitOutline,
    title: 'Your phone keeps what it has',
    text: 'The app goes on working without an account. Sync it first: whatever has not reached it will be lost.',
  },
  {
    icon: diamondOutline,
    title: 'Premium stays with your app store',
    text: 'If you bought Premium, you can still restore it in the app.',
  },
];

export function DeleteAccountPage(): ReactElement {
  const email = useAccountStore((state) => state.session?.email);
  const deleteAccount = useAccountStore((state) => state.deleteAccount);
  const { isBusy, errorText, runAction } = useAccountAction();
  const [step, setStep] = useState<'initial' | 'confirming' | 'deleted'>('initial');

  async function confirmDeletion(): Promise<void> {
    setStep('initial');
    await deleteAccount();
    setStep('deleted');
  }

  if (step === 'deleted') return <AccountDeleted />;
  return (
    <Page title="Delete your account" description="This cannot be undone." width="narrow">
      <Card title="What happens">
        <FeatureList features={CONSEQUENCES} />
      </Card>
      {email === undefined && !isBusy ? (
        <Card title="First, show that the account is yours">
          <SignInForm />
        </Card>
      ) : (
        <Card title="The account to delete">
          <AccountSummary avatarSize={48} />
          {errorText && <Notice tone="error">{errorText}</Notice>}
          <div>
            <Button variant="danger" isBusy={isBusy} onClick={() => setStep('confirming')}>
              Delete my account
            </Button>
          </div>
        </Card>
      )}
      {step === 'confirming' && email !== undefined && (
        <ConfirmDialog
          title="Delete this account for good?"
          message={`Everything that we hold for ${email} will be removed, and cannot be brought back.`}
          confirmLabel={ACTION_LABELS.deleteAccount}
          cancelLabel="Keep my account"
          isDestructive
          onConfirm={() => runAction(confirmDeletion)}
          onCancel={() => setStep('initial')}
        />
      )}
    </Page>
  );
}

function AccountDeleted(): ReactElement {
  return (
    <>
      <DocumentTitle title="Account deleted" />
      <EmptyState
        icon={checkmarkCircleOutline}
        titleTag="h1"
        title="Your account has been deleted"
        message="Thank you for keeping your scarves with Silkfold. The app on your phone still works without an account."
      />
    </>
  );
}
