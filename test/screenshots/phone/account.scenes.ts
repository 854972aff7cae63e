import { randomInt } from 'node:crypto';

import { getCodeInput, sendCode, signIn, waitForSyncedPill } from '../../e2e/phone/accountActions';
import {
  openTab,
  pressButton,
  pullDown,
  runDevAction,
  setDevSwitches,
} from '../../e2e/phone/preview';
import { createTestEmail } from '../../runner/testBackend';
import { captureScene, definePhoneScene } from '../phoneScene';

function createShortEmail() {
  return `clara${randomInt(1_000_000)}@example.com`;
}

/** Answers for the Cloud Function `name` with a refusal that is slow or hard to provoke. */
function refuseCalls(page, name, details) {
  const json = { error: { status: 'FAILED_PRECONDITION', message: details.reason, details } };
  return page.route(`**/${name}`, (route) => route.fulfill({ status: 400, json }));
}

/** Resolves with the route of the next request that matches `url`, which waits until it is continued. */
function interceptRequest(page, url) {
  return new Promise((resolve) => page.route(url, resolve, { times: 1 }));
}

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
  await captureScene(page, name);
}

function pressSheetButton(page, name) {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}

definePhoneScene('account-unreachable', { sampleCount: 3 }, async (page) => {
  await pullDown(page);
  await captureWithText(page, 'Sign in to sync', 'sync-invitation');
  await pressButton(page, 'Sign in');
  await captureScene(page, 'account-guest');
  await sendCode(page, 'clara@example');
  await captureScene(page, 'account-invalid-email');
  await setDevSwitches(page, { isOffline: true });
  await sendCode(page, 'clara@example.com');
});

definePhoneScene('account-sync-not-set-up', {}, async (page) => {
  await page.evaluate(() => (window.devDevice.services.backend = null));
  await runDevAction(page, 'restartApp');
  await openTab(page, 'Account');
});

definePhoneScene('code-locked', {}, async (page) => {
  const codeRequest = interceptRequest(page, '**/requestCode');
  const verificationRequest = interceptRequest(page, '**/verifyCode');
  await sendCode(page, createShortEmail());
  await captureScene(page, 'account-sending-code');
  await (await codeRequest).continue();
  await getCodeInput(page).fill('482');
  await captureScene(page, 'code-entry');
  await getCodeInput(page).fill('482917');
  await captureScene(page, 'code-checking');
  await (await verificationRequest).continue();
  await captureWithText(page, 'Code not recognised', 'code-wrong');
  await setDevSwitches(page, { isOffline: true });
  await getCodeInput(page).fill('305716');
  await captureWithText(page, 'Retry', 'code-unreachable');
  await setDevSwitches(page, { isOffline: false });
  await refuseCalls(page, 'verifyCode', { reason: 'expired-code' });
  await pressButton(page, 'Retry');
  await captureWithText(page, 'Resend code', 'code-expired');
  await refuseCalls(page, 'verifyCode', { reason: 'email-locked', retryAfterMs: 15 * 60_000 });
  await getCodeInput(page).fill('640281');
  await page.getByText('Too many attempts').waitFor();
});

definePhoneScene('account-deleted', { sampleCount: 3, isPremium: true }, async (page) => {
  const heldUpload = interceptRequest(page, /full\.jpg\?/);
  await signIn(page, createShortEmail());
  await captureWithText(page, 'Sending photographs: 8 of 9', 'account-syncing');
  await openTab(page, 'Collection');
  await captureScene(page, 'sync-pill-progress');
  await (await heldUpload).continue();
  await waitForSyncedPill(page);
  await captureScene(page, 'sync-pill-synced');
  await openTab(page, 'Account');
  await captureScene(page, 'account-signed-in');
  await pressButton(page, 'Delete account');
  await captureWithText(page, 'photographs stay on this device', 'account-delete');
  await pressSheetButton(page, 'Delete account');
  await page.getByText('Account deleted').waitFor();
});

definePhoneScene('account-remove-other-collection', {}, async (page) => {
  await signIn(page, createTestEmail());
  await waitForSyncedPill(page);
  await setDevSwitches(page, { isOffline: true });
  await runDevAction(page, 'addSampleScarves', 3);
  await captureWithText(page, 'Offline —', 'sync-pill-offline');
  await openTab(page, 'Account');
  await captureScene(page, 'account-offline');
  await pressButton(page, 'Delete account');
  await captureWithText(page, 'couldn’t check for changes', 'account-delete-offline');
  await pressSheetButton(page, 'Delete account');
  await captureWithText(page, 'Check your connection', 'account-delete-failed');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Sign out');
  await captureScene(page, 'account-sign-out');
  await pressSheetButton(page, 'Sign out');
  await page.getByText('Send code').waitFor();
  await setDevSwitches(page, { isOffline: false });
  await signIn(page, createShortEmail());
  await captureScene(page, 'account-other-collection');
  await pressButton(page, 'Remove from this phone');
});

definePhoneScene('account-expired', { isPremium: true }, async (page) => {
  await refuseCalls(page, 'claimEntitlement', { reason: 'purchase-already-claimed' });
  await signIn(page, createShortEmail());
  await captureWithText(page, 'Premium is on this device only', 'account-purchase-refused');
  await page.evaluate(() => window.devDevice.services.backend.auth.signOut());
  await runDevAction(page, 'restartApp');
  await captureWithText(page, 'Sign in again', 'sync-pill-expired');
  await openTab(page, 'Account');
});
