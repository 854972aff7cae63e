import { createPageInspector } from '../../e2e/website/utils/pageScenarios';
import { STATISTICS_SCENARIOS } from '../../e2e/website/utils/statisticsScenario';
import { captureWebsiteScene, test } from '../websiteScene';

for (const [title, runScenario] of Object.entries(STATISTICS_SCENARIOS)) {
  test(title, ({ page, signIn }) => {
    const inspectPage = createPageInspector(page, (name) => captureWebsiteScene(page, name));
    return runScenario({ page, signIn, inspectPage });
  });
}
