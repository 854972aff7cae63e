import { renderAsync, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Button } from './Button';
import { ScreenContent } from './Screen';

it.each([
  { height: 568, fontScale: 1, expectedCount: 0 },
  { height: 568, fontScale: 2, expectedCount: 1 },
  { height: 1180, fontScale: 3.5, expectedCount: 0 },
])(
  'scrolls $expectedCount footers with the content at height $height and fontScale $fontScale',
  async ({ height, fontScale, expectedCount }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), height, fontScale } });

    await renderAsync(<ScreenContent testID="scroll-view" footer={<Button label="Retry" />} />);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(within(screen.getByTestId('scroll-view')).queryAllByRole('button')).toHaveLength(
      expectedCount,
    );
  },
);
