import { createScarfRepository } from './repository';
import { createFakeCoreServices } from '../../../test/fakes/createFakeCoreServices';
import { loadTestStores } from '../../../test/utils/loadTestStores';
import { createTestEntry } from '../../../test/utils/testEntries';

const entry = createTestEntry();
const otherEntry = createTestEntry();

function appendNote(text) {
  return (stored) => ({ ...stored, scarf: { ...stored.scarf, notes: stored.scarf.notes + text } });
}

describe.each([
  ['truncated JSON', '{"schemaVersion":1,"da'],
  ['a failed read', null],
  ['a greater schemaVersion', JSON.stringify({ schemaVersion: 2, data: otherEntry })],
  ['an invalid field', JSON.stringify({ schemaVersion: 1, data: { ...otherEntry, photos: 3 } })],
])('a stored value with %s', (_, value) => {
  const key = `scarf:${otherEntry.id}`;

  function loadWithUnreadableValue() {
    const services = createFakeCoreServices();
    services.storage.values.set(key, value);
    return loadTestStores({ entries: [entry], services });
  }

  it('is reported while the other values load', async () => {
    const { stores } = await loadWithUnreadableValue();

    expect(stores.repository.store.getState()).toMatchObject({
      entries: new Map([[entry.id, entry]]),
      unreadableIds: [otherEntry.id],
    });
  });

  it('is never overwritten', async () => {
    const { stores, services } = await loadWithUnreadableValue();

    await stores.repository.updateEntries([otherEntry.id], () => otherEntry);

    expect(services.storage.values.get(key)).toBe(value);
  });
});

it('applies concurrent updates one after the other', async () => {
  const { repository } = (await loadTestStores({ entries: [entry] })).stores;

  await Promise.all([
    repository.updateEntries([entry.id], appendNote('a')),
    repository.updateEntries([entry.id], appendNote('b')),
  ]);

  expect(repository.store.getState().entries.get(entry.id).scarf.notes).toBe('ab');
});

it('keeps a change that another repository wrote to the same storage', async () => {
  const { stores, services } = await loadTestStores({ entries: [entry] });
  await createScarfRepository(services.storage).updateEntries([entry.id], appendNote('a'));

  await stores.repository.updateEntries([entry.id], appendNote('b'));

  expect(stores.repository.store.getState().entries.get(entry.id).scarf.notes).toBe('ab');
});

it('rejects and leaves the state unchanged when the disk is full', async () => {
  const { stores, services } = await loadTestStores({ entries: [entry] });
  services.storage.isDiskFull = true;

  await expect(stores.repository.updateEntries([entry.id], appendNote('a'))).rejects.toThrow(
    'full',
  );

  expect(stores.repository.store.getState().entries.get(entry.id)).toEqual(entry);
});

it('publishes the written part of a batch that failed', async () => {
  const { stores, services } = await loadTestStores();
  services.storage.setItems = async ([{ key, value }]) => {
    services.storage.values.set(key, value);
    throw new Error('Disk full after 1 item');
  };

  await stores.repository
    .updateEntries([entry.id, otherEntry.id], (_, id) => createTestEntry({ id }))
    .catch(() => undefined);

  expect([...stores.repository.store.getState().entries.keys()]).toEqual([entry.id]);
});
