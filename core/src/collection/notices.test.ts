import { listCollectionNotices } from './notices';

it.each([
  [{ scarfCount: 11, unreadableCount: 0, hasPremiumEnded: true }, ['Premium has ended']],
  [{ scarfCount: 10, unreadableCount: 0, hasPremiumEnded: true }, []],
  [{ scarfCount: 11, unreadableCount: 0, hasPremiumEnded: false }, []],
  [{ scarfCount: 0, unreadableCount: 1, hasPremiumEnded: false }, ['1 scarf couldn’t be opened']],
])('lists for %j the notices %j', (status, expectedTitles) => {
  expect(listCollectionNotices(status).map(({ title }) => title)).toEqual(expectedTitles);
});
