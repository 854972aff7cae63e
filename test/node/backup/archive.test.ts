import { getBackupErrorText } from '@silkfold/core/backup/restoreText';
import { writeBackup } from '@silkfold/core/backup/writeBackup';
import { listPhotoFileNames } from '@silkfold/core/scarf/photos';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createArchive, editArchive, restoreArchive } from './archives';
import { fieldsArbitrary } from '../../utils/fieldsArbitrary';
import { readFixture } from '../../utils/importFiles';
import { loadTestStores } from '../../utils/loadTestStores';
import { createTestEntry, createTestPhoto } from '../../utils/testEntries';

const ARCHIVE = readFixture('backup-v1.zip');
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x07\x08', 'PK\x01\x02', 'PK\x05\x06', 'PK\x06\x07'];

const bytesArbitrary = fc
  .array(
    fc.oneof(
      fc.uint8Array({ maxLength: 60 }),
      fc.constantFrom(...ZIP_SIGNATURES).map((text) => strToU8(text)),
    ),
  )
  .map((chunks) => Uint8Array.from(Buffer.concat(chunks)));

function listEntries({ stores }) {
  return stores.query.getState().sortedEntries;
}

function readPhotoFiles({ services }) {
  return new Map([...services.photoFiles.files].map(([name, file]) => [name, file.bytes]));
}

it('restores the same records and photo bytes', () => {
  const entryArbitrary = fc.tuple(fieldsArbitrary, fc.nat(3)).map(([fields, photoCount]) =>
    createTestEntry(
      fields,
      Array.from({ length: photoCount }, () => createTestPhoto()),
    ),
  );
  const property = fc.asyncProperty(
    fc.array(entryArbitrary),
    fc.infiniteStream(bytesArbitrary),
    async (entries, contents) => {
      const source = await loadTestStores({ entries });
      source.services.photoFiles.files.forEach((file) => (file.bytes = contents.next().value));
      const target = await loadTestStores();

      await restoreArchive(target, await createArchive(source));

      expect(listEntries(await loadTestStores(target))).toMatchObject(listEntries(source));
      expect(readPhotoFiles(target)).toEqual(readPhotoFiles(source));
    },
  );

  return fc.assert(property, { seed: 1, numRuns: 100 });
});

describe('writing', () => {
  async function writeEntry(entry, prepareFiles, writeChunk = () => undefined) {
    const { photoFiles } = (await loadTestStores({ entries: [entry] })).services;
    await prepareFiles(photoFiles);
    return writeBackup({ entries: [entry], photoFiles, time: 0, writeChunk });
  }

  it('passes each photo to the sink before it reads the next', async () => {
    const events = [];
    const bytes = strToU8('photo');
    const readFile = async () => events.push('read') && bytes;

    await writeEntry(
      createTestEntry({}, [createTestPhoto(), createTestPhoto()]),
      (photoFiles) => Object.assign(photoFiles, { readFile }),
      (chunk) => events.push(chunk === bytes ? 'write' : ''),
    );

    expect(events.join('')).toBe('readwrite'.repeat(4));
  });

  it('counts photos that are not downloaded or whose file is gone', async () => {
    const photos = [createTestPhoto(), createTestPhoto({ fileName: null }), createTestPhoto()];

    const result = await writeEntry(createTestEntry({}, photos), (photoFiles) =>
      photoFiles.deleteFile(photos[0].fileName),
    );

    expect(result).toEqual({ missingPhotoCount: 2 });
  });

  it('leaves out the owner and the sync state', async () => {
    const entries = [createTestEntry({ ownerId: 'user-1' }, [createTestPhoto()])];

    const files = unzipSync(await createArchive(await loadTestStores({ entries })));

    expect(strFromU8(files['collection.json'])).not.toMatch(/user-1|syncState|uploadState/);
  });
});

