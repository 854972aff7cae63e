import { expect, test } from './fixtures';
import { answerDialog, clickButton, clickLink, getPageHeading } from './utils/actions';
import { dropPhotos, getField } from './utils/editor';

test.beforeEach(async ({ page, signIn }) => {
  await signIn({ scarves: [{ designName: 'Earlier' }] });
  await clickLink(page, 'Add a scarf');
  await getField(page, 'Design name').fill('Rose');
  await dropPhotos(page, ['test/photos/small.png']);
});

test('opens an empty form after Add a scarf and Discard', async ({ page }) => {
  await clickLink(page, 'Add a scarf');

  await answerDialog(page, 'Discard');

  await expect(getField(page, 'Design name')).toBeEmpty();
  await getField(page, 'Design name').fill('Syncope');
  await clickButton(page, 'Save');
  await expect(getPageHeading(page)).toHaveText('Syncope');
});
