import { openTab, pressButton } from '../../e2e/phone/preview';
import { EXTREME_SPEND_SCARVES } from '../../utils/statisticsScarves';
import { captureScene, definePhoneScene } from '../phoneScene';

function openStatistics(page) {
  return openTab(page, 'Statistics');
}

function scrollToCard(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.parentElement.scrollIntoView());
}

definePhoneScene('statistics-teaser', { sampleCount: 3 }, openStatistics);

definePhoneScene('statistics-empty', { isPremium: true }, openStatistics);

definePhoneScene(
  'statistics-one-scarf',
  { isPremium: true, scarves: [{ designName: 'Rose' }] },
  openStatistics,
);

definePhoneScene(
  'statistics-longest-name',
  { isPremium: true, scarves: EXTREME_SPEND_SCARVES },
  async (page) => {
    await openStatistics(page);
    await captureScene(page, 'statistics-extreme-spend');
    await scrollToCard(page, 'Status');
  },
);

definePhoneScene('statistics-breakdowns', { isPremium: true, sampleCount: 16 }, async (page) => {
  await openStatistics(page);
  await captureScene(page, 'statistics');
  await scrollToCard(page, 'Decades');
});

definePhoneScene(
  'statistics-all-designers',
  { isPremium: true, generatedCount: 2000 },
  async (page) => {
    await openStatistics(page);
    await captureScene(page, 'statistics-large');
    await pressButton(page, 'See each year');
    await captureScene(page, 'statistics-all-years');
    await pressButton(page, 'Done');
    await scrollToCard(page, 'Designers');
    await captureScene(page, 'statistics-large-breakdowns');
    await pressButton(page, /other designers/);
  },
);
