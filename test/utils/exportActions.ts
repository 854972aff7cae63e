import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from './renderApp';

export async function openExport(appOptions) {
  const services = await renderApp({ isPremium: true, ...appOptions });
  await openTab('Settings');
  await pressButton('Export');
  return services;
}

/** Presses the button named `buttonName`, and waits until the export has succeeded or failed. */
export async function runExport(buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
}
