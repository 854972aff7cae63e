import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { longPressCard } from '../utils/collectionScreen';
import { renderApp } from '../utils/renderApp';
import { createTestEntries } from '../utils/testEntries';

it.each([
  { fontScale: 1.35, expectedCount: 2 },
  { fontScale: 2, expectedCount: 1 },
])(
  'gives the gallery $expectedCount columns at fontScale $fontScale',
  async ({ fontScale, expectedCount }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    await renderApp({ entries: createTestEntries(1) });

    expect(screen.UNSAFE_getByProps({ testID: 'scarf-list' }).props.numColumns).toBe(expectedCount);
  },
);

it('limits the font scale of the selection’s bars to 1.35, and that of a card to 2', async () => {
  await renderApp({ entries: createTestEntries(1) });

  await longPressCard('Scarf 1');

  expect(screen.getByText('Select none')).toHaveProp('maxFontSizeMultiplier', 1.35);
  expect(screen.getByText('Change status')).toHaveProp('maxFontSizeMultiplier', 1.35);
  expect(screen.getByText('Scarf 1')).toHaveProp('maxFontSizeMultiplier', 2);
});
