import { signIn, waitForSyncedPill } from '../../e2e/phone/accountActions';
import { patchStoredEntries } from '../../e2e/phone/collectionControls';
import { openTab, pressButton, setDevSwitches } from '../../e2e/phone/preview';
import { createTestEmail } from '../../runner/testBackend';
import { captureScene, definePhoneScene } from '../phoneScene';

async function openExport(page) {
  await openTab(page, 'Statistics');
  await pressButton(page, 'Export');
}

function markPhotosNotDownloaded(page) {
  return patchStoredEntries(page, { photo: { fileName: null } });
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

definePhoneScene('export-missing-files', { isPremium: true, sampleCount: 1 }, async (page) => {
  await patchStoredEntries(page, { photo: { fileName: 'missing.jpg' } });
  await openExport(page);
  await page.getByRole('radio', { name: 'Full backup' }).click();
  await pressButton(page, 'Export backup');
  await page.getByText('couldn’t be opened').scrollIntoViewIfNeeded();
});
