import { createAccountStorage } from '@silkfold/core/account/accountStorage';
import { CURSOR_OVERLAP_MS } from '@silkfold/core/sync/pull';

import { createEmulatorDevice } from './emulatorDevice';
import { waitForSync } from '../../node/sync/testDevice';
import { BACKEND_PORTS, createTestEmail } from '../../runner/testBackend';
import { createTestEntries, createTestEntry, createTestPhoto } from '../../utils/testEntries';

// With SYNC_SCARF_COUNT=5000, these allow 218 requests for a first push and 25 for a first pull.
const SCARF_COUNT = Number(process.env.SYNC_SCARF_COUNT ?? 310);
const MAX_PULL_REQUEST_COUNT = 8 + Math.ceil(SCARF_COUNT / 300);
const MAX_PUSH_REQUEST_COUNT = MAX_PULL_REQUEST_COUNT + Math.ceil(SCARF_COUNT / 26);

/** Returns the URLs that Firestore, Functions and the MediaStore request during `action`. */
async function recordUrls(action) {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await action();
  const urls = fetchSpy.mock.calls.map(([url]) => String(url));
  fetchSpy.mockRestore();
  return urls;
}

function countUrls(urls, fragment) {
  return urls.filter((url) => url.includes(fragment)).length;
}

async function recordFirstSync(email, entries = []) {
  const device = await createEmulatorDevice({ entries });
  const urls = await recordUrls(() => Promise.all([waitForSync(device), device.enterCode(email)]));
  return { device, urls: urls.filter((url) => !/(request|verify)Code$/.test(url)) };
}

test(`a first push and a first pull of ${SCARF_COUNT} scarves stay within their request budgets`, async () => {
  const email = createTestEmail();

  const push = await recordFirstSync(email, createTestEntries(SCARF_COUNT));
  const pull = await recordFirstSync(email);

  expect(pull.device.entries).toHaveLength(SCARF_COUNT);
  expect(countUrls(push.urls, ':commit')).toBeGreaterThan(SCARF_COUNT / 26);
  expect(push.urls.length).toBeLessThanOrEqual(MAX_PUSH_REQUEST_COUNT);
  expect(pull.urls.length).toBeLessThanOrEqual(MAX_PULL_REQUEST_COUNT);
}, 600_000);

test('100 photo files need at most 4 signing requests in each direction', async () => {
  const email = createTestEmail();
  const entries = Array.from({ length: 50 }, () => createTestEntry({}, [createTestPhoto()]));

  const syncs = [await recordFirstSync(email, entries), await recordFirstSync(email)];

  expect(syncs.map(({ urls }) => countUrls(urls, `:${BACKEND_PORTS.bucket}/`))).toEqual([100, 100]);
  expect(
    Math.max(...syncs.map(({ urls }) => countUrls(urls, 'createSignedUrls'))),
  ).toBeLessThanOrEqual(4);
});

test('an idle sync makes at most 4 reads and no write', async () => {
  const { device } = await recordFirstSync(createTestEmail(), createTestEntries(1));
  // The emulator's clock cannot be advanced, so this stores the cursor that a sync after the overlap would.
  await createAccountStorage(device.services.storage).updateAccount(({ cursor }) => ({
    cursor: { ...cursor, minServerTime: cursor.minServerTime + CURSOR_OVERLAP_MS },
  }));
  await device.restart();

  const urls = await recordUrls(() => device.sync());

  expect(countUrls(urls, ':runQuery')).toBe(2);
  expect(countUrls(urls, ':commit')).toBe(0);
  expect(urls.length).toBeLessThanOrEqual(4);
});
