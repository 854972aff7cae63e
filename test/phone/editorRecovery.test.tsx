import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '../fakes/createFakeStorage';
import {
  openEditor,
  openNewScarf,
  pickImages,
  readStoredEntries,
  saveScarfAs,
} from '../utils/editorActions';
import { createSourceImages } from '../utils/openTestEditor';
import { advanceTime, enterText, pressButton, renderApp, restartApp } from '../utils/renderApp';
import { createTestEntries, createTestEntry } from '../utils/testEntries';

/** Relaunches on a copy of the storage, so that nothing written while unmounting counts. */
async function killAndRelaunch(services) {
  const relaunchedServices = {
    ...services,
    storage: createFakeStorage(new Map(services.storage.values)),
  };
  await restartApp(relaunchedServices);
  return relaunchedServices;
}

it('reopens a new scarf with its text and photos', async () => {
  const services = await openNewScarf();
  await pickImages(services, createSourceImages(2));
  await enterText('Notes', 'Found in Venice');
  await advanceTime(500);

  const relaunchedServices = await killAndRelaunch(services);
  await saveScarfAs('Rose');

  const [{ scarf, photos }] = await readStoredEntries(relaunchedServices);
  expect(scarf.notes).toBe('Found in Venice');
  expect(photos).toHaveLength(2);
});

it('applies a reopened edit to the same scarf', async () => {
  const entry = createTestEntry({ designName: 'Rose' });
  const services = await renderApp({ entries: [entry] });
  await openEditor('Rose');
  await enterText('Year', '1974');
  await advanceTime(500);

  const relaunchedServices = await killAndRelaunch(services);
  await pressButton('Save');

  expect(await readStoredEntries(relaunchedServices)).toMatchObject([
    { id: entry.id, scarf: { year: 1974 } },
  ]);
});

it('makes one scarf of a form that was killed just after its save was stored', async () => {
  const services = await openNewScarf();
  await pickImages(services, createSourceImages(1));
  jest
    .spyOn(services.storage, 'removeItems')
    .mockRejectedValue(new Error('The process was killed'));
  await saveScarfAs('Rose');

  const relaunchedServices = await killAndRelaunch(services);
  await saveScarfAs('Rose');

  expect(await readStoredEntries(relaunchedServices)).toMatchObject([
    { scarf: { designName: 'Rose' }, photos: [{ deletedAt: null }] },
  ]);
});

it('finishes a photo import that was interrupted', async () => {
  const services = await openNewScarf();
  services.photoEncoder.pauseEncoding('image-2');
  await pickImages(services, createSourceImages(3));
  await screen.findByRole('progressbar', { name: 'Adding photograph 2 of 3' });

  const relaunchedServices = await killAndRelaunch(services);
  await saveScarfAs('Rose');

  expect((await readStoredEntries(relaunchedServices))[0].photos).toHaveLength(3);
  expect(services.photoFiles.files.size).toBe(6);
});

it('adds the photos that were picked after Android had destroyed the activity', async () => {
  const services = await openNewScarf();
  await pickImages(services, new Promise(() => undefined));
  services.photoLibrary.getUndeliveredImages.mockResolvedValueOnce(createSourceImages(2));

  await killAndRelaunch(services);

  expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
});

it('does not reopen a form that was saved', async () => {
  const services = await openNewScarf();
  await pickImages(services, createSourceImages(1));
  await saveScarfAs('Rose');

  await killAndRelaunch(services);
  await advanceTime(500);

  expect(screen.getByRole('button', { name: 'Add a scarf' })).toBeOnTheScreen();
});

it('deletes an abandoned file shortly after launch', async () => {
  const { photoFiles } = await renderApp({ entries: createTestEntries(1) });
  photoFiles.files.set('abandoned.jpg', { bytes: new Uint8Array(1), modifiedAt: 0 });

  await advanceTime(20_000);

  expect(photoFiles.files.size).toBe(0);
});
