import { getLocales } from 'expo-localization';

import { getDeviceRegion } from './getDeviceRegion';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it('combines the language with the region setting', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-GB', languageCode: 'en', regionCode: 'DE', currencyCode: 'EUR' },
  ]);

  expect(getDeviceRegion()).toEqual({ locale: 'en-DE', regionCode: 'DE', currencyCode: 'EUR' });
});

it('uses the language tag when the device has no region', () => {
  getLocales.mockReturnValue([
    { languageTag: 'fr', languageCode: 'fr', regionCode: null, currencyCode: null },
  ]);

  expect(getDeviceRegion().locale).toBe('fr');
});
