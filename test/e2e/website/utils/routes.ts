import type { Page } from '@playwright/test';

import { BACKEND_PORTS } from '../../../runner/testBackend';

export const FIRESTORE_URL_PATTERN = new RegExp(`:${BACKEND_PORTS.firestore}/`);
export const BUCKET_URL_PATTERN = new RegExp(`:${BACKEND_PORTS.bucket}/`);

/** Unlike going offline, this still lets the page reload. */
export function blockFirestore(page: Page) {
  return page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
}

export function respondNotFound(route) {
  return route.fulfill({ status: 404, headers: { 'Access-Control-Allow-Origin': '*' } });
}
