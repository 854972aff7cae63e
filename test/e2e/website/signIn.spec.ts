import { expect, test } from './fixtures';
import { createAccount } from './utils/accounts';
import {
  clickButton,
  getCodeInput,
  getPageHeading,
  requestCode,
  submitSignInForm,
} from './utils/actions';
import { DEV_SIGN_IN_HASH_KEY } from '../../../dev/backend/config';
import { getSignInStateReference } from '../../../functions/src/signIn/signInState';
import { getAdminFirestore } from '../../runner/admin';
import { createTestEmail, createWrongCode, readSignInCode } from '../../runner/testBackend';

async function submitWrongCode(page, email, offset) {
  await getCodeInput(page).fill(createWrongCode(await readSignInCode(email), offset));
  await page.getByRole('alert').waitFor();
}

function expireCode(email) {
  const context = { firestore: getAdminFirestore(), hashKey: DEV_SIGN_IN_HASH_KEY };
  return getSignInStateReference(context, email).update({ 'code.expiresAt': 0, sendTimes: [] });
}

test.beforeEach(({ page }) => page.goto('/'));

test('signs a new address in with the mailed code', async ({ page }) => {
  await submitSignInForm(page, createTestEmail());

  await expect(getPageHeading(page)).toHaveText('Add your first scarf');
});

test('opens the requested scarf after sign-in', async ({ page }) => {
  const { email, scarfIds } = await createAccount({ scarves: [{ designName: 'Rose des Vents' }] });
  await page.goto(`/scarves/${scarfIds[0]}`);

  await submitSignInForm(page, email);

  await expect(getPageHeading(page)).toHaveText('Rose des Vents');
});

test('refuses text that is not an email address', async ({ page }) => {
  await page.getByLabel('Email').fill('collector@example');
  await clickButton(page, 'Send code');

  await expect(page.getByRole('alert')).toHaveText('That doesn’t look like an email address');
});

test('keeps the address for correction after Use a different email', async ({ page }) => {
  const email = createTestEmail();
  await requestCode(page, email);

  await clickButton(page, 'Use a different email');

  await expect(page.getByLabel('Email')).toHaveValue(email);
});

test('accepts the right code typed over a wrong one', async ({ page }) => {
  const email = createTestEmail();
  await requestCode(page, email);
  await submitWrongCode(page, email, 1);
  await expect(page.getByRole('alert')).toHaveText('Code not recognised');

  await page.keyboard.type(await readSignInCode(email));

  await expect(getPageHeading(page)).toHaveText('Add your first scarf');
});

test('locks the form for 15 minutes after five wrong codes', async ({ page }) => {
  const email = createTestEmail();
  await requestCode(page, email);

  for (const offset of [1, 2, 3, 4, 5]) await submitWrongCode(page, email, offset);

  await expect(page.getByRole('alert')).toContainText('Try again in 15 minutes');
  await expect(getCodeInput(page)).not.toBeEditable();
});

test('replaces an expired code through Resend', async ({ page }) => {
  const email = createTestEmail();
  await requestCode(page, email);
  await expect(page.getByText(/^Resend in [01]:\d\d$/)).toBeVisible();
  await expireCode(email);
  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await getCodeInput(page).fill(await readSignInCode(email));
  await expect(page.getByRole('alert')).toContainText('That code has expired');

  await clickButton(page, 'Resend code');
  await expect(getCodeInput(page)).toBeEmpty();
  await getCodeInput(page).fill(await readSignInCode(email));

  await expect(getPageHeading(page)).toHaveText('Add your first scarf');
});

test('does not report a new code when the server throttles Resend', async ({ page }) => {
  await requestCode(page, createTestEmail());
  await page.clock.setSystemTime(Date.now() + 2 * 60_000);

  await clickButton(page, 'Resend code');

  await expect(page.getByRole('alert')).toContainText('We sent you a code a moment ago');
  expect(await page.getByLabel('Notifications').textContent()).toBe('');
});

test('offers Retry when the backend is unreachable', async ({ page, context }) => {
  await page.getByLabel('Email').fill(createTestEmail());
  await context.setOffline(true);
  await clickButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('We couldn’t reach Silkfold');

  await context.setOffline(false);
  await clickButton(page, 'Retry');

  await expect(getPageHeading(page)).toHaveText('Check your email');
});
