import { chooseFile } from '../../e2e/chooseFile';
import { clickButton } from '../../e2e/website/utils/actions';
import { visitImportSteps } from '../../e2e/website/utils/importSteps';
import { generateCsv } from '../../utils/importFiles';
import { captureWebsiteScene, test } from '../websiteScene';

test('import', async ({ page, signIn }) => {
  await signIn();
  await visitImportSteps(page, (name) => captureWebsiteScene(page, name));

  await page.goto('/import');
  await chooseFile(page, 'Choose a file', generateCsv(20_000));
  // Offline, the rows never reach the dev backend.
  await page.context().setOffline(true);
  await clickButton(page, 'Preview');
  await page.getByText('These will be added').waitFor();
  await captureWebsiteScene(page, 'import-large');
  await clickButton(page, 'Import 20,000 scarves');
  await captureWebsiteScene(page, 'import-running');
});
