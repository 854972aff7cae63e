import type { Page } from '@playwright/test';

import { pressButton } from './preview';

export function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Picks `filePaths` in the library, and returns without waiting for their import. */
export async function pickPhotos(page: Page, filePaths: string[]) {
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(filePaths);
}

export async function importPhotos(page: Page, filePaths: string[]) {
  await pickPhotos(page, filePaths);
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
}

export async function openScarfEditor(page: Page, designName: string) {
  await pressButton(page, designName);
  await pressButton(page, 'Edit');
}
