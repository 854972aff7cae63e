import { test, type Page } from '@playwright/test';

import { openPreview } from '../e2e/phone/preview';

const INSETS_BY_WIDTH = {
  320: { top: 20, bottom: 0 },
  390: { top: 47, bottom: 34 },
  820: { top: 24, bottom: 20 },
};
const TRANSITION_TIMEOUT_MS = 600;

/** Saves the page as screenshots/<project>/<name>.png once its transitions have ended. */
export async function captureScene(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    animations: 'disabled',
  });
}

/** Declares a screenshot of the phone app. `device` holds the options of openPreview. */
export function definePhoneScene(
  name: string,
  device: object,
  prepareScene?: (page: Page) => Promise<unknown>,
) {
  test(name, async ({ page, viewport }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: INSETS_BY_WIDTH[viewport.width],
    });
    await openPreview(page, { ...device, fontScale: test.info().project.metadata.fontScale });
    await prepareScene?.(page);
    await captureScene(page, name);
  });
}
