import { CHANGE_FAILED_MESSAGE } from '@silkfold/core/content/collection';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ScrollView } from 'react-native';

import { renderGuestApp, signIn } from '../utils/accountActions';
import { getCardNames } from '../utils/collectionScreen';
import { openTab, pressButton, renderApp } from '../utils/renderApp';
import { renderSyncedApp } from '../utils/renderSyncedApp';
import { createTestEntry, createTestPhoto } from '../utils/testEntries';

const NOTES = 'Found in Venice on a wet afternoon.'.padEnd(10_000, '.');
const DAY_MS = 24 * 60 * 60 * 1000;

const entry = createTestEntry(
  {
    designName: 'Rose des Vents',
    designer: 'Théophile Varnecourt',
    size: '90',
    material: 'silk-twill',
    season: 'spring-summer',
    year: 1974,
    status: 'unsure',
    notes: NOTES,
    acquiredOn: '2019-10-08',
    source: 'Antichità Lunaspina',
    priceMinor: 24000,
    currency: 'EUR',
  },
  [createTestPhoto(), createTestPhoto({ width: 1536, height: 2048 })],
);

async function openDetail(openedEntry = entry) {
  const services = await renderApp({ entries: [openedEntry] });
  await pressButton(openedEntry.scarf.designName);
  return services;
}

async function deleteOpenScarf() {
  await pressButton('Delete scarf');
  await pressButton('Delete');
}

describe('content', () => {
  it('shows every field, and the notes in full', async () => {
    await openDetail();

    const expectedTexts = [
      'Rose des Vents',
      'Théophile Varnecourt',
      '90 cm',
      'Silk twill',
      'Spring–Summer',
      '1974',
      'Unsure',
      '8 October 2019',
      'Antichità Lunaspina',
      '€240.00',
      'On this device',
    ];
    expect(expectedTexts.filter((text) => screen.queryByText(text))).toEqual(expectedTexts);
    expect(screen.getByText(NOTES)).not.toHaveProp('numberOfLines');
  });

  it('marks the 7 empty fields of a scarf that has only a name', async () => {
    await openDetail(createTestEntry());

    expect(screen.getAllByText('Not recorded')).toHaveLength(7);
    expect(screen.getByRole('button', { name: 'Add a photograph' })).toBeOnTheScreen();
  });

  it('shows a placeholder for a photo that is not downloaded', async () => {
    const photo = createTestPhoto({ fileName: null, thumbnailFileName: null });

    await openDetail(createTestEntry({}, [photo]));

    expect(screen.getByLabelText('Photograph not downloaded yet')).toBeOnTheScreen();
  });

  it('explains a photo that is not downloaded in the photo viewer', async () => {
    const photo = createTestPhoto({ fileName: null, thumbnailFileName: null });
    await openDetail(createTestEntry({}, [photo]));

    await pressButton('Enlarge photograph 1 of 1');

    expect(screen.getByText('Photograph not downloaded yet')).toBeOnTheScreen();
  });

  it('explains a photo whose file fails to load', async () => {
    await openDetail(createTestEntry({}, [createTestPhoto({ thumbnailFileName: null })]));

    await fireEventAsync(screen.getByTestId('photo-carousel').findByType(Image), 'error');

    expect(screen.getByText('Photograph couldn’t be opened')).toBeOnTheScreen();
  });

  it('scrolls the photo viewer’s thumbnails to the current one of 10', async () => {
    const photos = Array.from({ length: 10 }, () => createTestPhoto());
    await openDetail(createTestEntry({}, photos));
    await pressButton('Enlarge photograph 1 of 10');

    await fireEventAsync(screen.getByLabelText('Test scarf, photograph 1'), 'indexChange', 9);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 333 });
  });

  it('opens the photo viewer at the pressed photo', async () => {
    await openDetail();

    await pressButton('Enlarge photograph 2 of 2');

    expect(screen.getByLabelText('Rose des Vents, photograph 2')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Photograph 2' })).toBeChecked();
  });
});

describe('deletion', () => {
  it('keeps the scarf when the confirmation is cancelled', async () => {
    await openDetail();

    await pressButton('Delete scarf');
    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Rose des Vents' })).toBeOnTheScreen();
  });

  it('returns to a collection without the scarf', async () => {
    await openDetail();

    await deleteOpenScarf();

    expect(await screen.findByText('Rose des Vents deleted')).toBeOnTheScreen();
    expect(screen.getByText('Add your first scarf')).toBeOnTheScreen();
  });

  it('restores the scarf on Undo', async () => {
    await openDetail();
    await deleteOpenScarf();

    await pressButton('Undo');

    expect(getCardNames()).toEqual(['Rose des Vents']);
  });

  it('reports a full disk and keeps the scarf', async () => {
    const services = await openDetail();
    services.storage.isDiskFull = true;

    await deleteOpenScarf();

    expect(await screen.findByText(CHANGE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getCardNames()).toEqual(['Rose des Vents']);
  });
});

describe('sync', () => {
  it('offers Restore when a sync deletes the open scarf', async () => {
    const { syncRemoteChange } = await renderSyncedApp([entry]);
    await pressButton('Rose des Vents');
    await syncRemoteChange((collection) => collection.deleteScarves([entry.id]));
    expect(await screen.findByText('This scarf was deleted')).toBeOnTheScreen();

    await pressButton('Restore');

    expect(screen.getByRole('heading', { name: 'Rose des Vents' })).toBeOnTheScreen();
  });

  it('offers no Restore when a sync purges the open scarf', async () => {
    const { server, syncRemoteChange } = await renderSyncedApp([entry]);
    await pressButton('Rose des Vents');
    await syncRemoteChange((collection) => collection.deleteScarves([entry.id]));

    server.advanceTime(31 * DAY_MS);
    await syncRemoteChange(() => server.purgeDeletedRecords());

    expect(await screen.findByText('We can’t find that scarf')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  it('shows a card’s missing photo again after Sync now', async () => {
    const { server, services } = await renderGuestApp({ entries: [entry] });
    await signIn(server);
    await screen.findAllByText(/^Synced/, { includeHiddenElements: true });
    services.photoFiles.files.clear();
    const card = screen.getByTestId('scarf-card', { includeHiddenElements: true });
    await fireEventAsync(card.findByType(Image), 'error');
    await fireEventAsync(card.findByType(Image), 'error');
    expect(card.findAllByType(Image)).toHaveLength(0);

    await pressButton('Sync now');
    await openTab('Collection');

    await waitFor(() => expect(card.findAllByType(Image)).toHaveLength(1));
  });

  it('uploads a failed photo on Retry', async () => {
    const { server, backend } = await renderGuestApp({ entries: [entry] });
    backend.failNextRequest('put', 'unreachable');
    await signIn(server);
    await openTab('Collection');
    await pressButton('Rose des Vents');
    expect(await screen.findByText('1 photo didn’t upload')).toBeOnTheScreen();

    await pressButton('Retry');

    // The timeout ends before the first automatic retry.
    expect(await screen.findByText('Synced', {}, { timeout: 1000 })).toBeOnTheScreen();
  });
});
