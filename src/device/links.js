import * as Linking from 'expo-linking';

export const links = {
  // canOpenURL is false for any scheme that the manifest does not declare, so this opens directly and may reject.
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
