import type { Region } from '@silkfold/core/services';
import { getLocales } from 'expo-localization';

export function getDeviceRegion(): Region {
  const { languageTag, languageCode, regionCode, currencyCode } = getLocales()[0];
  // The number keypad follows the region setting, which can differ from the region of the language.
  const locale = languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
  return { locale, regionCode, currencyCode };
}
