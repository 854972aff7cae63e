import { getSaveNotice } from './editorNotices';
import { openTestEditor } from '../../../test/utils/openTestEditor';
import { createTestEntries, createTestEntry } from '../../../test/utils/testEntries';
import { SORT_ORDERS } from '../collection/sort';
import { selectIsScarfLocked } from '../store/queryStore';

function readSaveNotice({ services, stores, getSession }) {
  const storedEntry = stores.collection.getState().entries.get(getSession().scarfId);
  const { isPremium } = stores.entitlement.getState();
  return getSaveNotice(
    getSession(),
    { ...stores.query.getState(), storedEntry, isPremium },
    services,
  );
}

describe('sameNameNotice', () => {
  it('finds a locked scarf whose name differs only in case and accents', async () => {
    const otherEntries = [...createTestEntries(10), createTestEntry({ designName: 'Cœur d’Été' })];
    const { changeValues, editor } = await openTestEditor({ otherEntries });

    changeValues({ designName: "coeur d'ete " });

    expect(editor.getState().sameNameNotice).toBe(
      '“Cœur d’Été” is already in your collection. You can still save this one.',
    );
  });

  it('becomes null when the name no longer matches', async () => {
    const otherEntries = [createTestEntry({ designName: 'Rose' })];
    const { changeValues, editor } = await openTestEditor({ otherEntries });
    changeValues({ designName: 'Rose' });

    changeValues({ designName: 'Rosette' });

    expect(editor.getState().sameNameNotice).toBeNull();
  });

  it('is null while a saved scarf keeps its name', async () => {
    const { editor } = await openTestEditor({
      entry: createTestEntry({ designName: 'Rose' }),
      otherEntries: [createTestEntry({ designName: 'Rose' })],
    });

    expect(editor.getState().sameNameNotice).toBeNull();
  });
});

describe('getSaveNotice', () => {
  it('warns of an undated eleventh scarf', async () => {
    const testEditor = await openTestEditor({ otherEntries: createTestEntries(10) });

    expect(readSaveNotice(testEditor)).toMatch(/will be saved, but it falls outside/);
  });

  it('returns null for the tenth scarf', async () => {
    expect(readSaveNotice(await openTestEditor({ otherEntries: createTestEntries(9) }))).toBeNull();
  });

  it('returns null with Premium', async () => {
    const testEditor = await openTestEditor({ otherEntries: createTestEntries(30) });

    await testEditor.stores.entitlement.getState().buyPremium();

    expect(readSaveNotice(testEditor)).toBeNull();
  });

  it('says that saving restores a scarf deleted during the edit', async () => {
    const entry = createTestEntry();
    const testEditor = await openTestEditor({ entry });

    await testEditor.stores.collection.getState().deleteScarves([entry.id]);

    expect(readSaveNotice(testEditor)).toMatch(/Saving brings it back/);
  });

  describe.each(SORT_ORDERS)('sorted by %s', (sortOrder) => {
    const [firstEntry, ...otherEntries] = createTestEntries(14);

    it.each([
      ['a new', null, 'Aube', '2024-01-01'],
      ['a new', null, 'Zéphyr', '1999-01-01'],
      ['an edited', firstEntry, 'Aube', '2020-01-01'],
      ['an edited', firstEntry, 'Zéphyr', ''],
    ])(
      'predicts whether %s scarf ends up locked (case %#)',
      async (_, entry, designName, acquiredOn) => {
        const testEditor = await openTestEditor({ entry, otherEntries });
        const { query } = testEditor.stores;
        query.getState().updateQuery({ sortOrder });
        testEditor.changeValues({ designName, acquiredOn });
        const hasWarned = readSaveNotice(testEditor) !== null;

        await testEditor.saveAs(designName);

        expect(hasWarned).toBe(
          selectIsScarfLocked(query.getState(), testEditor.getSession().scarfId),
        );
      },
    );
  });
});
