import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler } from 'react-native';

export const systemUi = {
  keepSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hide(),

  /** Takes over Android's Back button from earlier listeners, until the returned function is called. */
  addBackListener: (onBack) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },

  /** Makes the keyboard and native pickers follow the app's theme. A null `scheme` follows the system. */
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),

  /** The colour behind the app during rotation and screen transitions. */
  setBackgroundColor: (color) => setBackgroundColorAsync(color),
};
