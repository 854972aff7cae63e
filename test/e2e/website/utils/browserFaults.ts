import type { Page } from '@playwright/test';

/** Makes every later IndexedDB write of the open page fail, as on a full disk. */
export function exhaustStorageQuota(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });
}

/** Refuses IndexedDB from the next navigation on, as a browser that blocks site data does. */
export function blockStorage(page: Page) {
  return page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new DOMException('Access to IndexedDB is denied', 'SecurityError');
    };
  });
}

/** Removes what a page lacks over plain HTTP, from the next navigation on. */
export function simulateInsecureContext(page: Page) {
  return page.addInitScript(() => {
    Object.defineProperty(window, 'isSecureContext', { value: false });
    Reflect.deleteProperty(Navigator.prototype, 'locks');
    Reflect.deleteProperty(Crypto.prototype, 'randomUUID');
  });
}
