import { getLocales } from 'expo-localization';

export const getLocale = () => {
  const [{ languageTag, regionCode, currencySymbol }] = getLocales();
  // Android 14 appends regional preferences, as in "en-US-u-fw-mon".
  return { languageTag: languageTag.split('-u-')[0], regionCode, currencySymbol };
};
