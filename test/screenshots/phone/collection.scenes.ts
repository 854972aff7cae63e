import { signIn } from '../../e2e/phone/accountActions';
import {
  getSearchField,
  longPressCard,
  scrollList,
  selectView,
} from '../../e2e/phone/collectionControls';
import { openTab, pressButton, runDevAction, setDevSwitches } from '../../e2e/phone/preview';
import { createTestEmail } from '../../runner/testBackend';
import { captureScene, definePhoneScene } from '../phoneScene';

const PREMIUM_DEVICE = { sampleCount: 16, isPremium: true };
const SHEET_TRANSITION_TIMEOUT_MS = 1000;

/** A click during the sheet's transition would scroll its container and displace it. */
async function openSheet(page, buttonName) {
  await pressButton(page, buttonName);
  await page.getByRole('dialog').waitFor();
  await page.waitForTimeout(SHEET_TRANSITION_TIMEOUT_MS);
}

function toggleCheckbox(page, name) {
  return page.getByRole('checkbox', { name }).click();
}

definePhoneScene('collection-empty', {});

definePhoneScene('collection-no-results', PREMIUM_DEVICE, async (page) => {
  await captureScene(page, 'collection-gallery');
  await pressButton(page, /^Sort/);
  await captureScene(page, 'collection-sort');
  await page.getByRole('radio', { name: 'Name' }).click();
  await openSheet(page, 'Filter');
  await toggleCheckbox(page, '90 cm');
  await captureScene(page, 'collection-filter');
  await pressButton(page, /^Apply/);
  await selectView(page, 'List');
  await captureScene(page, 'collection-list-filtered');
  await openSheet(page, 'Filter by designer');
  await toggleCheckbox(page, 'Odile Brévannec');
  await captureScene(page, 'collection-filter-field');
  await pressButton(page, /^Apply/);
  await getSearchField(page).fill('tartan');
});

definePhoneScene(
  'collection-filter-no-designer',
  { generatedCount: 5000, isPremium: true },
  async (page) => {
    await captureScene(page, 'collection-thousands');
    await selectView(page, 'Lookbook');
    await captureScene(page, 'lookbook-thousands');
    await pressButton(page, 'Close');
    await openSheet(page, 'Filter');
    await pressButton(page, /^All \d+ designers/);
    await page.getByRole('dialog').getByRole('checkbox').nth(1).click();
    await captureScene(page, 'collection-filter-designers');
    await page.getByRole('searchbox', { name: 'Search designers' }).fill('nobody');
  },
);

definePhoneScene('collection-filter-empty', { scarves: [{ designName: 'Syncope' }] }, (page) =>
  openSheet(page, 'Filter by designer'),
);

definePhoneScene('collection-selection-undo', PREMIUM_DEVICE, async (page) => {
  await longPressCard(page, 'Le Bassin aux Carpes');
  await toggleCheckbox(page, 'L’Envolée de Juin');
  await captureScene(page, 'collection-selection');
  await selectView(page, 'List');
  await captureScene(page, 'collection-selection-list');
  await pressButton(page, 'Delete selected');
  await captureScene(page, 'collection-selection-delete');
  await setDevSwitches(page, { isDiskFull: true });
  await pressButton(page, 'Delete');
  await captureScene(page, 'collection-selection-failed');
  await setDevSwitches(page, { isDiskFull: false });
  await pressButton(page, 'Change status');
  await captureScene(page, 'collection-selection-status');
  await page.getByRole('radio', { name: 'Rehome' }).click();
});

definePhoneScene('collection-matches-locked', { sampleCount: 12 }, async (page) => {
  await scrollList(page, 10_000);
  await captureScene(page, 'collection-locked-banner');
  await getSearchField(page).fill('cachemire');
});

definePhoneScene('collection-premium-ended', PREMIUM_DEVICE, async (page) => {
  await runDevAction(page, 'refundPremium');
  await page.getByText('Premium has ended').waitFor();
});

definePhoneScene('collection-unreadable', { sampleCount: 1 }, async (page) => {
  await page.evaluate(() =>
    window.devDevice.services.storage.setItems([{ key: 'scarf:truncated', value: '{' }]),
  );
  await runDevAction(page, 'restartApp');
});

definePhoneScene('collection-first-sync', {}, async (page) => {
  await page.route(/:runQuery/, () => undefined);
  await signIn(page, createTestEmail());
  await openTab(page, 'Collection');
});
