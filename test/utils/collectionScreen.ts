import { fireEventAsync, screen } from '@testing-library/react-native';

import { enterText } from './renderApp';

/** Returns the names of the mounted cards, in tree order. Recycling can make that differ from display order. */
export function getCardNames() {
  return screen.queryAllByTestId('scarf-card').map((card) => card.props.accessibilityLabel);
}

export function searchCollection(text) {
  return enterText('Search your scarves', text);
}

export async function longPressCard(name) {
  await fireEventAsync(await screen.findByRole('button', { name }), 'longPress');
}

/** Finds `text` in any content or accessibility label, also on screens that are covered. */
export function queryAllMentions(text) {
  const options = { exact: false, includeHiddenElements: true };
  return [...screen.queryAllByText(text, options), ...screen.queryAllByLabelText(text, options)];
}
