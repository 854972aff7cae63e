import { screen } from '@testing-library/react-native';

import { createFakeAppServices } from '../fakes/createFakeAppServices';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../utils/renderApp';

async function openSettings(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

it('takes the first default currency from the region', async () => {
  const region = { locale: 'de-CH', regionCode: 'CH', currencyCode: 'CHF' };

  await openSettings({ services: createFakeAppServices({ region }) });

  expect(screen.getByRole('button', { name: 'Default currency' })).toHaveAccessibilityValue({
    text: 'CHF',
  });
});

it('keeps a default currency found by search after a restart', async () => {
  const services = await openSettings();
  await pressButton('Default currency');
  await enterText('Search currencies', 'sweden');
  await pressControl('radio', 'Swedish Krona');

  await restartApp(services);
  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Default currency' })).toHaveAccessibilityValue({
    text: 'SEK',
  });
});

it('applies the dark colours when Dark is chosen', async () => {
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F3ECE2' });
});

it('passes the appearance on to native controls', async () => {
  const services = await openSettings();

  await pressControl('radio', 'Dark');

  expect(services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});

it('reports a setting that a full disk rejects, and keeps the stored value', async () => {
  const services = await openSettings();
  services.storage.isDiskFull = true;

  await pressControl('radio', 'Dark');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

it('shows the privacy promise and the version in About', async () => {
  await openSettings();

  await pressButton('About and privacy');

  expect(screen.getByText('No advertising. No tracking. No sale of data.')).toBeOnTheScreen();
  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});
