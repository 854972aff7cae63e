import { CHANGE_FAILED_MESSAGE } from '@silkfold/core/content/collection';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getCardNames, longPressCard, searchCollection } from '../utils/collectionScreen';
import { pressButton, pressControl, renderApp } from '../utils/renderApp';
import { createTestEntries, createTestEntry } from '../utils/testEntries';

const entries = [
  createTestEntry({ designName: 'Pivoine', status: 'keep' }),
  createTestEntry({ designName: 'Ginkgos', status: 'want' }),
  createTestEntry({ designName: 'Syncope', status: 'unsure' }),
];

async function selectTwoScarves() {
  const services = await renderApp({ entries });
  await longPressCard('Pivoine');
  await pressControl('checkbox', 'Ginkgos');
  return services;
}

async function deleteSelection() {
  await pressButton('Delete selected');
  await pressButton('Delete');
}

async function setSelectionStatus(label) {
  await pressButton('Change status');
  await pressControl('radio', label);
}

function getStatusLabels() {
  return entries.map(
    ({ scarf }) => screen.getByLabelText(scarf.designName).props.accessibilityValue.text,
  );
}

afterEach(() => jest.restoreAllMocks());

it('selects a scarf through its accessibility action', async () => {
  await renderApp({ entries });

  await fireEventAsync(await screen.findByLabelText('Pivoine'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(screen.getByRole('checkbox', { name: 'Pivoine' })).toBeChecked();
});

it('changes the status of the selected scarves only', async () => {
  await selectTwoScarves();

  await setSelectionStatus('Rehome');

  expect(await screen.findByText('2 scarves marked Rehome')).toBeOnTheScreen();
  expect(getStatusLabels()).toEqual(['Rehome', 'Rehome', 'Unsure']);
});

it('gives each scarf its own previous status on Undo', async () => {
  await selectTwoScarves();
  await setSelectionStatus('Rehome');

  await pressButton('Undo');

  expect(getStatusLabels()).toEqual(['Keep', 'Want', 'Unsure']);
});

it('deletes the selected scarves only', async () => {
  await selectTwoScarves();

  await deleteSelection();

  expect(await screen.findByText('2 scarves deleted')).toBeOnTheScreen();
  expect(getCardNames()).toEqual(['Syncope']);
});

it('restores a wholly deleted collection on Undo', async () => {
  await selectTwoScarves();
  await pressButton('Select all');
  await deleteSelection();
  expect(await screen.findByText('Add your first scarf')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(getCardNames()).toHaveLength(3);
});

it('leaves locked scarves out of Select all', async () => {
  await renderApp({ entries: createTestEntries(12) });
  await longPressCard('Scarf 1');

  await pressButton('Select all');
  await deleteSelection();

  expect(getCardNames().sort()).toEqual(['Scarf 11', 'Scarf 12']);
});

it('leaves out a selected scarf that the search hides', async () => {
  await selectTwoScarves();
  await searchCollection('ginkgos');

  await deleteSelection();

  expect(await screen.findByText('Ginkgos deleted')).toBeOnTheScreen();
});

it('reports a full disk and keeps the selection', async () => {
  const services = await selectTwoScarves();
  services.storage.isDiskFull = true;

  await setSelectionStatus('Rehome');

  expect(await screen.findByText(CHANGE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
});

it('offers Retry for an Undo that a full disk rejects', async () => {
  const services = await selectTwoScarves();
  await setSelectionStatus('Rehome');
  services.storage.isDiskFull = true;
  await pressButton('Undo');
  services.storage.isDiskFull = false;

  await pressButton('Retry');

  expect(getStatusLabels()).toEqual(['Keep', 'Want', 'Unsure']);
});

it('leaves selection mode on Android Back', async () => {
  await renderApp({ entries });
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await longPressCard('Pivoine');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Collection' })).toBeOnTheScreen();
});
