import path from 'node:path';

import { chooseFile } from '../../e2e/chooseFile';
import { createNumberedScarves, SAMPLE_SCARVES } from '../../e2e/website/utils/accounts';
import {
  chooseAccountMenuItem,
  clickButton,
  clickLink,
  getSyncPill,
} from '../../e2e/website/utils/actions';
import {
  blockStorage,
  callObjectStore,
  exhaustStorageQuota,
  simulateInsecureContext,
} from '../../e2e/website/utils/browserFaults';
import { getField } from '../../e2e/website/utils/editor';
import { createPageInspector } from '../../e2e/website/utils/pageScenarios';
import { BUCKET_URL_PATTERN } from '../../e2e/website/utils/routes';
import { grantPremium } from '../../runner/admin';
import { createTestEmail } from '../../runner/testBackend';
import { generateCsv } from '../../utils/importFiles';
import { captureScene } from '../phoneScene';
import { test as websiteTest } from '../websiteScene';

const RELEASE_ENTRY_URL = `/@fs${path.resolve('website/src/main.ts')}`;

const MULTILINGUAL_SCARF = {
  designName: 'Jardins de Kyōto',
  designer: 'Nguyễn Thị Ánh Dvořáková',
  notes:
    'From Ōsaka to Rīga, Łódź and Huế.\nΟ κήπος της Αθήνας.\nЖар-птица в зимнем саду.\n京都の庭',
};

// Unlike captureWebsiteScene, this does not wait for photographs.
const test = websiteTest.extend({
  inspectPage: ({ page }, provideFixture) =>
    provideFixture(
      createPageInspector(page, async (name) => {
        await page.mouse.move(0, 0);
        await captureScene(page, name);
      }),
    ),
});

test('start-up errors', async ({ page, inspectPage }) => {
  await blockStorage(page);
  await page.goto('/');
  await inspectPage('startup-storage-unavailable', 'this browser’s storage');
  await simulateInsecureContext(page);
  await page.reload();
  await inspectPage('startup-insecure-context', 'needs a secure connection');
  // The dev server sets no Firebase project, so the release entry starts unconfigured.
  await page.route(
    ({ pathname }) => pathname === '/main.ts',
    (route) =>
      route.fulfill({ contentType: 'text/javascript', body: `import '${RELEASE_ENTRY_URL}';` }),
  );
  await page.reload();
  await inspectPage('startup-not-configured', 'isn’t set up yet');
});

test('sign-in while offline', async ({ page, inspectPage }) => {
  await page.goto('/');
  await getField(page, 'Email').fill(createTestEmail());
  await page.context().setOffline(true);
  await clickButton(page, 'Send code');
  await inspectPage('sign-in-offline', 'Retry');
});

test('photographs not yet downloaded', async ({ page, signIn, inspectPage }) => {
  const pendingRoutes = [];
  await page.route(BUCKET_URL_PATTERN, (route) => pendingRoutes.push(route));
  await signIn({ scarves: SAMPLE_SCARVES.slice(0, 4) });
  await inspectPage('gallery-photos-loading', '4 scarves');
  await page.route(BUCKET_URL_PATTERN, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await inspectPage('gallery-photos-unavailable', 'Photo on its way');
  await clickLink(page, SAMPLE_SCARVES[0].designName);
  await page.getByText('Open in lookbook').waitFor();
  await inspectPage('detail-photo-unavailable', 'Photo on its way');
  await chooseAccountMenuItem(page, 'Settings');
  await page.getByText('Default currency').waitFor();
  await page.context().setOffline(true);
  await getSyncPill(page).click();
  await inspectPage('settings-offline', 'Offline —');
});

test('other scripts and a failed save', async ({ page, signIn, inspectPage }) => {
  await signIn({ scarves: [MULTILINGUAL_SCARF] });
  await clickLink(page, MULTILINGUAL_SCARF.designName);
  await inspectPage('detail-multilingual', 'Open in lookbook');
  await clickLink(page, 'Open in lookbook');
  await page.getByLabel('Close lookbook').waitFor();
  await inspectPage('lookbook-no-photo', '1 of 1');
  await clickButton(page, 'Close lookbook');
  await clickLink(page, 'Edit');
  await getField(page, 'Design name').fill('Jardins d’Ōsaka');
  await exhaustStorageQuota(page);
  await clickButton(page, 'Save');
  await inspectPage('editor-save-failed', 'couldn’t be saved');
});

test('beyond the free limit', async ({ page, signIn, inspectPage }) => {
  await signIn({ scarves: createNumberedScarves(10) });
  await clickLink(page, 'Add a scarf');
  await getField(page, 'Design name').fill('Grandmother’s square');
  await clickButton(page, 'Save');
  await inspectPage('detail-locked-saved', 'beyond your first ten');
  await page.goto('/lookbook?q=zebra');
  await inspectPage('lookbook-empty', 'Nothing to leaf through');
});

test('notices about missing scarves', async ({ page, signIn, inspectPage }) => {
  const { email } = await signIn({ scarves: createNumberedScarves(12) });
  await grantPremium(email, Date.now());
  await callObjectStore(page, 'silkfold', 'put', '{', 'scarf:truncated');
  await page.reload();
  await inspectPage('gallery-premium-ended-unreadable', 'Premium has ended');
});

test('thousands of scarves', async ({ page, signIn, inspectPage }) => {
  await signIn({ isPremium: true });
  await clickLink(page, 'Import a spreadsheet');
  await chooseFile(page, 'Choose a file', generateCsv(5_000));
  // Offline, the rows never reach the dev backend.
  await page.context().setOffline(true);
  await clickButton(page, 'Preview');
  await clickButton(page, 'Import 5,000 scarves');
  await clickLink(page, 'View collection');
  await inspectPage('gallery-thousands', /^5,000 scarves$/);
  await clickLink(page, 'Table');
  await page.getByRole('table').waitFor();
  await inspectPage('table-thousands', /^5,000 scarves$/);
});
