import Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, useContext, useEffect, useMemo, useReducer, useSyncExternalStore } from 'react';
import { Appearance, AppState } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DEFAULT_ACCENT } from '../constants/appearance';
import { getLocalizationFor } from '../locales';
import { DEFAULT_PREFERENCES, FOLLOW_SYSTEM, resolveLocale } from '../services/preferenceService';
import { getTheme } from '../theme';

const PreferencesContext = createContext(null);

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Ionicons name={name} color={color} size={size} aria-hidden />,
};

const subscribeToAppearance = (onChange) => {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
};

/** Provides the theme and the language. `preferenceService` is undefined when the database failed to open. */
export const PreferencesProvider = ({ device, preferenceService, children }) => {
  const [, forceRender] = useReducer((count) => count + 1, 0);
  const systemScheme = useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme);
  const preferences = preferenceService?.getPreferences() ?? DEFAULT_PREFERENCES;
  const chosenScheme = preferences.theme === FOLLOW_SYSTEM ? null : preferences.theme;
  const theme = getTheme(DEFAULT_ACCENT, (chosenScheme ?? systemScheme) === 'dark');
  const localization = getLocalizationFor(resolveLocale(preferences.language, device.getLocale()));

  // Android keeps the app running while the user changes the system language.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', forceRender);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    device.systemUi.setColorScheme(chosenScheme);
  }, [device, chosenScheme]);

  useEffect(() => {
    device.systemUi.setBackgroundColor(theme.palette.background);
  }, [device, theme]);

  const value = useMemo(() => {
    const updatePreferences = (changes) => preferenceService.updatePreferences(changes).then(forceRender);
    return { preferences, localization, updatePreferences };
  }, [preferences, localization, preferenceService]);

  return (
    <PreferencesContext value={value}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </PreferencesContext>
  );
};

export const usePreferences = () => useContext(PreferencesContext);

export const useLocalization = () => useContext(PreferencesContext).localization;
