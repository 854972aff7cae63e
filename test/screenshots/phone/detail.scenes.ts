import { RETENTION_MS } from '@silkfold/core/collection/recentlyDeleted';

import { purgeScarf } from '../../../functions/src/purge/expiredScarves';
import { signIn } from '../../e2e/phone/accountActions';
import { patchStoredEntries, selectView } from '../../e2e/phone/collectionControls';
import { getInput } from '../../e2e/phone/editor';
import { openPreview, openTab, pressButton, pullDown, runDevAction } from '../../e2e/phone/preview';
import { getAdminFirestore } from '../../runner/admin';
import { createTestEmail } from '../../runner/testBackend';
import { captureScene, definePhoneScene } from '../phoneScene';

const LONGEST_SCARF = {
  designName: ''.padEnd(120, 'Les Très Riches Heures du Jardin de Samarcande '),
  designer: ''.padEnd(200, 'Maëlle Orsavelle-Brévannec et Théophile Varnecourt, '),
  size: 'other',
  sizeOther: ''.padEnd(200, 'About 88 by 91 centimetres, measured flat. '),
  source: ''.padEnd(200, 'The second stall on the left at the Saturday market. '),
  notes: ''.padEnd(10_000, 'She wore it to every winter concert, knotted at the collar. '),
  status: 'rehome',
  priceMinor: 999_999_999_999,
  currency: 'EUR',
  photoFileNames: Array(10).fill('syncope-no-7.jpg'),
};

function scrollToFootnote(page) {
  return page.getByText(/^Added /).evaluate((footnote) => footnote.scrollIntoView());
}

async function openRecentlyDeleted(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Recently deleted');
}

/** Purges the only scarf of the account, as the daily job does after RETENTION_MS. */
async function purgeDeletedScarf(email) {
  const firestore = getAdminFirestore();
  const accounts = await firestore.collection('accounts').where('email', '==', email).get();
  const ownerId = accounts.docs[0].id;
  const scarves = await firestore.collection('scarves').where('ownerId', '==', ownerId).get();
  await purgeScarf({ firestore, time: Date.now() + RETENTION_MS }, scarves.docs[0].ref);
}

definePhoneScene('detail-deleted-undo', { sampleCount: 3 }, async (page) => {
  await pressButton(page, 'Rose des Vents d’Ouessant');
  await captureScene(page, 'detail');
  await pressButton(page, 'Enlarge photograph 1 of 3');
  await captureScene(page, 'photo-viewer');
  await page.mouse.dblclick(160, page.viewportSize().height / 2);
  await captureScene(page, 'photo-viewer-zoomed');
  await pressButton(page, 'Close');
  await scrollToFootnote(page);
  await captureScene(page, 'detail-scrolled');
  await pressButton(page, 'Delete scarf');
  await captureScene(page, 'detail-delete');
  await pressButton(page, 'Delete');
});

definePhoneScene(
  'detail-name-only',
  { scarves: [{ designName: 'Grandmother’s square' }, LONGEST_SCARF] },
  async (page) => {
    await captureScene(page, 'collection-longest-text');
    await selectView(page, 'List');
    await captureScene(page, 'collection-list-longest-text');
    await pressButton(page, /^Les Très Riches/);
    await captureScene(page, 'detail-longest-text');
    await pressButton(page, 'Enlarge photograph 1 of 10');
    await page.getByRole('radio', { name: 'Photograph 6' }).click();
    await captureScene(page, 'photo-viewer-ten-photos');
    await pressButton(page, 'Close');
    await pressButton(page, 'Edit');
    await getInput(page, 'Design name').fill(`${LONGEST_SCARF.designName} Jardin`);
    await pressButton(page, 'Save');
    await captureScene(page, 'editor-longest-text');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Discard');
    await scrollToFootnote(page);
    await captureScene(page, 'detail-longest-text-scrolled');
    await pressButton(page, 'Back');
    await pressButton(page, 'Grandmother’s square');
  },
);

definePhoneScene('editor-downloading', { sampleCount: 2 }, async (page) => {
  await patchStoredEntries(page, { photo: { fileName: null, thumbnailFileName: null } });
  await captureScene(page, 'collection-downloading');
  await pressButton(page, 'Carte du Ciel d’Hiver');
  await captureScene(page, 'detail-downloading');
  await pressButton(page, 'Lookbook');
  await captureScene(page, 'lookbook-downloading');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit');
});

definePhoneScene('photo-viewer-missing-file', { sampleCount: 1 }, async (page) => {
  await patchStoredEntries(page, { photo: { fileName: 'missing.jpg', thumbnailFileName: null } });
  await pressButton(page, 'Carte du Ciel d’Hiver');
  await captureScene(page, 'detail-missing-file');
  await pressButton(page, 'Enlarge photograph 1 of 3');
});

definePhoneScene('recently-deleted-empty', {}, openRecentlyDeleted);

definePhoneScene('recently-deleted-longest-text', { scarves: [LONGEST_SCARF] }, async (page) => {
  await pressButton(page, /^Les Très Riches/);
  await pressButton(page, 'Delete scarf');
  await pressButton(page, 'Delete');
  await openRecentlyDeleted(page);
});

definePhoneScene('detail-locked', { sampleCount: 3 }, async (page) => {
  const newerScarves = Array(10).fill({ designName: 'Syncope', acquiredOn: '2026-01-01' });
  await patchStoredEntries(page, { scarf: { deletedAt: Date.now() } });
  await runDevAction(page, 'addScarves', newerScarves);
  await openRecentlyDeleted(page);
  await pressButton(page, 'Restore Cœur de Pivoine');
  await captureScene(page, 'recently-deleted');
  await pressButton(page, 'View');
});

definePhoneScene('detail-not-found', { sampleCount: 1 }, async (page) => {
  const email = createTestEmail();
  await page.route(/full\.jpg\?/, (route) => route.fulfill({ status: 500 }));
  await signIn(page, email);
  await openTab(page, 'Collection');
  await pressButton(page, 'Carte du Ciel d’Hiver');
  await page.getByRole('button', { name: 'Retry', disabled: false }).waitFor();
  await scrollToFootnote(page);
  await captureScene(page, 'detail-upload-failed');

  const secondPhone = await page.context().browser().newPage();
  await openPreview(secondPhone);
  await signIn(secondPhone, email);
  await openTab(secondPhone, 'Collection');
  await pressButton(secondPhone, 'Carte du Ciel d’Hiver');
  await pressButton(secondPhone, 'Delete scarf');
  await Promise.all([secondPhone.waitForResponse(/:commit/), pressButton(secondPhone, 'Delete')]);
  await secondPhone.close();
  await pullDown(page);
  await page.getByText('This scarf was deleted').waitFor();
  await captureScene(page, 'detail-deleted-by-sync');

  await purgeDeletedScarf(email);
  await pullDown(page);
  await page.getByText('We can’t find that scarf').waitFor();
});
