import { formatLastSync, formatWaiting } from './syncText';

const time = new Date(2026, 0, 5, 12).getTime();

test.each([
  ['Not yet', null],
  ['Today at 9:40', new Date(2026, 0, 5, 9, 40).getTime()],
  ['Yesterday at 23:59', new Date(2026, 0, 4, 23, 59).getTime()],
  ['3 Jan at 9:40', new Date(2026, 0, 3, 9, 40).getTime()],
])('formatLastSync returns "%s" in English on a French device', (expectedText, lastSyncAt) => {
  expect(formatLastSync(lastSyncAt, { time, locale: 'fr-FR' })).toBe(expectedText);
});

test.each([
  ['Nothing', 0, 0],
  ['1 scarf', 1, 0],
  ['1 photo', 0, 1],
  ['2 scarves, 1,200 photos', 2, 1200],
])('formatWaiting returns "%s"', (expectedText, pendingScarfCount, pendingPhotoCount) => {
  expect(formatWaiting({ pendingScarfCount, pendingPhotoCount })).toBe(expectedText);
});
