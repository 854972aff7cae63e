import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { enterText, openTab, pressButton, renderApp } from './renderApp';
import { createFakeAppServices } from '../fakes/createFakeAppServices';
import { createFakeBackend } from '../fakes/createFakeBackend';
import { createFakeServer } from '../fakes/createFakeServer';

export const EMAIL = 'ada@example.com';

export function createConnectedServices(server) {
  return createFakeAppServices({ backend: createFakeBackend(server) });
}

/** Launches a guest's app that can reach `server`. Other options go to renderApp. */
export async function renderGuestApp({ server = createFakeServer(), ...options } = {}) {
  const services = await renderApp({ ...options, services: createConnectedServices(server) });
  return { server, services, backend: services.backend };
}

/** Like renderGuestApp, then signs in. It leaves Account open. */
export async function renderSignedInApp(options) {
  const app = await renderGuestApp(options);
  await signIn(app.server);
  return app;
}

export async function sendCode(emailText = EMAIL) {
  await openTab('Account');
  await enterText('Email', emailText);
  await pressButton('Send code');
}

export function enterCode(codeText) {
  return enterText('Six-digit code', codeText);
}

export async function signIn(server, email = EMAIL) {
  await sendCode(email);
  await enterCode(server.getLatestCode(email));
}

export async function pullDownCollection() {
  await openTab('Collection');
  // A RefreshControl has no role or label.
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}
