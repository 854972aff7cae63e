import type { Page } from '@playwright/test';

const PREVIEW_URL = process.env.SILKFOLD_PREVIEW_URL ?? 'http://localhost:8081';

export const PHONE_CONTEXT_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };

/** Opens the phone's browser preview and fills its device through the dev controls. */
export async function openPreview(
  page: Page,
  { sampleCount = 0, generatedCount = 0, scarves = [], isPremium = false, fontScale = null } = {},
) {
  // Metro would reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const url = new URL(PREVIEW_URL);
  if (fontScale) url.searchParams.set('fontScale', fontScale);
  await page.goto(url.href);
  await waitForApp(page);
  if (isPremium) await runDevAction(page, 'buyPremium');
  if (sampleCount > 0) await runDevAction(page, 'addSampleScarves', sampleCount);
  if (generatedCount > 0) await runDevAction(page, 'addGeneratedScarves', generatedCount);
  if (scarves.length > 0) await runDevAction(page, 'addScarves', scarves);
}

/** Calls a method of DevDevice, and waits for the restart that follows it. */
export async function runDevAction(page: Page, action: string, argument?: unknown) {
  await page.evaluate(([name, value]) => window.devDevice[name](value), [action, argument]);
  await waitForApp(page);
}

export function setDevSwitches(page: Page, switches: Record<string, boolean>) {
  return page.evaluate((state) => window.devDevice.switches.setState(state), switches);
}

export function setFakeBilling(page: Page, changes: object) {
  return page.evaluate((state) => window.devDevice.billing.setState(state), changes);
}

export function pullDown(page: Page) {
  return page.evaluate(() => window.dispatchEvent(new Event('silkfold-pull-down')));
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

function waitForApp(page: Page) {
  return page.locator('[role="tablist"]').waitFor({ state: 'attached' });
}
