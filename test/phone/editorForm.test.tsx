import { fireEvent, screen } from '@testing-library/react-native';

import {
  openEditor,
  openNewScarf,
  pickImages,
  readStoredEntries,
  saveScarfAs,
} from '../utils/editorActions';
import { createSourceImages } from '../utils/openTestEditor';
import { advanceTime, enterText, pressButton, pressControl, renderApp } from '../utils/renderApp';
import { createTestEntries, createTestEntry } from '../utils/testEntries';

it('stores every field', async () => {
  const services = await openNewScarf();
  services.datePicker.openDialog.mockImplementation(({ onChange }) => onChange('2021-05-22'));
  await enterText('Designer', 'Maëlle Orsavelle');
  for (const option of ['Unsure', '90', 'Silk twill', 'Spring–Summer'])
    await pressControl('radio', option);
  await enterText('Year', '2019');
  await pressButton('Acquisition date');
  await enterText('Source', 'Paris');
  await enterText('Price', '48,000');
  await pressButton('Currency');
  await pressControl('radio', 'Yen');
  await enterText('Notes', 'For Harriet’s wedding');

  await saveScarfAs('Cœur de Pivoine');

  const [{ scarf }] = await readStoredEntries(services);
  expect(scarf).toMatchObject({
    designName: 'Cœur de Pivoine',
    designer: 'Maëlle Orsavelle',
    status: 'unsure',
    size: '90',
    material: 'silk-twill',
    season: 'spring-summer',
    year: 2019,
    acquiredOn: '2021-05-22',
    source: 'Paris',
    priceMinor: 48000,
    currency: 'JPY',
    notes: 'For Harriet’s wedding',
  });
});

it('clears a choice and a date that were saved before', async () => {
  const entry = createTestEntry({ designName: 'Rose', size: '90', acquiredOn: '2021-05-22' });
  const services = await renderApp({ entries: [entry] });
  await openEditor('Rose');

  await pressControl('radio', '90');
  await pressButton('Clear the date');
  await pressButton('Save');

  expect(await readStoredEntries(services)).toMatchObject([
    { scarf: { size: null, acquiredOn: null } },
  ]);
});

it('returns to the one Detail screen after an edit', async () => {
  await renderApp({ entries: [createTestEntry({ designName: 'Rose' })] });
  await openEditor('Rose');

  await saveScarfAs('Rose des Vents');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Add a scarf' })).toBeOnTheScreen();
});

it('makes one scarf with one storage write on a double tap of Save', async () => {
  const services = await openNewScarf();
  await enterText('Design name', 'Rose');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  services.storage.writtenKeys.length = 0;

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(1000);

  expect(services.storage.writtenKeys).toEqual([expect.stringMatching(/^scarf:/)]);
  expect(await readStoredEntries(services)).toHaveLength(1);
});

it('keeps the form open with a message on a full disk, and saves once there is space', async () => {
  const { storage } = await openNewScarf();
  await enterText('Design name', 'Rose');
  storage.isDiskFull = true;

  await pressButton('Save');
  expect(await screen.findByText('This scarf couldn’t be saved')).toBeOnTheScreen();

  storage.isDiskFull = false;
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Rose' })).toBeOnTheScreen();
});

it('clears the price error when another currency makes the price valid', async () => {
  await renderApp({
    entries: [createTestEntry({ designName: 'Rose', priceMinor: 1, currency: 'JPY' })],
  });
  await openEditor('Rose');
  await enterText('Price', '19.99');
  await pressButton('Save');
  expect(screen.getByRole('alert', { name: /^JPY has no decimals/ })).toBeOnTheScreen();

  await pressButton('Currency');
  await pressControl('radio', 'Euro');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('fills in a designer from the collection', async () => {
  await openNewScarf({ entries: [createTestEntry({ designer: 'Maëlle Orsavelle' })] });
  fireEvent(screen.getByLabelText('Designer'), 'focus');
  await enterText('Designer', 'mael');

  await pressButton('Maëlle Orsavelle');

  expect(screen.getByLabelText('Designer')).toHaveDisplayValue('Maëlle Orsavelle');
});

it('mentions a design name that is already catalogued, and still saves it', async () => {
  const services = await openNewScarf({ entries: [createTestEntry({ designName: 'Rose' })] });

  await enterText('Design name', 'rose');
  expect(screen.getByText(/^“Rose” is already in your collection/)).toBeOnTheScreen();

  await pressButton('Save');
  expect(await readStoredEntries(services)).toHaveLength(2);
});

it('says beforehand that an eleventh scarf will be locked, then opens its locked Detail', async () => {
  await openNewScarf({ entries: createTestEntries(10) });
  await enterText('Design name', 'Eleventh');
  expect(screen.getByText(/will be saved, but it falls outside/)).toBeOnTheScreen();

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
});

describe('Cancel', () => {
  it('closes an unchanged form without a question', async () => {
    await openNewScarf();

    await pressButton('Cancel');

    expect(screen.getByText('Add your first scarf')).toBeOnTheScreen();
  });

  it('keeps the text when the user chooses to keep editing', async () => {
    await openNewScarf();
    await enterText('Design name', 'Rose');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Design name')).toHaveDisplayValue('Rose');
  });

  it('leaves no file or stored value after Discard', async () => {
    const services = await openNewScarf();
    await pickImages(services, createSourceImages(2));
    expect(services.photoFiles.files.size).toBe(4);

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('Add your first scarf')).toBeOnTheScreen();
    expect([services.photoFiles.files.size, services.storage.values.size]).toEqual([0, 0]);
  });
});
