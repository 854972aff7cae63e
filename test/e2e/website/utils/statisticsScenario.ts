import { SAMPLE_SCARVES } from './accounts';
import { clickButton, clickLink } from './actions';
import { BUCKET_URL_PATTERN, respondNotFound } from './routes';
import { generateScarves } from '../../../../dev/data/generateScarves';
import { EXTREME_SPEND_SCARVES } from '../../../utils/statisticsScarves';

const LARGE_COLLECTION = generateScarves(260).map((scarf) => ({ ...scarf, photoFileNames: [] }));

/** The states of Statistics and Export, in the form of PAGE_SCENARIOS. */
export const STATISTICS_SCENARIOS = {
  async 'statistics and export without Premium'({ page, signIn, inspectPage }) {
    await signIn();
    await clickLink(page, 'Statistics');
    await inspectPage('statistics-teaser', 'See Premium');
    await page.goto('/export');
    await inspectPage('export-locked', 'See Premium');
  },

  async 'statistics and export without scarves'({ page, signIn, inspectPage }) {
    await signIn({ isPremium: true });
    await clickLink(page, 'Statistics');
    await inspectPage('statistics-empty', 'Nothing to count yet');
    await page.goto('/export');
    await inspectPage('export-empty', 'Nothing to export yet');
  },

  async 'statistics and export of the sample collection'({ page, signIn, inspectPage }) {
    await signIn({ scarves: SAMPLE_SCARVES, isPremium: true });
    await clickLink(page, 'Statistics');
    await inspectPage('statistics', '€1,805.00');
    await page.getByText('2020s').scrollIntoViewIfNeeded();
    await inspectPage('statistics-breakdowns', 'Decades');
    await page.goto('/export');
    await inspectPage('export', '16 pages');
    const heldRoutes = [];
    await page.route(BUCKET_URL_PATTERN, (route) => heldRoutes.push(route));
    await clickButton(page, 'Export PDF');
    await inspectPage('export-running', 'Preparing page 1 of 16');
    await page.route(BUCKET_URL_PATTERN, (route) => route.abort());
    await Promise.all(heldRoutes.map((route) => route.abort()));
    await inspectPage('export-failed', 'The export didn’t finish');
    await page.route(BUCKET_URL_PATTERN, respondNotFound);
    await clickButton(page, 'Retry');
    await inspectPage('export-covers-missing', 'Export anyway');
    await page.keyboard.press('Escape');
    await page.getByRole('radio', { name: 'CSV spreadsheet' }).check();
    await inspectPage('export-csv', '16 rows');
  },

  async 'statistics and export of a large collection'({ page, signIn, inspectPage }) {
    await signIn({ scarves: [...LARGE_COLLECTION, ...EXTREME_SPEND_SCARVES], isPremium: true });
    await clickLink(page, 'Statistics');
    await inspectPage('statistics-large', 'other designers');
    await page.getByText('other designers').scrollIntoViewIfNeeded();
    await inspectPage('statistics-large-breakdowns', 'other designers');
    await page.goto('/export');
    await page.getByLabel('Volume').selectOption({ index: 1 });
    await inspectPage('export-volumes', '22 pages');
  },
};