describe('a version 1 archive', () => {
  it.each([
    ['as it was written', ARCHIVE],
    ['after another tool has compressed it', editArchive(ARCHIVE, () => undefined)],
  ])('opens %s', async (_, bytes) => {
    const device = await loadTestStores();

    await restoreArchive(device, bytes);

    const entries = listEntries(device);
    expect(entries).toMatchObject([
      {
        scarf: {
          designName: 'Rose des Vents d’Ouessant',
          acquiredOn: '2019-10-08',
          priceMinor: 24000,
          currency: 'EUR',
        },
        photos: [{ order: 0 }, { order: 1 }],
      },
      { scarf: { designName: 'Carte du Ciel d’Hiver', year: 1998 }, photos: [{ order: 0 }] },
    ]);
    const [photo] = entries[1].photos;
    expect(Buffer.from(readPhotoFiles(device).get(photo.fileName))).toEqual(
      Buffer.from(unzipSync(ARCHIVE)[`photos/${photo.id}.jpg`]),
    );
  });

  it('opens with every field and file', async () => {
    const device = await loadTestStores();
    const { 'collection.json': expectedManifest, ...expectedFiles } = unzipSync(ARCHIVE);

    await restoreArchive(device, ARCHIVE);

    const entries = listEntries(device);
    const files = readPhotoFiles(device);
    expect(entries.map(({ scarf, photos }) => ({ ...scarf, photos }))).toMatchObject(
      JSON.parse(strFromU8(expectedManifest)).scarves.map((scarf) => ({
        ...scarf,
        photos: scarf.photos.map(({ entryName, thumbnailEntryName, ...photo }) => photo),
      })),
    );
    expect(
      listPhotoFileNames(entries.flatMap((entry) => entry.photos)).map((name) => [
        ...files.get(name),
      ]),
    ).toEqual(Object.values(expectedFiles).map((fileBytes) => [...fileBytes]));
  });

  it('never uses an entry name as a file name', async () => {
    const device = await loadTestStores();
    const bytes = editArchive(ARCHIVE, (manifest, files) => {
      manifest.scarves[0].photos[0].entryName = '../../outside.jpg';
      files['../../outside.jpg'] = strToU8('photo');
    });

    await restoreArchive(device, bytes);

    const expectedName = expect.stringMatching(/^[\da-f-]{36}(\.thumbnail)?\.jpg$/);
    expect([...readPhotoFiles(device).keys()]).toEqual(Array(6).fill(expectedName));
  });
});

describe('an invalid archive', () => {
  const DAMAGED_TITLE = 'That backup is damaged';

  it.each([
    ['is truncated', ARCHIVE.subarray(0, ARCHIVE.length / 2), 'That backup is incomplete'],
    ['lacks its last byte', ARCHIVE.subarray(0, -1), 'That backup is incomplete'],
    [
      'has a newer formatVersion',
      editArchive(ARCHIVE, (manifest) =>
        Object.assign(manifest, { formatVersion: 2, scarves: null }),
      ),
      'That backup is from a newer Silkfold',
    ],
    [
      'has a changed photo byte',
      ARCHIVE.map((byte, index) => (index === 200 ? ~byte : byte)),
      DAMAGED_TITLE,
    ],
    [
      'lacks the last photo',
      editArchive(
        ARCHIVE,
        (manifest, files) => delete files[manifest.scarves[1].photos[0].entryName],
      ),
      DAMAGED_TITLE,
    ],
    [
      'has an invalid last record',
      editArchive(ARCHIVE, (manifest) => (manifest.scarves[1].status = 'lost')),
      DAMAGED_TITLE,
    ],
    [
      'has a path as a photo id',
      editArchive(ARCHIVE, (manifest) => (manifest.scarves[0].photos[0].id = '../outside')),
      DAMAGED_TITLE,
    ],
    ['has no manifest', zipSync({ 'notes.txt': strToU8('Rose') }), 'That isn’t a Silkfold backup'],
    ['is not a ZIP file', strToU8('Name\nRose'), 'That isn’t a Silkfold backup'],
  ])('changes nothing and says why when it %s', async (_, bytes, expectedTitle) => {
    const device = await loadTestStores();
    const expectedValues = new Map(device.services.storage.values);

    const step = await restoreArchive(device, bytes);

    expect(getBackupErrorText(step.error).title).toBe(expectedTitle);
    expect(device.services.storage.values).toEqual(expectedValues);
    expect(readPhotoFiles(device).size).toBe(0);
  });

  it('is reported as truncated wherever it ends', () => {
    const property = fc.asyncProperty(
      fc.integer({ min: 4, max: ARCHIVE.length - 1 }),
      async (length) => {
        const step = await restoreArchive(await loadTestStores(), ARCHIVE.subarray(0, length));

        expect(step.error.reason).toBe('truncated');
      },
    );

    return fc.assert(property, { seed: 1 });
  });
});
