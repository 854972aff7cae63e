import type { Page } from '@playwright/test';

/** Fails each IndexedDB write of a key that matches `keyPattern`. Returns the function that ends the fault. */
export async function exhaustStorageQuota(page: Page, keyPattern = /./) {
  const originalPut = await page.evaluateHandle((pattern) => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (pattern.test(key)) throw new DOMException('Quota exceeded', 'QuotaExceededError');
      return put.call(this, value, key);
    };
    return put;
  }, keyPattern);
  return () => originalPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
}

/** Calls `methodName` on the only object store of `databaseName`, and returns the result. */
export function callObjectStore(page, databaseName, methodName, ...parameters) {
  return page.evaluate(
    async (call) => {
      const awaitRequest = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await awaitRequest(indexedDB.open(call.databaseName));
      const [storeName] = database.objectStoreNames;
      const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
      return awaitRequest(store[call.methodName](...call.parameters));
    },
    { databaseName, methodName, parameters },
  );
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
