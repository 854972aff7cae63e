import { createCsvFile } from '@silkfold/core/export/csv';
import { pickScarfFields } from '@silkfold/core/scarf/fields';
import fc from 'fast-check';

import { importCsv, previewCsv } from './importSession';
import { createFakeCoreServices } from '../../fakes/createFakeCoreServices';
import { fieldsArbitrary } from '../../utils/fieldsArbitrary';
import { generateCsv, readFixture } from '../../utils/importFiles';
import { loadTestStores } from '../../utils/loadTestStores';
import { createTestEntry } from '../../utils/testEntries';
import { createSignedInDevice, createTestServer } from '../sync/testDevice';

function runAfterFirstBatch({ stores }, callback) {
  const unsubscribe = stores.repository.store.subscribe(() => {
    unsubscribe();
    callback();
  });
}

describe('our own export', () => {
  it('imports to identical fields in any locale', () => {
    const localeArbitrary = fc.constantFrom('en-GB', 'en-US', 'de-DE', 'fr-FR', 'ja-JP');
    const property = fc.asyncProperty(
      fc.array(fieldsArbitrary, { minLength: 1 }),
      localeArbitrary,
      async (records, locale) => {
        const bytes = await createCsvFile(records.map((fields) => createTestEntry(fields)));
        const services = createFakeCoreServices({
          region: { locale, regionCode: null, currencyCode: 'CHF' },
        });

        const session = await importCsv(bytes, await loadTestStores({ services }));

        session.stores.query.getState().updateQuery({ sortOrder: 'recently-added' });
        expect(session.scarves.map(pickScarfFields)).toEqual(records);
      },
    );

    return fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('recognises a scarf that was edited after the export', async () => {
    const entry = createTestEntry();
    const device = await loadTestStores({ entries: [entry] });
    await device.stores.collection.getState().setStatuses(new Map([[entry.id, 'rehome']]));

    const { step } = await previewCsv(await createCsvFile([entry]), device);

    expect(step.groups).toMatchObject({ ready: [], duplicate: [{ rowNumber: 2 }] });
  });
});

describe('duplicates', () => {
  it('adds nothing when a file is imported twice', async () => {
    const firstSession = await importCsv(readFixture('untidy.csv'));

    const session = await importCsv(readFixture('untidy.csv'), firstSession);

    expect(session.step.groups.duplicate).toHaveLength(3);
    expect(session.scarves).toHaveLength(3);
  });

  it('imports a row that shares only its name with a scarf', async () => {
    const session = await importCsv('Name,Size\nRose,70', await importCsv('Name,Size\nRose,90'));

    expect(session.scarves).toHaveLength(2);
  });

  it('matches each scarf with one of several identical rows', async () => {
    const { step } = await previewCsv('Name\nRose\nRose', await importCsv('Name\nRose'));

    expect(step.groups).toMatchObject({ duplicate: [{ rowNumber: 2 }], ready: [{ rowNumber: 3 }] });
  });

  it('imports once when the action is called twice', async () => {
    const session = await previewCsv('Name\nRose');

    await Promise.all([session.importRows(), session.importRows()]);

    expect(session.scarves).toHaveLength(1);
  });
});

describe('an interrupted import', () => {
  async function failAfterFirstBatch() {
    const session = await previewCsv(generateCsv(250));
    runAfterFirstBatch(session, () => (session.services.storage.isDiskFull = true));
    await session.importRows();
    session.services.storage.isDiskFull = false;
    return session;
  }

  it('stops after the current batch when cancelled', async () => {
    const session = await previewCsv(generateCsv(250));
    runAfterFirstBatch(session, session.cancelTask);

    await session.importRows();

    expect(session.step).toMatchObject({ outcome: 'cancelled', importedCount: 100 });
  });

  it('reports how many scarves were stored before the disk filled', async () => {
    const { step } = await failAfterFirstBatch();

    expect(step).toMatchObject({ outcome: 'failed', importedCount: 100 });
  });

  it('continues without duplicates', async () => {
    const session = await failAfterFirstBatch();

    await session.importRows();

    expect(session.step).toMatchObject({ outcome: 'completed', importedCount: 250 });
    expect(session.scarves).toHaveLength(250);
  });
});

describe('undo', () => {
  it('removes only the imported scarves of a guest, leaving none in Recently deleted', async () => {
    const entry = createTestEntry({ designName: 'Rose' });
    const session = await importCsv('Name\nRose\nPaon', await loadTestStores({ entries: [entry] }));

    await session.undoImport();

    expect([...session.stores.collection.getState().entries.values()]).toEqual([entry]);
  });

  it('reaches another device after the import has synced', async () => {
    const server = createTestServer();
    const device = await createSignedInDevice(server);
    const session = await importCsv('Name\nRose', device);
    await device.sync();
    server.advanceTime(60_000);
    const otherDevice = await createSignedInDevice(server);
    expect(otherDevice.designNames).toEqual(['Rose']);

    await session.undoImport();
    await device.sync();
    await otherDevice.sync();

    expect(otherDevice.designNames).toEqual([]);
  });

  it('reports a storage failure', async () => {
    const session = await importCsv('Name\nRose', await createSignedInDevice(createTestServer()));
    session.services.storage.isDiskFull = true;

    await session.undoImport();

    expect(session.step).toMatchObject({ outcome: 'undo-failed', importedCount: 1 });
  });
});

it('syncs 5,000 imported rows to another device', async () => {
  const server = createTestServer();
  const device = await createSignedInDevice(server);

  await importCsv(generateCsv(5000), device);
  await device.sync();

  server.advanceTime(60_000);
  expect((await createSignedInDevice(server)).designNames).toHaveLength(5000);
  expect(device.syncState.pendingScarfCount).toBe(0);
});
