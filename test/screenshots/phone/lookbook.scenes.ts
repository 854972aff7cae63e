import { pressButton } from '../../e2e/phone/preview';
import { captureScene, definePhoneScene } from '../phoneScene';

function openLookbook(page) {
  return page.getByRole('radio', { name: 'Lookbook' }).click();
}

definePhoneScene('lookbook-locked', { sampleCount: 12 }, async (page) => {
  await openLookbook(page);
  await pressButton(page, 'Show Cœur de Pivoine');
  await captureScene(page, 'lookbook');
  await pressButton(page, 'Show the locked count');
});

definePhoneScene(
  'lookbook-no-results',
  { scarves: [{ designName: 'Grandmother’s square' }] },
  async (page) => {
    await openLookbook(page);
    await captureScene(page, 'lookbook-no-photo');
    await pressButton(page, 'Close');
    await page.getByRole('searchbox').fill('zebra');
    await openLookbook(page);
  },
);

const longestScarf = {
  designName: 'Le Grand Voyage des Hirondelles '.repeat(4).slice(0, 120),
  notes: 'It travelled with us from Trieste to Tangier. '.repeat(200),
  photoFileNames: ['rose-des-vents-corner.jpg'],
};

definePhoneScene('lookbook-longest-text', { scarves: [longestScarf] }, openLookbook);
