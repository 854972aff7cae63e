import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { clickButton } from './actions';

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).and(page.locator('input, textarea, select'));
}

export function getThumbnail(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function createDataTransfer(page: Page, filePaths: string[]) {
  const files = await Promise.all(
    filePaths.map(async (filePath) => ({
      name: path.basename(filePath),
      bytes: new Uint8Array(await readFile(filePath)),
    })),
  );
  await getField(page, 'Design name').waitFor();
  return page.evaluateHandle((transferredFiles) => {
    const dataTransfer = new DataTransfer();
    transferredFiles.forEach(({ name, bytes }) => dataTransfer.items.add(new File([bytes], name)));
    return dataTransfer;
  }, files);
}

function waitForImport(page: Page) {
  return page.getByRole('progressbar').waitFor({ state: 'detached' });
}

export async function dropPhotos(page: Page, filePaths: string[]) {
  const dataTransfer = await createDataTransfer(page, filePaths);
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer });
  await waitForImport(page);
}

export async function pastePhotos(page: Page, filePaths: string[]) {
  await page.evaluate(
    (clipboardData) =>
      document.activeElement.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true }),
      ),
    await createDataTransfer(page, filePaths),
  );
  await waitForImport(page);
}

export async function choosePhotos(page: Page, filePaths: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Add photos');
  await (await fileChooser).setFiles(filePaths);
  await waitForImport(page);
}
