import { createAccount, SAMPLE_SCARVES } from './accounts';
import {
  answerDialog,
  changeStatus,
  chooseAccountMenuItem,
  clickButton,
  clickLink,
  getCodeInput,
  requestCode,
  selectScarves,
  submitSignInForm,
  waitForSync,
} from './actions';
import { FIRESTORE_URL_PATTERN } from './routes';
import { expireSessionWithUnsyncedChange } from './sessions';
import { createTestEmail } from '../../../runner/testBackend';

const LONG_TEXT_SCARF = {
  designName: 'Les Très Riches Heures du Jardin d’Hiver '.repeat(3).slice(0, 120),
  designer: 'Marie-Hortense de Varnecourt-Brévannec '.repeat(5).trim(),
  source: `https://auctions.example/${'lot'.repeat(55)}`,
  notes: SAMPLE_SCARVES.map((scarf) => scarf.notes).join('\n\n'),
  priceMinor: 999_999_999_999,
  currency: 'USD',
  photoFileNames: SAMPLE_SCARVES.flatMap((scarf) => scarf.photoFileNames).slice(0, 10),
};

/**
 * Each scenario visits some pages and states, for the accessibility test and the screenshots.
 * It calls `inspectPage(name, text)` at each, where `text` appears once the state is ready.
 */
