import { expect, test } from './fixtures';
import { expectNoAxeViolations } from './utils/accessibility';
import { createPageInspector, PAGE_SCENARIOS } from './utils/pageScenarios';

const MIN_VIEWPORT = { width: 320, height: 568 };

async function expectNoHorizontalOverflow(page) {
  const viewport = page.viewportSize();
  await page.setViewportSize(MIN_VIEWPORT);
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', MIN_VIEWPORT.width);
  await page.setViewportSize(viewport);
}

for (const [title, runScenario] of Object.entries(PAGE_SCENARIOS)) {
  test(`passes axe in both themes and fits 320 px: ${title}`, async ({ page, signIn }) => {
    test.slow();
    const inspectPage = createPageInspector(page, (name) =>
      test.step(name, async () => {
        await expectNoAxeViolations(page);
        await expectNoHorizontalOverflow(page);
      }),
    );

    await runScenario({ page, signIn, inspectPage });
  });
}

test('operates the account menu by keyboard and returns the focus to it', async ({
  page,
  signIn,
}) => {
  await signIn();
  const accountButton = page.getByRole('button', { name: 'Account' });
  await accountButton.press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Settings' })).toBeFocused();

  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alertdialog', { name: 'Sign out?' })).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(accountButton).toBeFocused();
});
