import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { startServices } from '../services';
import { FONT_ASSETS } from '../theme/fonts';
import { ignoreError } from '../utils/errors';

/** Loads the fonts and starts the services. Returns `{ isLoading, services, error, retryStartup }`. */
export const useStartup = (device) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const isLoading = !outcome || !(areFontsLoaded || fontError);

  useEffect(() => {
    const startup = startServices(device);
    startup.then(
      (services) => setOutcome({ services }),
      (error) => setOutcome({ error }),
    );
    // Android can recreate the activity while JavaScript keeps running, which would open a second connection.
    return () => startup.then((services) => services.closeDatabase()).catch(ignoreError);
  }, [device, attempt]);

  useEffect(() => {
    if (isLoading) return;
    device.systemUi.hideSplashScreen();
    outcome.services?.storage.sweepStorage().catch(ignoreError);
  }, [device, isLoading, outcome]);

  return { isLoading, ...outcome, retryStartup: () => setAttempt(attempt + 1) };
};
