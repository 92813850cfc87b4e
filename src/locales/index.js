import 'intl-pluralrules';
import { createInstance } from 'i18next';
import memoize from 'lodash/memoize';
import * as limits from '../constants/limits';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import { createFormats } from './formats';
import fr from './fr.json';

/** Each language under its own name. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', es: 'Español', fr: 'Français' };

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, de: { translation: de }, es: { translation: es }, fr: { translation: fr } },
  fallbackLng: 'en',
  initAsync: false,
  // React and the PDF template escape their own output. Any message can name a limit, as in {{MAX_NAME_LENGTH}}.
  interpolation: { escapeValue: false, defaultVariables: { ...limits } },
});

/** The translator `t` and the formats of the BCP 47 tag `locale`. A language without a translation reads English. */
export const getLocalizationFor = memoize((locale) => ({
  locale,
  t: i18n.getFixedT(locale),
  ...createFormats(locale),
}));
