import { signIn, waitForSyncedPill } from '../../e2e/phone/accountActions';
import { openTab, pressButton, runDevAction, setDevSwitches } from '../../e2e/phone/preview';
import { createTestEmail } from '../../runner/testBackend';
import { captureScene, definePhoneScene } from '../phoneScene';

async function openExport(page) {
  await openTab(page, 'Statistics');
  await pressButton(page, 'Export');
}

async function markPhotosNotDownloaded(page) {
  await page.evaluate(async () => {
    const { storage } = window.devDevice.services;
    const items = await storage.getItemsByPrefix('scarf:');
    await storage.setItems(
      items.map(({ key, value }) => ({
        key,
        value: value.replace(/"fileName":"[^"]+"/g, '"fileName":null'),
      })),
    );
  });
  await runDevAction(page, 'restartApp');
}

definePhoneScene('export-empty', { isPremium: true }, openExport);

definePhoneScene('export-volumes', { isPremium: true, generatedCount: 600 }, openExport);

definePhoneScene('export-running', { isPremium: true, sampleCount: 16 }, async (page) => {
  await openExport(page);
  await captureScene(page, 'export');
  await page.evaluate(() => {
    let callCount = 0;
    window.devDevice.services.pdfPrinter.createCoverUri = () =>
      new Promise((resolve) => ++callCount < 9 && resolve(''));
  });
  await pressButton(page, 'Export PDF');
});

definePhoneScene(
  'export-premium-ended',
  { isPremium: true, scarves: [{ designName: 'Rose' }] },
  async (page) => {
    await openExport(page);
    await setDevSwitches(page, { isDiskFull: true });
    await page.getByRole('radio', { name: 'CSV spreadsheet' }).click();
    await pressButton(page, 'Export CSV');
    await captureScene(page, 'export-failed');
    await page.evaluate(() =>
      window.devDevice.billing.setState(({ purchase }) => ({
        purchase: { ...purchase, isPremium: false },
      })),
    );
    // Reconnecting rechecks the purchase.
    await setDevSwitches(page, { isDiskFull: false, isOffline: true });
    await setDevSwitches(page, { isOffline: false });
  },
);

definePhoneScene(
  'export-covers-not-downloaded',
  { isPremium: true, sampleCount: 3 },
  async (page) => {
    await markPhotosNotDownloaded(page);
    await openExport(page);
  },
);

definePhoneScene('export-offline', { isPremium: true, sampleCount: 1 }, async (page) => {
  await signIn(page, createTestEmail());
  await waitForSyncedPill(page);
  await setDevSwitches(page, { isOffline: true });
  await markPhotosNotDownloaded(page);
  await openExport(page);
  await page.getByRole('button', { name: 'Download now' }).waitFor();
});
