import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';

import { longPressCard } from '../utils/collectionScreen';
import { pressButton, renderApp } from '../utils/renderApp';
import { createTestEntries, createTestEntry, createTestPhoto } from '../utils/testEntries';

const INITIAL_WINDOW = Dimensions.get('window');

function setWindow(changes) {
  Dimensions.set({ window: { ...INITIAL_WINDOW, ...changes } });
}

it.each([
  { fontScale: 1.35, expectedCount: 2 },
  { fontScale: 2, expectedCount: 1 },
])(
  'gives the gallery $expectedCount columns at fontScale $fontScale',
  async ({ fontScale, expectedCount }) => {
    setWindow({ fontScale });

    await renderApp({ entries: createTestEntries(1) });

    expect(screen.UNSAFE_getByProps({ testID: 'scarf-list' }).props.numColumns).toBe(expectedCount);
  },
);

it.each([
  { fontScale: 1, nameField: 'thumbnailFileName' },
  { fontScale: 2, nameField: 'fileName' },
])(
  'shows the $nameField of a gallery card at fontScale $fontScale',
  async ({ fontScale, nameField }) => {
    const photo = createTestPhoto();
    setWindow({ fontScale });

    const { photoFiles } = await renderApp({ entries: [createTestEntry({}, [photo])] });

    expect(screen.getByTestId('scarf-card').findByType(Image).props).toMatchObject({
      source: { uri: photoFiles.getFileUri(photo[nameField]) },
      contentFit: 'cover',
    });
  },
);

it.each([
  { width: 280, expectedScale: 1 },
  { width: 360, expectedScale: 1.25 },
  { width: 390, expectedScale: 1.35 },
])(
  'limits the font scale of a header’s title to $expectedScale at width $width',
  async ({ width, expectedScale }) => {
    setWindow({ width, fontScale: 2 });
    await renderApp();

    await pressButton('Add a scarf');

    expect(screen.getByText('New scarf')).toHaveProp('maxFontSizeMultiplier', expectedScale);
  },
);

it('limits the font scale of the selection’s bars to 1.35, and that of a card to 2', async () => {
  await renderApp({ entries: createTestEntries(1) });

  await longPressCard('Scarf 1');

  expect(screen.getByText('Select none')).toHaveProp('maxFontSizeMultiplier', 1.35);
  expect(screen.getByText('Change status')).toHaveProp('maxFontSizeMultiplier', 1.35);
  expect(screen.getByText('Scarf 1')).toHaveProp('maxFontSizeMultiplier', 2);
});
