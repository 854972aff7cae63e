import { expect, test } from '@playwright/test';

import { signIn, waitForSyncedPill } from './accountActions';
import { getCards } from './collectionControls';
import { openPreview, openTab, pressButton, setFakeBilling } from './preview';
import { createTestEmail } from '../../runner/testBackend';

const SCARVES = Array.from({ length: 12 }, (_, index) => ({ designName: `Scarf ${index + 1}` }));

// At this height the virtualised gallery mounts all 12 cards.
test.use({ viewport: { width: 390, height: 2200 } });

test('a guest’s purchase unlocks 12 scarves, and applies on a second device after sign-in', async ({
  page: firstPhone,
  browser,
}) => {
  const email = createTestEmail();
  await openPreview(firstPhone, { scarves: SCARVES });
  await expect(getCards(firstPhone)).toHaveCount(10);

  await pressButton(firstPhone, '2 more scarves — upgrade to view');
  await pressButton(firstPhone, /^Buy Premium/);
  await expect(getCards(firstPhone)).toHaveCount(12);

  await signIn(firstPhone, email);
  await waitForSyncedPill(firstPhone);
  await openTab(firstPhone, 'Settings');
  await pressButton(firstPhone, 'Silkfold Premium');
  await expect(firstPhone.getByText('It applies on every device you sign in to')).toBeVisible();

  // Without a store, only the server can supply the second device's entitlement.
  const secondPhone = await browser.newPage();
  await openPreview(secondPhone);
  await setFakeBilling(secondPhone, { outcome: 'store-unavailable' });
  await signIn(secondPhone, email);
  await waitForSyncedPill(secondPhone);
  await expect(getCards(secondPhone)).toHaveCount(12);
  await secondPhone.close();
});
