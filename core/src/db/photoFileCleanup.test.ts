import { deleteOrphanFiles } from './photoFileCleanup';
import { createFakeCoreServices } from '../../../test/fakes/createFakeCoreServices';
import { loadTestStores } from '../../../test/utils/loadTestStores';
import { createTestEntry, createTestPhoto } from '../../../test/utils/testEntries';

const DAY_MS = 86_400_000;
const photo = createTestPhoto();

async function listFilesAfterCleanup({
  entries = [createTestEntry({}, [photo])],
  services = createFakeCoreServices(),
  retainedFileNames = [],
  ageMs = 2 * DAY_MS,
}) {
  const { stores } = await loadTestStores({ entries, services });
  await services.photoFiles.writeFile('orphan.jpg', new Uint8Array(1));
  await deleteOrphanFiles(stores.repository, services.photoFiles, {
    retainedFileNames,
    time: Date.now() + ageMs,
  });
  return services.photoFiles.listFileNames();
}

it('deletes only the old file that no photo row refers to', async () => {
  expect(await listFilesAfterCleanup({})).toEqual([photo.fileName, photo.thumbnailFileName]);
});

it('keeps a file written less than a day ago', async () => {
  expect(await listFilesAfterCleanup({ ageMs: DAY_MS / 2 })).toContain('orphan.jpg');
});

it('keeps a retained file', async () => {
  expect(await listFilesAfterCleanup({ retainedFileNames: ['orphan.jpg'] })).toContain(
    'orphan.jpg',
  );
});

it('deletes nothing after an empty load', async () => {
  expect(await listFilesAfterCleanup({ entries: [] })).toContain('orphan.jpg');
});

it('deletes nothing while a stored value is unreadable', async () => {
  const services = createFakeCoreServices();
  services.storage.values.set('scarf:unreadable', '{');

  expect(await listFilesAfterCleanup({ services })).toContain('orphan.jpg');
});
