import { visitEditorStates } from '../../e2e/website/utils/editorScenario';
import { createPageInspector } from '../../e2e/website/utils/pageScenarios';
import { captureWebsiteScene, test } from '../websiteScene';

test('editor', ({ page, signIn }) => {
  const inspectPage = createPageInspector(page, (name) => captureWebsiteScene(page, name));
  return visitEditorStates({ page, signIn, inspectPage });
});
