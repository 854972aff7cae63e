import { createLazyBackend } from '@silkfold/core/backend/createLazyBackend';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeAppServices } from '../fakes/createFakeAppServices';
import { createFakeBackend } from '../fakes/createFakeBackend';
import { createFakeServer } from '../fakes/createFakeServer';
import { pullDownCollection, renderGuestApp, renderSignedInApp } from '../utils/accountActions';
import { advanceTime, enterText, pressButton, renderApp, restartApp } from '../utils/renderApp';

it('does not load the backend for a guest before Send code', async () => {
  const loadBackend = jest.fn(async () => createFakeBackend(createFakeServer()));
  const services = createFakeAppServices({ backend: createLazyBackend(loadBackend) });
  await renderApp({ services, isPremium: true });
  await pressButton('Add a scarf');
  await enterText('Design name', 'Rose');
  await pressButton('Save');
  await pressButton('Back');
  await act(async () => services.appEvents.emitResume());
  await advanceTime(10 * 60_000);
  await pullDownCollection();
  await pressButton('Sign in');
  await enterText('Email', 'ada@example.com');
  expect(loadBackend).not.toHaveBeenCalled();

  await pressButton('Send code');

  expect(loadBackend).toHaveBeenCalledTimes(1);
});

it('opens Account from the pill', async () => {
  await renderGuestApp();

  await pressButton('On this device');

  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});

it('announces going offline and coming back, but not routine syncs or retries', async () => {
  const { services, backend } = await renderSignedInApp();
  await restartApp(services);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  for (const isOffline of [false, true, true, false, false]) {
    backend.isOffline = isOffline;
    await act(async () => services.appEvents.emitResume());
  }

  expect(announce.mock.calls).toEqual([
    ['Offline — changes saved on this device'],
    [expect.stringMatching(/^Synced/)],
  ]);
});
