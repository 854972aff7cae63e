import type { Page } from '@playwright/test';

import { changeStatus } from './actions';
import { BACKEND_PORTS } from '../../../runner/testBackend';

export const FIRESTORE_URL_PATTERN = new RegExp(`:${BACKEND_PORTS.firestore}/`);

/** Unlike going offline, this still lets the page reload. */
export function blockFirestore(page: Page) {
  return page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
}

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
