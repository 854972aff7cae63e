import { createStore } from 'zustand/vanilla';

import { precomputeSearchText, START_DELAY_MS } from './precomputeSearchText';
import { getSearchableText } from './search';
import { createTestEntries } from '../../../test/utils/testEntries';

jest.mock('./search');

beforeEach(() => {
  jest.useFakeTimers();
  getSearchableText.mockClear();
});

function createQuery(scarfCount) {
  return createStore(() => ({ sortedEntries: createTestEntries(scarfCount) }));
}

it('normalises the text of every scarf', () => {
  precomputeSearchText(createQuery(450));

  jest.runAllTimers();

  expect(getSearchableText).toHaveBeenCalledTimes(450);
});

it('normalises the text of scarves that arrive later', () => {
  const query = createQuery(0);
  precomputeSearchText(query);

  query.setState({ sortedEntries: createTestEntries(450) });
  jest.runAllTimers();

  expect(getSearchableText).toHaveBeenCalledTimes(450);
});

it('normalises nothing once it is stopped', () => {
  const stopPrecomputing = precomputeSearchText(createQuery(450));

  stopPrecomputing();
  jest.advanceTimersByTime(START_DELAY_MS);

  expect(getSearchableText).not.toHaveBeenCalled();
});
