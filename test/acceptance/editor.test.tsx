import { screen, within } from '@testing-library/react-native';

import { openNewScarf, readStoredEntries, saveScarfAs } from '../utils/editorActions';
import { enterText, pressButton } from '../utils/renderApp';

it('check 2: a scarf with only a name appears in the gallery with a placeholder and status Keep', async () => {
  await openNewScarf();

  await saveScarfAs('Jardin d’Hiver');
  await pressButton('Back');

  const card = await screen.findByRole('button', { name: 'Jardin d’Hiver' });
  expect(within(card).getByLabelText('No photograph')).toBeOnTheScreen();
  expect(within(card).getByText('Keep')).toBeOnTheScreen();
});

it.each([
  ['a blank name', ' ', '', 'Give this scarf a name'],
  ['the year 1800', 'Rose', '1800', /^Enter a year from 1930 to 20\d\d$/],
])('check 3: %s gives an inline error and no save', async (_, designName, year, expectedError) => {
  const services = await openNewScarf();
  await enterText('Design name', designName);
  await enterText('Year', year);

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
  expect(await readStoredEntries(services)).toEqual([]);
});

it.each([
  ['library', 'Silkfold can’t use your photos'],
  ['camera', 'Silkfold can’t use the camera'],
])(
  'check 12: a denied %s permission is explained with a Settings link, and saving still works',
  async (source, expectedTitle) => {
    const { photoPermissions } = await openNewScarf();
    photoPermissions.states[source] = 'blocked';

    await pressButton('Add photo');
    await pressButton('Open Settings');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(photoPermissions.openSettings).toHaveBeenCalledTimes(1);
    expect(await saveScarfAs('Rose')).toBeOnTheScreen();
  },
);
