import { test as baseTest, expect } from '@playwright/test';

import { createAccount } from './utils/accounts';
import { submitSignInForm, waitForSync } from './utils/actions';
import { BACKEND_HOST, BACKEND_PORTS } from '../../runner/testBackend';

function listAllowedOrigins(baseURL) {
  const { origin, hostname } = new URL(baseURL);
  const { auth, firestore, functions, bucket } = BACKEND_PORTS;
  return [
    origin,
    ...[auth, firestore, functions].map((port) => `http://${hostname}:${port}`),
    `http://${BACKEND_HOST}:${bucket}`,
  ];
}

export const test = baseTest.extend({
  /** Fails the test on an uncaught error, a policy violation or a request to a foreign origin. */
  async context({ context, baseURL }, provideFixture) {
    const allowedOrigins = listAllowedOrigins(baseURL);
    const problems = [];
    context.on('weberror', (webError) => problems.push(webError.error().stack));
    context.on('console', (message) => {
      if (/Content.Security.Policy/i.test(message.text())) problems.push(message.text());
    });
    context.on('request', (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol !== 'data:' && !allowedOrigins.includes(origin)) problems.push(href);
    });
    // Vite's dev server would reload the page whenever a source file changes.
    await context.routeWebSocket(/\?token=/, () => undefined);
    await provideFixture(context);
    expect(problems).toEqual([]);
  },

  /** Creates an account with the options of createAccount, signs in and waits for the first sync. */
  async signIn({ page }, provideFixture) {
    await provideFixture(async (accountOptions) => {
      const [account] = await Promise.all([createAccount(accountOptions), page.goto('/')]);
      await submitSignInForm(page, account.email);
      await waitForSync(page);
      return account;
    });
  },
});

export { expect };
