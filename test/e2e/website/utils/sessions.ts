import type { Page } from '@playwright/test';

import { changeStatus } from './actions';
import { blockFirestore, FIRESTORE_URL_PATTERN } from './routes';

/** Marks the scarf Rehome without syncing, then removes the Firebase SDK's stored session. */
export async function expireSessionWithUnsyncedChange(page: Page, designName) {
  await blockFirestore(page);
  await changeStatus(page, designName, 'Rehome');
  // A page without the app has no open connection that would block the deletion.
  await page.goto('/favicon.svg');
  await page.evaluate(async () => {
    localStorage.clear();
    await new Promise((resolve) => {
      indexedDB.deleteDatabase('firebaseLocalStorageDb').onsuccess = resolve;
    });
  });
  await page.unroute(FIRESTORE_URL_PATTERN);
  await page.goto('/');
  await page.getByText('Please sign in again').waitFor();
}
