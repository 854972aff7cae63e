import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs axe on the page in the light and in the dark theme. */
export async function expectNoAxeViolations(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    // Without reduced motion, axe could measure a colour in the middle of a transition.
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    // The default mode opens a second tab for frames, of which the website has none.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id} at ${node.target}: ${node.failureSummary}`),
    );
    expect(failures, `axe violations in the ${colorScheme} theme`).toEqual([]);
  }
}
