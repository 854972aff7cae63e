import type { Page } from '@playwright/test';

import { pressButton } from './phone/preview';

/** Presses a button that opens the file chooser, and answers it with `content`. */
export async function chooseFile(page: Page, buttonName, content, name = 'My scarves.csv') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
