import { createVolumeName, formatVolumePages, getVolume, listVolumePages } from './volumes';
import { createTestEntries } from '../../../../test/utils/testEntries';

it.each([
  [250, 0, 'Pages 1–250', 'Silkfold-catalogue-2027-01-08'],
  [251, 1, 'Page 251', 'Silkfold-catalogue-2027-01-08-volume-2-of-2'],
  [600, 1, 'Pages 251–500', 'Silkfold-catalogue-2027-01-08-volume-2-of-3'],
])('gives %d scarves at volume index %d "%s"', (scarfCount, index, expectedPages, expectedName) => {
  const volume = getVolume(createTestEntries(scarfCount), index);

  expect(formatVolumePages(volume)).toBe(expectedPages);
  expect(createVolumeName(volume, new Date(2027, 0, 8).getTime())).toBe(expectedName);
});

it('puts each scarf on one consecutively numbered page across the volumes', () => {
  const entries = createTestEntries(600);

  const pages = [0, 1, 2].flatMap((index) => listVolumePages(getVolume(entries, index)));

  expect(pages.map((page) => [page.pageNumber, page.entry.id])).toEqual(
    entries.map((entry, index) => [index + 1, entry.id]),
  );
});

it('returns the last volume when the collection has shrunk below the index', () => {
  expect(getVolume(createTestEntries(250), 1).index).toBe(0);
});
