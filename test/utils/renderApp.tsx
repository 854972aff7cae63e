import { createEntitlementStore } from '@silkfold/core/store/entitlementStore';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { storeTestEntries } from './testEntries';
import { App } from '../../App';
import { createFakeAppServices } from '../fakes/createFakeAppServices';

/** Launches the real App on fake services, and returns those services. */
export async function renderApp({
  entries = [],
  isPremium = false,
  services = createFakeAppServices(),
} = {}) {
  await storeTestEntries(services, entries);
  if (isPremium) await createEntitlementStore(services).getState().buyPremium();
  await renderAsync(<App services={services} />);
  return services;
}

/** Discards everything in memory and launches again on the same storage. */
export async function restartApp(services) {
  await screen.unmountAsync();
  await renderAsync(<App services={services} />);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function openTab(title) {
  // React Navigation gives iOS tabs the button role and a label such as "Settings, tab, 4 of 4".
  return Platform.OS === 'ios'
    ? pressButton(new RegExp(`^${title}, tab`))
    : pressControl('tab', title);
}
