import { deleteAbandonedFiles, restoreSession, startSessionAutosave } from './storedSession';
import { createSourceImages, openTestEditor } from '../../../test/utils/openTestEditor';
import { createTestEntries } from '../../../test/utils/testEntries';

const DAY_MS = 24 * 60 * 60 * 1000;

jest.useFakeTimers();

async function openAutosavedEditor(options) {
  const testEditor = await openTestEditor(options);
  startSessionAutosave(testEditor.editor, testEditor.services.storage);
  return testEditor;
}

async function restoreAfterDelay(services, undeliveredImages = []) {
  await jest.advanceTimersByTimeAsync(500);
  return restoreSession(services, async () => undeliveredImages);
}

it('stores a burst of typing with one write', async () => {
  const { services, changeValues } = await openAutosavedEditor();

  ['R', 'Ro', 'Ros', 'Rose'].forEach((designName) => changeValues({ designName }));

  expect((await restoreAfterDelay(services)).values.designName).toBe('Rose');
  expect(services.storage.writtenKeys).toEqual(['editorSession']);
});

it('restores text that is not valid yet', async () => {
  const { services, changeValues } = await openAutosavedEditor();

  changeValues({ year: '19', price: '12.345' });

  expect((await restoreAfterDelay(services)).values).toMatchObject({ year: '19', price: '12.345' });
});

it.each([
  ['saved', ({ saveAs }) => saveAs('Rose')],
  ['discarded', ({ actions }) => actions.discardEdit()],
  ['changed back', ({ changeValues }) => changeValues({ designName: '' })],
])('removes the stored session once the form is %s', async (_, finishEdit) => {
  const testEditor = await openAutosavedEditor();
  testEditor.changeValues({ designName: 'Rose' });
  await jest.runAllTimersAsync();

  await finishEdit(testEditor);
  await jest.runAllTimersAsync();

  expect(testEditor.services.storage.values.has('editorSession')).toBe(false);
});

it('gives an untouched form the images that its picker never delivered', async () => {
  const { services, actions } = await openAutosavedEditor();
  void actions.pickPhotos(() => new Promise(() => undefined));

  const session = await restoreAfterDelay(services, createSourceImages(2));

  expect(session.pendingPhotos).toMatchObject([{ uri: 'image-1' }, { uri: 'image-2' }]);
});

it('does not restore an untouched form whose picker delivered nothing', async () => {
  const { services, actions } = await openAutosavedEditor();
  void actions.pickPhotos(() => new Promise(() => undefined));

  expect(await restoreAfterDelay(services)).toBeNull();
});

it('ignores an unreadable session', async () => {
  const { services } = await openTestEditor();
  services.storage.values.set('editorSession', '{"schemaVersion":1,"data":{"sca');

  expect(await restoreAfterDelay(services)).toBeNull();
});

it('deletes an old abandoned file, and keeps the equally old photos of the unsaved form', async () => {
  const { services, stores, actions } = await openAutosavedEditor({
    otherEntries: createTestEntries(1),
  });
  await actions.addPhotos(createSourceImages(1));
  const sessionFileNames = await services.photoFiles.listFileNames();
  await services.photoFiles.writeFile('abandoned.jpg', new Uint8Array(1));
  await jest.advanceTimersByTimeAsync(7 * DAY_MS);

  await deleteAbandonedFiles(services, stores.repository);

  expect(await services.photoFiles.listFileNames()).toEqual(sessionFileNames);
});
