import { SAMPLE_SCARVES } from './accounts';
import { clickButton, clickLink } from './actions';
import { createDataTransfer, dropPhotos, getField } from './editor';

const TEN_PHOTO_PATHS = SAMPLE_SCARVES.slice(0, 10).map(
  (scarf) => `dev/sample-collection/${scarf.photoFileNames[0]}`,
);

/** Visits the editor's states, as the scenarios of PAGE_SCENARIOS do. */
export async function visitEditorStates({ page, signIn, inspectPage }) {
  await signIn({ scarves: SAMPLE_SCARVES });
  await page.getByRole('searchbox').fill('pivoine');
  await clickLink(page, 'Cœur de Pivoine');
  await clickLink(page, 'Edit');
  await inspectPage('editor', '3 of 10');
  await getField(page, 'Notes').scrollIntoViewIfNeeded();
  await getField(page, 'Source').fill('a');
  await inspectPage('editor-suggestions', 'Antichità Lunaspina');
  await clickButton(page, 'Cancel');
  await inspectPage('editor-discard', 'Discard your changes?');
  await clickButton(page, 'Discard');

  await page.goto('/scarves/new');
  await inspectPage('editor-new', 'Drop photographs here');
  const dataTransfer = await createDataTransfer(page, ['test/photos/small.png']);
  await page.getByRole('main').dispatchEvent('dragenter', { dataTransfer });
  await inspectPage('editor-drop', 'Drop to add to this scarf');
  await dropPhotos(page, ['test/photos/portrait.heic']);
  await clickButton(page, 'Save');
  await inspectPage('editor-errors', 'Give this scarf a name');
  await getField(page, 'Design name').fill('coeur de pivoine');
  await dropPhotos(page, TEN_PHOTO_PATHS);
  await inspectPage('editor-ten-photos', '10 of 10');
}
