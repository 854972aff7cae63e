import { selectIsDirty } from './editorStore';
import { describePhotoFailures } from './editorText';
import { createSourceImages, openTestEditor } from '../../../test/utils/openTestEditor';
import { createTestEntry, createTestPhoto, getDesignNames } from '../../../test/utils/testEntries';
import { getLivePhotos } from '../scarf/photos';
import { yieldToEventLoop } from '../utils/batches';

function createEntryWithPhotos(photoCount) {
  return createTestEntry(
    {},
    Array.from({ length: photoCount }, () => createTestPhoto()),
  );
}

describe('saving', () => {
  it('writes one value when Save is pressed twice', async () => {
    const { services, saveAs, getSession } = await openTestEditor();

    await Promise.all([saveAs('Rose'), saveAs('Rose')]);

    expect(services.storage.writtenKeys).toEqual([`scarf:${getSession().scarfId}`]);
  });

  it('keeps the photos through a full disk, and saves them on the next attempt', async () => {
    const { services, actions, saveAs, getEntries } = await openTestEditor();
    await actions.addPhotos(createSourceImages(2));
    services.storage.isDiskFull = true;
    await saveAs('Rose');

    services.storage.isDiskFull = false;
    await saveAs('Rose');

    expect(getEntries()[0].photos).toHaveLength(2);
    expect(services.photoFiles.files.size).toBe(4);
  });

  it('waits for the photos that are still being imported', async () => {
    const { actions, saveAs, getEntries } = await openTestEditor();

    await Promise.all([actions.addPhotos(createSourceImages(3)), saveAs('Rose')]);

    expect(getEntries()[0].photos).toHaveLength(3);
  });

  it('returns to the form when a photo fails after Save was pressed', async () => {
    const { editor, actions, saveAs, getEntries } = await openTestEditor();

    await Promise.all([actions.addPhotos([{ uri: 'not-an-image' }]), saveAs('Rose')]);

    expect(editor.getState().status).toBe('editing');
    expect(getEntries()).toEqual([]);
  });

  it('returns to the form when text is typed while Save waits for a photo', async () => {
    const { editor, actions, saveAs, changeValues } = await openTestEditor();
    const tasks = [actions.addPhotos(createSourceImages(1)), saveAs('Rose')];

    changeValues({ notes: 'Typed after Save' });
    await Promise.all(tasks);

    expect(editor.getState().status).toBe('editing');
  });

  it('keeps a field that a sync changed during the edit', async () => {
    const entry = createTestEntry();
    const { stores, saveAs, getEntries } = await openTestEditor({ entry });
    await stores.collection.getState().setStatuses(new Map([[entry.id, 'rehome']]));

    await saveAs('Renamed');

    expect(getEntries()[0].scarf).toMatchObject({ designName: 'Renamed', status: 'rehome' });
  });

  it('saves under a new id when the scarf was purged during the edit', async () => {
    const entry = createTestEntry();
    const { stores, editor, saveAs, getEntries } = await openTestEditor({ entry });
    await stores.repository.updateEntries([entry.id], () => null);

    await saveAs('Recovered');

    expect(getDesignNames(getEntries())).toEqual(['Recovered']);
    expect(editor.getState().savedScarfId).toBe(getEntries()[0].id);
    expect(getEntries()[0].id).not.toBe(entry.id);
  });
});

