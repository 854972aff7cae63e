import { createStore } from 'zustand/vanilla';

import { precomputeSearchText, START_DELAY_MS } from './precomputeSearchText';
import { createTestEntries } from '../../../test/utils/testEntries';

// Normalising a scarf's text reads its notes once.
const readNotes = jest.fn(() => '');

beforeEach(() => {
  jest.useFakeTimers();
  readNotes.mockClear();
});

function createState(scarfCount) {
  const sortedEntries = createTestEntries(scarfCount);
  sortedEntries.forEach(({ scarf }) => Object.defineProperty(scarf, 'notes', { get: readNotes }));
  return { sortedEntries };
}

it('normalises the text of every scarf', () => {
  precomputeSearchText(createStore(() => createState(450)));

  jest.runAllTimers();

  expect(readNotes).toHaveBeenCalledTimes(450);
});

it('normalises the text of scarves that arrive later', () => {
  const query = createStore(() => createState(0));
  precomputeSearchText(query);

  query.setState(createState(450));
  jest.runAllTimers();

  expect(readNotes).toHaveBeenCalledTimes(450);
});

it('normalises nothing once it is stopped', () => {
  const stopPrecomputing = precomputeSearchText(createStore(() => createState(450)));

  stopPrecomputing();
  jest.advanceTimersByTime(START_DELAY_MS);

  expect(readNotes).not.toHaveBeenCalled();
});
