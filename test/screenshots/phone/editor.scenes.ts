import { SAMPLE_SCARVES } from '../../../dev/data/sampleScarves';
import { getInput, importPhotos, openScarfEditor, pickPhotos } from '../../e2e/phone/editor';
import { pressButton, setDevSwitches } from '../../e2e/phone/preview';
import { getSamplePhotoPath } from '../../e2e/storedPhotos';
import { captureScene, definePhoneScene } from '../phoneScene';

const TEN_PHOTO_NAMES = SAMPLE_SCARVES.slice(0, 10).map((scarf) => scarf.photoFileNames[0]);

function scrollToTop(locator) {
  return locator.evaluate((element) => element.parentElement.scrollIntoView());
}

definePhoneScene('editor-discard', { sampleCount: 16, isPremium: true }, async (page) => {
  await page.getByRole('searchbox').fill('pivoine');
  await openScarfEditor(page, 'Cœur de Pivoine');
  await captureScene(page, 'editor');

  await pressButton(page, 'Photo 2');
  await captureScene(page, 'editor-photo-actions');
  await pressButton(page, 'Done');

  await getInput(page, 'Source').fill('Le T');
  await scrollToTop(page.getByRole('heading', { name: 'Acquisition' }));
  await captureScene(page, 'editor-scrolled');

  await pressButton(page, 'Acquisition date');
  await captureScene(page, 'editor-calendar');
  await pressButton(page, 'Cancel');
});

definePhoneScene('editor-full-disk', {}, async (page) => {
  await pressButton(page, 'Add a scarf');
  await captureScene(page, 'editor-new');

  await setDevSwitches(page, { isCameraDenied: true });
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await page.getByRole('button', { name: 'Add photo' }).hover();
  await page.mouse.wheel(0, -1000);
  await captureScene(page, 'editor-permission-denied');

  await getInput(page, 'Design name').fill('Jardin d’Hiver');
  await page.getByRole('radio', { name: 'Other' }).first().click();
  await getInput(page, 'Year').fill('1800');
  await getInput(page, 'Price').fill('12.345');
  await pressButton(page, 'Save');
  await captureScene(page, 'editor-errors');

  await getInput(page, 'Year').clear();
  await getInput(page, 'Price').clear();
  await setDevSwitches(page, { isDiskFull: true });
  await pressButton(page, 'Save');
});

definePhoneScene('editor-camera-review', {}, async (page) => {
  await pressButton(page, 'Add a scarf');
  await pressButton(page, 'Add photo');
  await captureScene(page, 'editor-photo-sources');
  await pressButton(page, 'Take a photo');
  await captureScene(page, 'editor-camera');
  await pressButton(page, 'Take the photo');
});

definePhoneScene('editor-camera-unavailable', {}, async (page) => {
  await page.evaluate(() => {
    window.devDevice.services.Viewfinder = ({ onError }) => void setTimeout(onError);
  });
  await pressButton(page, 'Add a scarf');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
  await page.getByText('The camera couldn’t start').waitFor();
});

definePhoneScene('editor-saving', { sampleCount: 12 }, async (page) => {
  await pressButton(page, 'Add a scarf');
  await getInput(page, 'Design name').fill('coeur de pivoine');
  await getInput(page, 'Designer').click();
  await captureScene(page, 'editor-notices');

  await importPhotos(page, ['test/photos/not-an-image.jpg', getSamplePhotoPath('carte-du-ciel')]);
  await captureScene(page, 'editor-photo-failure');

  await page.evaluate(() => {
    window.devDevice.services.photoEncoder.encodePhoto = () => new Promise(() => undefined);
  });
  await pickPhotos(page, ['rose-des-vents', 'syncope-no-7'].map(getSamplePhotoPath));
  await captureScene(page, 'editor-importing');
  await pressButton(page, 'Save');
});

definePhoneScene(
  'editor-ten-photos',
  { scarves: [{ designName: 'Le Grand Inventaire', photoFileNames: TEN_PHOTO_NAMES }] },
  (page) => openScarfEditor(page, 'Le Grand Inventaire'),
);
