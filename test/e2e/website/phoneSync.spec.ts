import { expect, test as websiteTest } from './fixtures';
import { createNumberedScarves } from './utils/accounts';
import {
  clickButton,
  clickLink,
  deleteScarf,
  getCardLinks,
  getPageHeading,
  readImageWidths,
  syncNow,
  waitForSync,
} from './utils/actions';
import { dropPhotos, getField } from './utils/editor';
import { signIn as signInOnPhone, waitForSyncedPill } from '../phone/accountActions';
import { getCards } from '../phone/collectionControls';
import { getInput, openScarfEditor } from '../phone/editor';
import {
  openPreview,
  openTab,
  PHONE_CONTEXT_OPTIONS,
  pressButton,
  pullDown,
} from '../phone/preview';

const test = websiteTest.extend({
  /** Opens the phone's preview with the options of openPreview, and signs it in as `email`. */
  async openPhone({ browser }, provideFixture) {
    const phone = await browser.newPage(PHONE_CONTEXT_OPTIONS);
    await provideFixture(async (email, deviceOptions) => {
      await openPreview(phone, deviceOptions);
      await signInOnPhone(phone, email);
      await waitForSyncedPill(phone);
      return phone;
    });
    await phone.close();
  },
});

async function renameOnWebsite(page, designName, newDesignName) {
  await clickLink(page, designName);
  await clickLink(page, 'Edit');
  await getField(page, 'Design name').fill(newDesignName);
  await clickButton(page, 'Save');
  await expect(getPageHeading(page)).toHaveText(newDesignName);
}

async function renameOnPhone(phone, designName, newDesignName) {
  await openScarfEditor(phone, designName);
  await getInput(phone, 'Design name').fill(newDesignName);
  await pressButton(phone, 'Save');
  await pressButton(phone, 'Back');
}

test('shows the phone’s scarf and photo on the website', async ({ page, signIn, openPhone }) => {
  const { email } = await signIn();
  await openPhone(email, {
    scarves: [{ designName: 'Rose', photoFileNames: ['rose-des-vents.jpg'] }],
  });

  await syncNow(page);
  await clickLink(page, 'Rose');

  await expect.poll(() => readImageWidths(page)).toEqual([400, 1200]);
});

test('shows the website’s new scarf and dropped photo on the phone after pull-down', async ({
  page,
  signIn,
  openPhone,
}) => {
  const phone = await openPhone((await signIn()).email);
  await clickLink(page.getByRole('main'), 'Add a scarf');
  await dropPhotos(page, ['dev/sample-collection/carte-du-ciel.jpg']);
  await getField(page, 'Design name').fill('Carte du Ciel');
  await clickButton(page, 'Save');
  await expect(page.getByText(/^Added .* Synced$/)).toBeVisible();

  await pullDown(phone);

  await expect(getCards(phone)).toHaveText([/Carte du Ciel/]);
  await expect.poll(() => readImageWidths(getCards(phone))).toContain(400);
});

test('keeps the later edit on both, although the earlier one syncs last', async ({
  page,
  signIn,
  openPhone,
}) => {
  const { email } = await signIn({ scarves: createNumberedScarves(1) });
  const phone = await openPhone(email);
  await phone.context().setOffline(true);
  await renameOnPhone(phone, 'Scarf 1', 'Earlier edit');
  await renameOnWebsite(page, 'Scarf 1', 'Later edit');
  await waitForSync(page);

  await phone.context().setOffline(false);
  await pullDown(phone);

  await expect(getCards(phone)).toHaveText([/Later edit/]);
  await syncNow(page);
  await expect(getPageHeading(page)).toHaveText('Later edit');
});

test('removes a scarf deleted on the website from the phone', async ({
  page,
  signIn,
  openPhone,
}) => {
  const { email } = await signIn({ scarves: createNumberedScarves(2) });
  const phone = await openPhone(email);
  await deleteScarf(page, 'Scarf 1');
  await waitForSync(page);

  await pullDown(phone);

  await expect(getCards(phone)).toHaveText([/Scarf 2/]);
});

test('lifts the website’s limit after a purchase on the phone', async ({
  page,
  signIn,
  openPhone,
}) => {
  const { email } = await signIn({ scarves: createNumberedScarves(12) });
  const phone = await openPhone(email);
  await expect(getCardLinks(page)).toHaveCount(10);
  await openTab(phone, 'Settings');
  await pressButton(phone, /^Silkfold Premium/);

  await Promise.all([
    phone.waitForResponse(/claimEntitlement/),
    pressButton(phone, /^Buy Premium/),
  ]);
  await syncNow(page);

  await expect(getCardLinks(page)).toHaveCount(12);
});
