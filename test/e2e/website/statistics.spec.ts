import { expect, test } from './fixtures';
import { expectNoAxeViolations } from './utils/accessibility';
import { clickLink, getCardLinks } from './utils/actions';
import { createPageInspector } from './utils/pageScenarios';
import { STATISTICS_SCENARIOS } from './utils/statisticsScenario';

const SCARVES = [
  { designName: 'Rose', year: 1991, acquiredOn: '2024-05-01', priceMinor: 24_000, currency: 'EUR' },
  { designName: 'Carte', year: 1999, acquiredOn: '2020-05-01' },
  { designName: 'Paon', year: 2005 },
];

test('opens the collection filtered to the years of a decade', async ({ page, signIn }) => {
  await signIn({ scarves: SCARVES, isPremium: true });
  await clickLink(page, 'Statistics');

  await clickLink(page, '1990s 2');

  await expect(getCardLinks(page)).toHaveText(['Rose', 'Carte']);
});

test('opens a designer beyond the first ten', async ({ page, signIn }) => {
  const scarves = [...'ABCDEFGHIJKL'].map((designer) => ({
    designName: `By ${designer}`,
    designer,
  }));
  await signIn({ scarves, isPremium: true });
  await clickLink(page, 'Statistics');

  await page.getByRole('button', { name: '2 other designers' }).click();
  await clickLink(page, 'L 1');

  await expect(getCardLinks(page)).toHaveText(['By L']);
});

test('shows a free user a teaser with no figure', async ({ page, signIn }) => {
  await signIn({ scarves: SCARVES });

  await clickLink(page, 'Statistics');

  await expect(page.getByRole('main')).toHaveText(/^\D+See Premium$/);
});

for (const [title, runScenario] of Object.entries(STATISTICS_SCENARIOS)) {
  test(`passes axe in both themes: ${title}`, async ({ page, signIn }) => {
    test.slow();
    const inspectPage = createPageInspector(page, () => expectNoAxeViolations(page));

    await runScenario({ page, signIn, inspectPage });
  });
}
