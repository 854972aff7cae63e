import { screen } from '@testing-library/react-native';

import { loadTestStores } from './loadTestStores';
import { enterText, pressButton, renderApp } from './renderApp';

/** Launches the app with the options of renderApp, opens the editor on a new scarf and returns the services. */
export async function openNewScarf(options) {
  const services = await renderApp(options);
  await pressButton('Add a scarf');
  return services;
}

export async function openEditor(designName) {
  await pressButton(designName);
  await pressButton('Edit');
}

export async function pickImages(services, images) {
  services.photoLibrary.pickImages.mockResolvedValueOnce(images);
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

/** Names the scarf, saves it and returns Detail's heading. */
export async function saveScarfAs(designName) {
  await enterText('Design name', designName);
  await pressButton('Save');
  return screen.findByRole('heading', { name: designName });
}

/** Reads the collection from storage, as the next launch would. */
export async function readStoredEntries(services) {
  const { stores } = await loadTestStores({ services });
  return stores.query.getState().sortedEntries;
}
