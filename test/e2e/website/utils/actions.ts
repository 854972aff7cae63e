import { expect, test, type Page } from '@playwright/test';

import { readSignInCode } from '../../../runner/testBackend';

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function clickLink(scope, name) {
  return scope.getByRole('link', { name, exact: true }).click();
}

export async function requestCode(page: Page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await clickButton(page, 'Send code');
  await getCodeInput(page).waitFor();
}

export function getCodeInput(page: Page) {
  return page.getByRole('textbox', { name: 'Six-digit code' });
}

export async function submitSignInForm(page: Page, email) {
  await requestCode(page, email);
  await getCodeInput(page).fill(await readSignInCode(email));
}

export function getSyncPill(page: Page) {
  return page.getByTitle('Sync now');
}

/** A pull's duration depends on the collection's size, so only the test's own timeout applies. */
export function waitForSync(page: Page) {
  return expect(getSyncPill(page)).toHaveText(/^Synced/, { timeout: test.info().timeout });
}

export async function syncNow(page: Page) {
  await getSyncPill(page).click();
  await waitForSync(page);
}

/** Returns the name links of the gallery's mounted cards. */
export function getCardLinks(page: Page) {
  return page.getByRole('list', { name: 'Scarves', exact: true }).getByRole('link');
}

export function getPageHeading(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

export async function chooseAccountMenuItem(page: Page, name) {
  await clickButton(page, 'Account');
  await page.getByRole('menuitem', { name }).click();
}

export function answerDialog(page: Page, buttonName) {
  return clickButton(page.getByRole('alertdialog'), buttonName);
}

export async function selectScarves(page: Page, names) {
  await clickButton(page, 'Select scarves');
  for (const name of names) await page.getByRole('main').getByText(name, { exact: true }).click();
}

export async function changeSelectedStatus(page: Page, statusLabel) {
  await clickButton(page, 'Change status');
  await page.getByRole('menuitem', { name: statusLabel }).click();
}

export async function changeStatus(page: Page, name, statusLabel) {
  await selectScarves(page, [name]);
  await changeSelectedStatus(page, statusLabel);
  await expect(getCard(page, name)).toContainText(statusLabel);
}

export function getCard(page: Page, name) {
  return page.getByRole('listitem').filter({ has: page.getByText(name, { exact: true }) });
}

export async function deleteScarf(page: Page, name) {
  await clickLink(page, name);
  await clickButton(page, 'Delete');
  await answerDialog(page, 'Delete');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
}

/** Returns the intrinsic width of each image in `scope`, which is 0 until it has been decoded. */
export function readImageWidths(scope) {
  return scope.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth));
}
