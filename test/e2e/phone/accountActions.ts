import type { Page } from '@playwright/test';

import { openTab, pressButton } from './preview';
import { readSignInCode } from '../../runner/testBackend';

export async function sendCode(page: Page, emailText: string) {
  await openTab(page, 'Account');
  await page.getByLabel('Email', { exact: true }).fill(emailText);
  await pressButton(page, 'Send code');
}

export function getCodeInput(page: Page) {
  return page.getByLabel('Six-digit code');
}

/** Signs in with the code that reached the inbox by SMTP. It leaves Account open. */
export async function signIn(page: Page, email: string) {
  await sendCode(page, email);
  await getCodeInput(page).waitFor();
  await getCodeInput(page).pressSequentially(await readSignInCode(email));
  await getCodeInput(page).waitFor({ state: 'detached' });
}

/** Opens Collection, and waits until its pill says that records and photos have synced. */
export async function waitForSyncedPill(page: Page) {
  await openTab(page, 'Collection');
  await page.getByRole('button', { name: /^Synced/ }).waitFor();
}
