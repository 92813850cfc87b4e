import { SETTINGS } from '../constants/storage';
import { selectSetting, writeSetting } from '../db/settings';
import { getLocalizationFor } from '../locales';

export const FOLLOW_SYSTEM = 'system';
export const DEFAULT_PREFERENCES = { theme: FOLLOW_SYSTEM, language: FOLLOW_SYSTEM };

/** A chosen language keeps the device's region, which decides the date order and the paper size. */
export const resolveLocale = (language, { languageTag, regionCode }) => {
  if (language === FOLLOW_SYSTEM) return languageTag;
  return regionCode ? `${language}-${regionCode}` : language;
};

export const createPreferenceService = async ({ device, database }) => {
  const stored = await database.runExclusive((db) => selectSetting(db, SETTINGS.PREFERENCES));
  let preferences = { ...DEFAULT_PREFERENCES, ...stored };

  return {
    getPreferences: () => preferences,

    getLocalization: () => getLocalizationFor(resolveLocale(preferences.language, device.getLocale())),

    updatePreferences: async (changes) => {
      preferences = await database.runTransaction(async (db) => {
        const updated = { ...DEFAULT_PREFERENCES, ...(await selectSetting(db, SETTINGS.PREFERENCES)), ...changes };
        await writeSetting(db, SETTINGS.PREFERENCES, updated);
        return updated;
      });
      return preferences;
    },
  };
};