describe('adding photos', () => {
  it('imports the others in order when one cannot be decoded', async () => {
    const { services, editor, actions, getSession } = await openTestEditor();

    await actions.addPhotos([{ uri: 'first' }, { uri: 'not-an-image' }, { uri: 'last' }]);

    const fileContents = getSession().photos.map(({ fileName }) =>
      new TextDecoder().decode(services.photoFiles.files.get(fileName).bytes),
    );
    expect(fileContents).toEqual(['first', 'last']);
    expect(editor.getState().photoFailures).toEqual([{ reason: 'undecodable' }]);
  });

  it('stops at ten and says how many did not fit', async () => {
    const { editor, actions, getSession } = await openTestEditor({
      entry: createEntryWithPhotos(8),
    });

    await actions.addPhotos(createSourceImages(5));

    expect(getSession().photos).toHaveLength(10);
    expect(describePhotoFailures(editor.getState().photoFailures)).toBe(
      '3 photographs didn’t fit, as a scarf holds up to 10.',
    );
  });

  it('releases every source, imported or not', async () => {
    const { services, actions } = await openTestEditor({ entry: createEntryWithPhotos(9) });

    await actions.addPhotos(createSourceImages(2));

    expect(services.photoEncoder.releasedUris.sort()).toEqual(['image-1', 'image-2']);
  });

  it('does not open the picker when a merge has left more than ten', async () => {
    const { actions } = await openTestEditor({ entry: createEntryWithPhotos(12) });
    const pickImages = jest.fn();

    await actions.pickPhotos(pickImages);

    expect(pickImages).not.toHaveBeenCalled();
  });

  it('reports a picker that rejects', async () => {
    const { editor, actions } = await openTestEditor();

    await actions.pickPhotos(() => Promise.reject(new Error('Cannot load representation')));

    expect(editor.getState()).toMatchObject({
      isPicking: false,
      photoFailures: [{ reason: 'picker' }],
    });
  });

  it('leaves no file when the disk fills between an image and its thumbnail', async () => {
    const { services, editor, actions } = await openTestEditor();
    const { writeFile } = services.photoFiles;
    services.photoFiles.writeFile = jest
      .fn()
      .mockImplementationOnce(writeFile)
      .mockRejectedValue(new Error('ENOSPC'));

    await actions.addPhotos(createSourceImages(1));

    expect(services.photoFiles.files.size).toBe(0);
    expect(editor.getState().photoFailures).toEqual([{ reason: 'storage' }]);
  });
});

describe('arranging photos', () => {
  it('saves a moved photo as the cover', async () => {
    const entry = createEntryWithPhotos(3);
    const [firstId, secondId, thirdId] = entry.photos.map((photo) => photo.id);
    const { actions, saveAs, getEntries } = await openTestEditor({ entry });

    actions.movePhoto(thirdId, 0);
    await saveAs('Rose');

    expect(getLivePhotos(getEntries()[0]).map((photo) => photo.id)).toEqual([
      thirdId,
      firstId,
      secondId,
    ]);
  });

  it('has no changes once a photo is moved back', async () => {
    const entry = createEntryWithPhotos(2);
    const { editor, actions } = await openTestEditor({ entry });

    actions.movePhoto(entry.photos[0].id, 1);
    actions.movePhoto(entry.photos[0].id, 0);

    expect(selectIsDirty(editor.getState())).toBe(false);
  });

  it('deletes the files of an unsaved photo when it is removed', async () => {
    const { services, actions, getSession } = await openTestEditor();
    await actions.addPhotos(createSourceImages(1));

    await actions.removePhoto(getSession().photos[0].id);

    expect(services.photoFiles.files.size).toBe(0);
  });
});

describe('discarding', () => {
  it('keeps the files of saved photos, removed ones included, and deletes the rest', async () => {
    const entry = createEntryWithPhotos(2);
    const { services, actions } = await openTestEditor({ entry });
    const savedFileNames = await services.photoFiles.listFileNames();
    await actions.removePhoto(entry.photos[0].id);
    await actions.addPhotos(createSourceImages(2));

    await actions.discardEdit();

    expect(await services.photoFiles.listFileNames()).toEqual(savedFileNames);
  });

  it('keeps the files of a scarf whose stored value has become unreadable', async () => {
    const entry = createEntryWithPhotos(1);
    const { services, stores, actions } = await openTestEditor({ entry });
    services.storage.values.set(`scarf:${entry.id}`, null);
    await stores.repository.reloadEntries([entry.id]);

    await actions.discardEdit();

    expect(services.photoFiles.files.size).toBe(2);
  });

  it('leaves no file or source behind in the middle of an import', async () => {
    const { services, actions } = await openTestEditor();
    const resumeEncoding = services.photoEncoder.pauseEncoding('image-2');
    void actions.addPhotos(createSourceImages(3));
    await yieldToEventLoop();

    const discard = actions.discardEdit();
    resumeEncoding();
    await discard;

    expect(services.photoFiles.files.size).toBe(0);
    expect(services.photoEncoder.releasedUris).toEqual(['image-1', 'image-2', 'image-3']);
  });

  it('deletes nothing while a save is running', async () => {
    const { services, actions, saveAs } = await openTestEditor();
    await actions.addPhotos(createSourceImages(1));

    await Promise.all([saveAs('Rose'), actions.discardEdit()]);

    expect(services.photoFiles.files.size).toBe(2);
  });
});
