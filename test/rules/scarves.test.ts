import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { scarfDocumentSchema } from '@silkfold/core/backend/documents';
import {
  MAX_DESIGN_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PRICE_MINOR,
  MAX_SHORT_TEXT_LENGTH,
  MIN_YEAR,
  SCARF_MATERIALS,
  SCARF_SEASONS,
  SCARF_SIZES,
  SCARF_STATUSES,
} from '@silkfold/core/scarf/fields';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import * as v from 'valibot';

import { OWNER_ID, setUpRulesEnvironment, writeRecord } from './setUpRulesEnvironment';
import { createPhotoDocument, createScarfDocument, getRecordPath } from './testDocuments';

const { clients, writeAsServer } = setUpRulesEnvironment();

function writeScarf(scarf) {
  return writeRecord(clients.owner, 'scarves', scarf);
}

function commitBatch(recordsByCollection) {
  const batch = writeBatch(clients.owner);
  for (const [collectionName, records] of Object.entries(recordsByCollection)) {
    for (const record of records) {
      const reference = doc(clients.owner, getRecordPath(collectionName, record));
      batch.set(reference, { ...record, serverUpdatedAt: serverTimestamp() });
    }
  }
  return batch.commit();
}

describe('the rules and scarfDocumentSchema', () => {
  async function assertBothAccept(overrides) {
    const scarf = createScarfDocument(OWNER_ID, overrides);
    expect(v.is(scarfDocumentSchema, scarf)).toBe(true);
    await assertSucceeds(writeScarf(scarf));
  }

  async function assertBothRefuse(overrides) {
    const scarf = createScarfDocument(OWNER_ID, overrides);
    expect(v.is(scarfDocumentSchema, scarf)).toBe(false);
    await assertFails(writeScarf(scarf));
  }

  describe.each([
    ['designName', MAX_DESIGN_NAME_LENGTH],
    ['designer', MAX_SHORT_TEXT_LENGTH],
    ['sizeOther', MAX_SHORT_TEXT_LENGTH],
    ['source', MAX_SHORT_TEXT_LENGTH],
    ['notes', MAX_NOTES_LENGTH],
  ])('limit %s to %d UTF-16 units', (fieldName, maxLength) => {
    test.each(['a', '桜', '🧣'])('of %s', async (character) => {
      const longestText = character.repeat(maxLength / character.length);
      await assertBothAccept({ [fieldName]: longestText });
      await assertBothRefuse({ [fieldName]: `${longestText}a` });
    });
  });

  test.each([
    ...SCARF_SIZES.map((size) => ({ size })),
    ...SCARF_MATERIALS.map((material) => ({ material })),
    ...SCARF_SEASONS.map((season) => ({ season })),
    ...SCARF_STATUSES.map((status) => ({ status })),
    { year: MIN_YEAR },
    { acquiredOn: '1965-06-03' },
    { priceMinor: 0, currency: 'EUR' },
    { priceMinor: MAX_PRICE_MINOR, currency: 'JPY' },
  ])('accept %j', (overrides) => assertBothAccept(overrides));

  test.each([
    { designName: '' },
    { designName: ['Test scarf'] },
    { notes: null },
    { size: 90 },
    { material: 'nylon' },
    { season: null },
    { status: 'sold' },
    { year: MIN_YEAR - 1 },
    { year: 1999.5 },
    { acquiredOn: '2024-13-01' },
    { acquiredOn: '2024-01-01T00:00:00Z' },
    { priceMinor: -1 },
    { priceMinor: MAX_PRICE_MINOR + 1 },
    { currency: 'eur' },
    { currency: 'EURO' },
    { createdAt: null },
  ])('refuse %j', (overrides) => assertBothRefuse(overrides));
});

test('a later edit restores a deleted scarf', async () => {
  const scarf = createScarfDocument(OWNER_ID, { deletedAt: 2000 });
  await writeScarf(scarf);
  await assertSucceeds(writeScarf({ ...scarf, deletedAt: null, updatedAt: 2001 }));
});

test('a client cannot write a tombstone', () =>
  assertFails(writeScarf(createScarfDocument(OWNER_ID, { deletedAt: 2000, isTombstone: true }))));

test('a tombstone refuses a later version together with its photos', async () => {
  const scarf = createScarfDocument(OWNER_ID, { updatedAt: 9000 });
  const { id, ownerId, schemaVersion, revisionId } = scarf;
  await writeAsServer(getRecordPath('scarves', scarf), {
    id,
    ownerId,
    schemaVersion,
    revisionId,
    updatedAt: 2000,
    deletedAt: 2000,
    isTombstone: true,
  });
  const photo = createPhotoDocument(OWNER_ID, { scarfId: id });

  await assertFails(commitBatch({ scarves: [scarf], photos: [photo] }));
});

test('an update of 50 complete scarves stays within the evaluation limits of the rules', async () => {
  const scarves = Array.from({ length: 50 }, () =>
    createScarfDocument(OWNER_ID, {
      designer: 'Maëlle Orsavelle',
      size: 'other',
      sizeOther: '100 cm',
      material: 'other',
      year: 2005,
      acquiredOn: '2021-05-22',
      source: 'Paris',
      priceMinor: 28500,
      currency: 'EUR',
      deletedAt: 2000,
    }),
  );
  await commitBatch({ scarves });
  await assertSucceeds(commitBatch({ scarves }));
});