export const PAGE_SCENARIOS = {
  async 'signed out'({ page, inspectPage }) {
    await page.goto('/privacy');
    await inspectPage('privacy', 'On this website');
    await page.goto('/unknown');
    await inspectPage('not-found', 'We can’t find that page');
    await page.goto('/');
    await inspectPage('sign-in', 'Send code');
    await clickButton(page, 'Send code');
    await inspectPage('sign-in-error', 'Enter your email address');
    await requestCode(page, createTestEmail());
    await getCodeInput(page).fill('482');
    await inspectPage('sign-in-code', 'Check your email');
    await clickButton(page, 'Sign in');
    await inspectPage('sign-in-code-error', 'Enter all six digits');
  },

  async 'Premium collection'({ page, signIn, inspectPage }) {
    await signIn({ scarves: SAMPLE_SCARVES, isPremium: true });
    await inspectPage('gallery', /^16 scarves/);
    await clickButton(page, 'Account');
    await inspectPage('account-menu', 'Sign out');
    await page.goto('/?size=90&status=keep&view=table');
    await inspectPage('table-filtered', 'Clear filters');
    await clickLink(page, 'Rose des Vents d’Ouessant');
    await inspectPage('detail', 'Open in lookbook');
    await clickButton(page, 'Enlarge photograph');
    await inspectPage('zoom', '1×');
    await page.keyboard.press('Escape');
    await clickLink(page, 'Open in lookbook');
    await inspectPage('lookbook', 'Varnecourt · 1974');
    await page.goto('/settings');
    await inspectPage('settings', 'Default currency');
    await page.goto('/premium');
    await inspectPage('premium-active', 'Premium is active');
    await page.goto('/?status=keep');
    await page.setViewportSize({ width: 390, height: 844 });
    await clickButton(page, 'Filter · 1');
    await inspectPage('filter-drawer', 'Show 11 scarves');
  },

  async 'free limit'({ page, signIn, inspectPage }) {
    const { scarfIds } = await signIn({ scarves: [...SAMPLE_SCARVES, { designName: 'Locked' }] });
    await page.getByText('upgrade to view').scrollIntoViewIfNeeded();
    await inspectPage('locked-banner', 'upgrade to view');
    await page.getByRole('searchbox').fill('locked');
    await inspectPage('locked-matches', '1 more scarf');
    await page.getByRole('searchbox').fill('zebra');
    await inspectPage('no-results', 'No scarves match');
    await page.goto(`/scarves/${scarfIds.at(-1)}`);
    await inspectPage('detail-locked', 'beyond your first ten');
    await clickLink(page, 'See Premium');
    await inspectPage('premium', 'Premium is bought in the app');
  },

  async deletion({ page, signIn, inspectPage }) {
    const scarves = SAMPLE_SCARVES.slice(0, 6);
    const { scarfIds } = await signIn({ scarves });
    await selectScarves(page, [scarves[0].designName, scarves[1].designName]);
    await inspectPage('selection', '2 selected');
    await clickButton(page, 'Change status');
    await inspectPage('selection-status', 'Rehome');
    await page.keyboard.press('Escape');
    await clickButton(page, 'Delete');
    await inspectPage('delete-confirmation', 'Delete 2 scarves?');
    await answerDialog(page, 'Delete');
    await chooseAccountMenuItem(page, 'Recently deleted');
    await inspectPage('recently-deleted', '30 days left');
    await page.goto(`/scarves/${scarfIds[0]}`);
    await inspectPage('detail-deleted', 'Restore');
    await page.goto('/scarves/unknown');
    await inspectPage('detail-not-found', 'Go to your collection');
  },

  async 'longest and shortest records'({ page, signIn, inspectPage }) {
    await signIn({ scarves: [LONG_TEXT_SCARF, { designName: 'Grandmother’s square' }] });
    await inspectPage('gallery-long-text', '2 scarves');
    await clickLink(page, 'Grandmother’s square');
    await inspectPage('detail-name-only', 'Add a photograph');
    await clickButton(page, 'Previous scarf');
    await inspectPage('detail-long-text', '1 of 2');
    await clickLink(page, 'Open in lookbook');
    await page.getByLabel('Close lookbook').waitFor();
    await inspectPage('lookbook-long-text', '1 of 2');
  },

  async 'first sync and account deletion'({ page, inspectPage }) {
    const { email } = await createAccount();
    const heldRoutes = [];
    await page.route(FIRESTORE_URL_PATTERN, (route) => heldRoutes.push(route));
    await page.goto('/');
    await submitSignInForm(page, email);
    await inspectPage('first-sync', 'Fetching your collection');
    await page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
    await Promise.all(heldRoutes.map((route) => route.abort()));
    await inspectPage('first-sync-failed', 'We couldn’t fetch your collection');
    await page.unroute(FIRESTORE_URL_PATTERN);
    await page.reload();
    await waitForSync(page);
    await inspectPage('empty', 'Add your first scarf');
    await page.goto('/deleted');
    await inspectPage('recently-deleted-empty', 'Recently deleted');
    await page.goto('/delete-account');
    await inspectPage('delete-account', 'The account to delete');
    await clickButton(page, 'Delete my account');
    await answerDialog(page, 'Delete account');
    await inspectPage('account-deleted', 'Your account has been deleted');
    await page.reload();
    await inspectPage('delete-account-signed-out', 'Send code');
  },

  async failures({ page, signIn, inspectPage }) {
    const [scarf] = SAMPLE_SCARVES;
    await signIn({ scarves: [scarf] });
    await page.context().setOffline(true);
    await changeStatus(page, scarf.designName, 'Unsure');
    await inspectPage('offline', 'Offline — changes saved on this device');
    await chooseAccountMenuItem(page, 'Sign out');
    await inspectPage('sign-out-unsynced', 'Sign out anyway');
    await answerDialog(page, 'Stay signed in');
    await chooseAccountMenuItem(page, 'Privacy');
    await inspectPage('page-error', 'This page didn’t open');
    await page.context().setOffline(false);
    await page.goto('/');
    await expireSessionWithUnsyncedChange(page, scarf.designName);
    await inspectPage('session-expired', 'Please sign in again');
    await submitSignInForm(page, createTestEmail());
    await inspectPage('owner-conflict', 'Another collection is here');
  },
};

/** Returns the `inspectPage` of a scenario, which calls `onReady(name)` once the state shows. */
export function createPageInspector(page, onReady) {
  return async (name, text) => {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await onReady(name);
  };
}
