import type { Page } from '@playwright/test';

import { runDevAction } from './preview';

export function getCards(page: Page) {
  return page.getByTestId('scarf-card');
}

export function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search your scarves' });
}

export function selectView(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

/** Holds the card until it is selected, since a busy page can take longer than any fixed delay. */
export async function longPressCard(page: Page, name: string) {
  await page.getByRole('button', { name }).hover();
  await page.mouse.down();
  await page.getByRole('checkbox', { name }).waitFor();
  await page.mouse.up();
}

export function scrollList(page: Page, offset: number) {
  return page.getByTestId('scarf-list').evaluate((list, top) => (list.scrollTop = top), offset);
}

/** Overwrites properties of every stored scarf and photo, then restarts the app. */
export async function patchStoredEntries(page: Page, patch: { scarf?: object; photo?: object }) {
  await page.evaluate(async ({ scarf, photo }) => {
    const { storage } = window.devDevice.services;
    for (const { key, value } of await storage.getItemsByPrefix('scarf:')) {
      const storedValue = JSON.parse(value);
      Object.assign(storedValue.data.scarf, scarf);
      storedValue.data.photos.forEach((storedPhoto) => Object.assign(storedPhoto, photo));
      await storage.setItems([{ key, value: JSON.stringify(storedValue) }]);
    }
  }, patch);
  await runDevAction(page, 'restartApp');
}
