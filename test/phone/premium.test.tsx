import { BillingError } from '@silkfold/core/premium/billing';
import { screen } from '@testing-library/react-native';

import { createFakeAppServices } from '../fakes/createFakeAppServices';
import { openTab, pressButton, renderApp } from '../utils/renderApp';
import { createTestEntries } from '../utils/testEntries';

const BUY_LABEL = 'Buy Premium · €14.99';

async function openPremium(billingState = {}, options = {}) {
  const services = await renderApp(options);
  services.billing.controls.setState(billingState);
  await openTab('Settings');
  await pressButton('Silkfold Premium');
  return services;
}

it('returns from a purchase to the collection with all 12 scarves', async () => {
  await renderApp({ entries: createTestEntries(12) });
  await pressButton(/^2 more scarves/);

  await pressButton(BUY_LABEL);

  expect(await screen.findByText('12 scarves')).toBeOnTheScreen();
});

it('disables Buy until the price has loaded', async () => {
  await openPremium({ latencyMs: 60_000 });

  expect(screen.getByRole('button', { name: 'Fetching the price' })).toBeDisabled();
});

it('disables Restore during a purchase', async () => {
  const services = await openPremium();
  services.billing.controls.setState({ latencyMs: 60_000 });

  await pressButton(BUY_LABEL);

  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});

it.each([
  ['cancelled', 'Purchase cancelled. You have not been charged.'],
  ['failed', 'That didn’t go through'],
  ['offline', 'You’re offline'],
])('explains a purchase whose outcome is %s', async (outcome, expectedText) => {
  const services = await openPremium();
  services.billing.controls.setState({ outcome });

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says when the store is unavailable', async () => {
  await openPremium({ outcome: 'store-unavailable' });

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
});

it('reports a failed price request as an unavailable store, not as a failed payment', async () => {
  const services = createFakeAppServices();
  jest.spyOn(services.billing, 'getOffer').mockRejectedValue(new BillingError('failed'));

  await openPremium({}, { services });

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
});

it('loads the price on Retry', async () => {
  const services = await openPremium({ outcome: 'offline' });
  services.billing.controls.setState({ outcome: 'success' });

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

it('says when there is nothing to restore', async () => {
  await openPremium();

  await pressButton('Restore purchase');

  expect(await screen.findByText('No purchase to restore')).toBeOnTheScreen();
});

it('restores an earlier purchase for a guest', async () => {
  const services = createFakeAppServices();
  await services.billing.buy();
  await openPremium({}, { services });

  await pressButton('Restore purchase');

  expect(await screen.findByText('Active. Thank you for your support')).toBeOnTheScreen();
});

it('offers no purchase to a Premium user', async () => {
  await openPremium({}, { isPremium: true });

  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
});
